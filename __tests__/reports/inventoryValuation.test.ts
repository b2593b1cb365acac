import { buildRow } from '../../dev/fakes';
import { calculateInventoryValuation } from '../../src/features/reports/calculations/inventoryValuation';
import { buildMovement, buildRows, convertToNumbers, MARCH } from './support';

const cable = buildRow('items', {
  name: 'Cable',
  category: 'cable',
  unit: 'm',
});
const clip = buildRow('items', {
  name: 'Clip',
  category: 'cable',
  unit: 'pcs',
});
const panel = buildRow('items', {
  name: 'Panel',
  category: 'panel',
  unit: 'pcs',
});
const LEDGER = buildRows({
  items: [panel, clip, cable],
  stock_movements: [
    buildMovement('receive', '10', '1000.00', {
      item_id: panel.id,
      posted_on: '2027-02-01',
    }),
    buildMovement('issue', '4', '-400.00', {
      item_id: panel.id,
      posted_on: '2027-02-28',
    }),
    buildMovement('receive', '6', '780.00', {
      item_id: panel.id,
      posted_on: '2027-03-01',
    }),
    buildMovement('return', '4', '400.00', { item_id: panel.id }),
    buildMovement('issue', '8', '-890.00', { item_id: panel.id }),
    buildMovement('adjust', '1', '-111.25', {
      item_id: panel.id,
      direction: 'down',
      posted_on: '2027-03-31',
    }),
    buildMovement('receive', '3140', '1570.00', { item_id: cable.id }),
    buildMovement('issue', '3106.4', '-1553.20', { item_id: cable.id }),
    buildMovement('receive', '100', '10.00', {
      item_id: clip.id,
      posted_on: '2027-01-15',
    }),
    buildMovement('revalue', '0', '-2.00', { item_id: clip.id }),
  ],
});

test("an item's quantities run from its opening to its closing stock", () => {
  const [, , actual] = calculateInventoryValuation(LEDGER, MARCH).itemLines;

  const expected = {
    opening: 6, // 10 - 4
    incoming: 10, // 6 + 4
    outgoing: 9, // 8 + 1
    closing: 7,
  };
  expect(convertToNumbers(actual.quantity)).toEqual(expected);
});

test("a category's values are the sums of its items'", () => {
  const { categoryLines } = calculateInventoryValuation(LEDGER, MARCH);

  const actual = Object.fromEntries(
    categoryLines.map(line => [line.id, convertToNumbers(line.value)]),
  );
  const expected = {
    panel: {
      opening: 600, // 1,000 - 400
      incoming: 1180, // 780 + 400
      outgoing: 1001.25, // 890 + 111.25
      closing: 778.75, // 7 × 111.25
    },
    cable: {
      opening: 10,
      incoming: 1570,
      outgoing: 1555.2, // 1,553.20 + 2
      closing: 24.8, // 33.6 × 0.50 + 100 × 0.08
    },
  };
  expect(actual).toEqual(expected);
});

test('the stock value is the sum of the categories', () => {
  const actual = calculateInventoryValuation(
    LEDGER,
    MARCH,
  ).total.closing.toFixed(2);

  const expected = '803.55'; // 778.75 + 24.80
  expect(actual).toBe(expected);
});

test('a category has a quantity only if its items share a unit', () => {
  const { categoryLines } = calculateInventoryValuation(LEDGER, MARCH);

  const actual = categoryLines.map(line => line.quantity?.closing.toFixed());
  expect(actual).toEqual(['7', undefined]);
});

test('an item that ran out before the range has no line', () => {
  const rows = buildRows({
    items: [panel],
    stock_movements: [
      buildMovement('receive', '1', '900.00', {
        item_id: panel.id,
        posted_on: '2027-02-01',
      }),
      buildMovement('issue', '1', '-900.00', {
        item_id: panel.id,
        posted_on: '2027-02-02',
      }),
    ],
  });

  expect(calculateInventoryValuation(rows, MARCH).itemLines).toEqual([]);
});

test('an issue dated March that was posted in April leaves March unchanged', () => {
  const rows = buildRows({
    items: [panel],
    stock_movements: [
      buildMovement('receive', '1', '900.00', { item_id: panel.id }),
      buildMovement('receive', '1', '1200.00', {
        item_id: panel.id,
        posted_on: '2027-04-02',
      }),
      buildMovement('issue', '1', '-1050.00', {
        item_id: panel.id,
        at: '2027-03-20T18:00:00.000000Z',
        posted_on: '2027-04-02',
      }),
    ],
  });

  const [{ quantity, value }] = calculateInventoryValuation(
    rows,
    MARCH,
  ).itemLines;

  expect([quantity.closing.toFixed(), value.closing.toFixed(2)]).toEqual([
    '1',
    '900.00',
  ]);
});

describe('with only the movements from the start of the range', () => {
  const storedPanel = { ...panel, on_hand: '12', unit_cost: '110' };
  const buildConfirmed = (type, qty, valueDelta, postedOn) =>
    buildMovement(type, qty, valueDelta, {
      item_id: panel.id,
      posted_on: postedOn,
      sequence_number: 1,
    });
  const confirmedMovements = [
    buildConfirmed('issue', '4', '-400.00', '2027-03-05'),
    buildConfirmed('receive', '6', '720.00', '2027-04-02'),
  ];
  const calculateLine = (shownPanel, pendingMovements = []) =>
    calculateInventoryValuation(
      buildRows({
        items: [shownPanel],
        confirmedItems: [storedPanel],
        stock_movements: [...confirmedMovements, ...pendingMovements],
      }),
      MARCH,
    ).itemLines[0];

  test("the figures are worked back from the item's stored balance", () => {
    const expected = {
      opening: 1000,
      incoming: 0,
      outgoing: 400,
      closing: 600, // 12 × 110 - 720
    };
    expect(convertToNumbers(calculateLine(storedPanel).value)).toEqual(
      expected,
    );
  });

  test('a queued usage, which lowers on_hand and has no movement yet, changes no figure', () => {
    const { quantity } = calculateLine({ ...storedPanel, on_hand: '9' });

    expect(convertToNumbers(quantity)).toMatchObject({
      opening: 10,
      closing: 6,
    });
  });

  test('a queued receipt dated before the range adds to the opening stock', () => {
    const receipt = buildMovement('receive', '2', '200.00', {
      item_id: panel.id,
      posted_on: '2027-02-20',
    });

    const { quantity } = calculateLine({ ...storedPanel, on_hand: '14' }, [
      receipt,
    ]);

    expect(convertToNumbers(quantity)).toMatchObject({
      opening: 12,
      closing: 8,
    });
  });
});
