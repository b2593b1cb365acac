import {
  addDays,
  countDaysBetween,
  formatTimestamp,
  getInstant,
  getLocalDate,
  getWallClock,
} from '../../src/domain/dates';

test.each([
  ['2027-11-21T01:00:00Z', 'America/Sao_Paulo', '2027-11-20'],
  ['2027-11-21T03:00:00Z', 'America/Sao_Paulo', '2027-11-21'],
  ['2027-12-31T10:00:00Z', 'Pacific/Kiritimati', '2028-01-01'],
])('%s in %s falls on %s', (instant, timeZone, expected) => {
  expect(getLocalDate(instant, timeZone)).toBe(expected);
});

test('midnight is hour 00', () => {
  expect(getWallClock('2027-03-10T00:05:00Z', 'UTC')).toBe('2027-03-10T00:05');
});

test.each([
  ['2027-03-14', '01:30', 'America/Denver', '2027-03-14T08:30:00.000000Z'],
  ['2027-03-14', '03:30', 'America/Denver', '2027-03-14T09:30:00.000000Z'],
  ['2027-10-31', '08:00', 'Europe/Paris', '2027-10-31T07:00:00.000000Z'],
  ['2027-03-10', '00:00', 'Asia/Kathmandu', '2027-03-09T18:15:00.000000Z'],
])('%s %s in %s is the instant %s', (date, time, timeZone, expected) => {
  expect(getInstant(date, time, timeZone)).toBe(expected);
});

test.each([
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-12-25', 14, '2028-01-08'],
  ['2027-03-15', -2, '2027-03-13'],
])('%s plus %i days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
  expect(countDaysBetween(date, expected)).toBe(dayCount);
});

test("a device timestamp has the server's six decimals", () => {
  expect(formatTimestamp(Date.parse('2027-03-10T10:00:00.5Z'))).toBe(
    '2027-03-10T10:00:00.500000Z',
  );
});
