import {
  getDayEnd,
  getPresetRange,
  type RangePreset,
} from '../../src/features/reports/utils/ranges';

test.each<[RangePreset, string, string]>([
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisQuarter', '2028-01-01', '2028-03-31'],
  ['lastQuarter', '2027-10-01', '2027-12-31'],
  ['sixMonths', '2027-10-01', '2028-03-31'],
  ['twelveMonths', '2027-04-01', '2028-03-31'],
  ['thisYear', '2028-01-01', '2028-12-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
])('on 2028-03-31, %s runs from %s to %s', (preset, start, end) => {
  expect(getPresetRange(preset, '2028-03-31')).toEqual({ start, end });
});

test.each([
  ['2027-03-31', 'Asia/Kolkata', '2027-03-31T18:30:00.000000Z'],
  ['2027-03-14', 'America/Denver', '2027-03-15T06:00:00.000000Z'],
  // Clocks went from 23:59 to 01:00.
  ['2023-09-30', 'America/Asuncion', '2023-10-01T04:00:00.000000Z'],
])('%s in %s ends at %s', (date, timeZone, expected) => {
  expect(getDayEnd(date, timeZone)).toBe(expected);
});
