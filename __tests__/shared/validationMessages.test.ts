import { t } from 'i18next';
import '../../src/i18n';
import { describeIssue } from '../../src/shared/utils/validationMessages';
import * as schemas from '../../src/types';

const getMessage = (schema, value) =>
  schema.safeParse(value, { error: issue => describeIssue(issue, t) }).error
    ?.issues[0].message;

test.each([
  ['Name', null, 'Required'],
  ['Email', 'nora@', 'Enter an email like name@example.com'],
  ['Phone', 'call me', 'Enter a phone number'],
  ['LocalDate', '0000-01-01', 'Choose a date'],
  ['Password', 'short', 'Use at least 8 characters'],
  ['Amount', 'ten', 'Enter a number'],
  ['Amount', '-1', 'Enter 0 or more'],
  ['Amount', '1.005', 'Use at most 2 decimals'],
  ['Amount', '1000000000000', 'This number is too large'],
  ['Quantity', '1.0005', 'Use at most 3 decimals'],
  ['PositiveQuantity', '0', 'Enter a number greater than 0'],
  ['PositiveQuantity', '-2', 'Enter a number greater than 0'],
  ['PositiveQuantity', '0.0001', 'Use at most 3 decimals'],
  ['UnitPrice', '-0.1234567', 'Use at most 6 decimals'],
  ['Percent', '100.5', 'Enter 100 or less'],
  ['SystemSize', '0', 'Enter a number greater than 0'],
  ['SystemSize', '10000.001', 'Enter 10000 or less'],
])('the %s %s gets "%s"', (typeName, value, expected) => {
  expect(getMessage(schemas[`z${typeName}`], value)).toBe(expected);
});

test('a long name gets its limit', () => {
  expect(getMessage(schemas.zName, 'a'.repeat(201))).toBe(
    'Use at most 200 characters',
  );
});

test.each([2.5, 'many'])(
  'a panel count of %s asks for a whole number',
  value => {
    expect(getMessage(schemas.zProject.shape.panel_count, value)).toBe(
      'Enter a whole number',
    );
  },
);

test('an optional field gets the message of its type', () => {
  expect(getMessage(schemas.zProject.shape.budget, '1.005')).toBe(
    'Use at most 2 decimals',
  );
});
