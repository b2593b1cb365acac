import {
  calculateWarrantyEnd,
  findDuplicateUnit,
  listReplacementChain,
  listSerialCounts,
  parseSerialNumber,
} from '../../src/domain/equipment';
import {
  evaluateStringTest,
  getOverallResult,
  type StringTestInputs,
} from '../../src/domain/stringTests';
import vectors from '../../testdata/vectors/string_tests.json';
import { buildRow } from '../support';

test.each(vectors)('string test: $name', ({ string_test, expected }) => {
  const evaluation = evaluateStringTest(string_test as StringTestInputs);

  const actual = {
    result: evaluation.result,
    findings: evaluation.findings,
    expected_voc: evaluation.expectedVoc?.toFixed() ?? null,
    expected_isc: evaluation.expectedIsc?.toFixed() ?? null,
    min_insulation_megohms: evaluation.minInsulationMegohms.toFixed(),
  };
  expect(actual).toEqual(expected);
});

test.each([
  { laterLabel: 'String 1', expected: 'pass' },
  { laterLabel: 'String 2', expected: 'fail' },
])(
  'after String 1 fails and $laterLabel passes, the result is $expected',
  ({ laterLabel, expected }) => {
    const tests = [
      buildRow('string_tests', { label: 'String 1', polarity_correct: false }),
      buildRow('string_tests', { label: laterLabel }),
    ];

    expect(getOverallResult(tests)).toBe(expected);
  },
);

test.each([
  ['2027-03-10', 300, '2052-03-10'],
  ['2027-08-31', 6, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
  ['2027-03-10', null, null],
])(
  'a warranty from %s of %s months ends on %s',
  (installedOn, monthCount, expected) => {
    expect(calculateWarrantyEnd(installedOn, monthCount)).toBe(expected);
  },
);

test.each([
  ['surrounding spaces', ' 0017 ', '0017'],
  ['a GS1 separator', '\u001d21AB12', '21AB12'],
  ['a web link', 'https://example.com/manual', null],
  ['only a line break', '\n', null],
  ['201 characters', 'A'.repeat(201), null],
])('parseSerialNumber handles %s', (_, text, expected) => {
  expect(parseSerialNumber(text)).toBe(expected);
});

describe('findDuplicateUnit', () => {
  const unit = buildRow('equipment', { serial_number: 'AB12' });

  test('ignores case', () => {
    expect(
      findDuplicateUnit([unit], {
        item_id: unit.item_id,
        serial_number: 'ab12',
      }),
    ).toBe(unit);
  });

  test("allows another item's serial number", () => {
    expect(
      findDuplicateUnit(
        [unit],
        buildRow('equipment', { serial_number: 'AB12' }),
      ),
    ).toBeUndefined();
  });

  test('does not match a unit with itself', () => {
    expect(findDuplicateUnit([unit], unit)).toBeUndefined();
  });
});

test('a replacement chain runs from the original to the unit in service', () => {
  const third = buildRow('equipment');
  const second = buildRow('equipment', { replaced_by_id: third.id });
  const first = buildRow('equipment', { replaced_by_id: second.id });

  const actual = listReplacementChain(second, [
    third,
    buildRow('equipment'),
    first,
    second,
  ]);

  expect(actual).toEqual([first, second, third]);
});

describe('listSerialCounts', () => {
  const inverter = buildRow('items', { category: 'inverter' });
  const clamp = buildRow('items', { category: 'mounting' });
  const getItem = (id: string) =>
    [inverter, clamp].find(item => item.id === id);

  test('expects no serial numbers for mounting parts', () => {
    const materials = [
      buildRow('project_materials', { item_id: clamp.id, allocated_qty: '28' }),
    ];

    expect(listSerialCounts([], materials, getItem)).toEqual([]);
  });

  test('does not count a replaced unit', () => {
    const unit = buildRow('equipment', { item_id: inverter.id });
    const replacedUnit = buildRow('equipment', {
      item_id: inverter.id,
      replaced_by_id: unit.id,
    });

    const actual = listSerialCounts([replacedUnit, unit], [], getItem);

    expect(actual).toEqual([
      { itemId: inverter.id, recordedCount: 1, allocatedCount: 0 },
    ]);
  });
});
