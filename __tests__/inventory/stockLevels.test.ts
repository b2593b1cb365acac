import Big from 'big.js';
import {
  groupIntoOrders,
  listReorderSuggestions,
} from '../../src/domain/reorder';
import {
  buildCommitmentLookup,
  getKitQuantity,
  isLowStock,
  isOverstocked,
} from '../../src/domain/stockLevels';
import {
  getSignedQuantity,
  roundUnitCost,
} from '../../src/domain/stockMovements';
import { buildRow } from '../support';

const buildItem = (values = {}) =>
  buildRow('items', { reorder_level: '10', reorder_qty: '20', ...values });
const buildCommitments = (onOrder: number, allocated: number) => ({
  onOrder: Big(onOrder),
  allocated: Big(allocated),
});

test.each([
  [{ on_hand: '10' }, true],
  [{ on_hand: '10.001' }, false],
  [{ is_stocked: false }, false],
  [{ archived_at: '2027-01-01T00:00:00Z' }, false],
])('isLowStock of %j at a reorder level of 10 is %s', (values, expected) => {
  expect(isLowStock(buildItem(values))).toBe(expected);
});

test.each([
  ['35', false],
  ['36', true],
])('isOverstocked of %s with 5 allocated is %s', (on_hand, expected) => {
  expect(isOverstocked(buildItem({ on_hand }), buildCommitments(0, 5))).toBe(
    expected,
  );
});

test.each([
  ['draft', '4'],
  ['part_received', '4'],
  ['cancelled', '0'],
] as const)(
  'a %s order with 4 outstanding has %s on order',
  (status, expected) => {
    const order = buildRow('purchase_orders', {
      status,
      lines: [
        { item_id: 'item', qty: '10', unit_cost: '1', received_qty: '6' },
      ],
    });

    const actual = buildCommitmentLookup([order], [], () => undefined)('item');

    expect(actual.onOrder.toFixed()).toBe(expected);
  },
);

test.each([
  ['planned', '10', '6'],
  ['active', '20', '0'],
  ['on_hold', '10', '0'],
] as const)(
  'a %s project with %s of 16 issued has %s allocated',
  (status, issued_qty, expected) => {
    const material = buildRow('project_materials', {
      allocated_qty: '16',
      issued_qty,
    });

    const actual = buildCommitmentLookup([], [material], () =>
      buildRow('projects', { status }),
    )(material.item_id);

    expect(actual.allocated.toFixed()).toBe(expected);
  },
);

test.each([
  [
    'a low item gets its reorder quantity',
    '7',
    0,
    0,
    [{ isLow: true, suggestedQty: '20' }],
  ],
  [
    'a low item that orders cover gets 0',
    '7',
    20,
    0,
    [{ isLow: true, suggestedQty: '0' }],
  ],
  [
    'a projected deficit above the reorder quantity is ordered in full',
    '15',
    0,
    40,
    [{ isLow: false, suggestedQty: '35' }],
  ],
  ['an item that stays above its level is not listed', '15', 0, 4, []],
])('%s', (_, on_hand, onOrder, allocated, expected) => {
  const actual = listReorderSuggestions([buildItem({ on_hand })], () =>
    buildCommitments(onOrder, allocated),
  );

  expect(actual).toMatchObject(expected);
});

test('orders are grouped by supplier, ignoring case', () => {
  const requests = ['Acme', 'Helios', 'ACME'].map(supplier => ({
    item: buildItem(),
    supplier,
    qty: '1',
  }));

  const actual = groupIntoOrders(requests).map(order => [
    order.supplier,
    order.lines.length,
  ]);

  expect(actual).toEqual([
    ['Acme', 2],
    ['Helios', 1],
  ]);
});

test.each([
  ['a kit is limited to the stock on hand', '5', '0', '5'],
  ['a kit also replaces the automatic issues', '50', '10', '16'],
  ['a kit omits an item that is out of stock', '0', '10', '0'],
])('%s', (_, on_hand, used_qty, expected) => {
  const material = buildRow('project_materials', {
    allocated_qty: '16',
    used_qty,
    issued_qty: used_qty,
    automatic_qty: used_qty,
  });

  expect(getKitQuantity(material, buildItem({ on_hand })).toFixed()).toBe(
    expected,
  );
});

test.each([
  ['up', '2', '2'],
  ['down', '2', '-2'],
  [null, '0', '0'],
] as const)(
  'a correction with direction %s and qty %s moves %s',
  (direction, qty, expected) => {
    expect(
      getSignedQuantity({ type: 'correction', direction, qty }).toFixed(),
    ).toBe(expected);
  },
);

test.each([
  ['117.664596', '117.66'],
  ['1.237512', '1.2375'],
  ['0.000125', '0.000125'],
])('an average cost of %s is shown as %s', (unitCost, expected) => {
  expect(roundUnitCost(unitCost)).toBe(expected);
});
