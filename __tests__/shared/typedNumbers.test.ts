import { parseTypedNumber } from '../../src/domain/typedNumbers';

describe.each(['.', ','] as const)(
  'in a region whose decimal separator is "%s"',
  separator => {
    test.each([
      ['14,99', '14.99'],
      ['14.99', '14.99'],
      ['1,234.50', '1234.5'],
      ['1.234,50', '1234.5'],
      ['0,125', '0.125'],
      ['0.125', '0.125'],
      ['1\u202f234,5', '1234.5'],
      ['1’234.5', '1234.5'],
      ['1,23,456', '123456'],
      ['1.234.567', '1234567'],
      [' 007 ', '7'],
      [',5', '0.5'],
      ['5.', '5'],
      ['−3,5', '-3.5'],
      ['-0', '0'],
      ['0.0000001', '0.0000001'],
      ['999999999999.999999', '999999999999.999999'],
    ])('%s is %s', (text, expected) => {
      expect(parseTypedNumber(text, separator)).toBe(expected);
    });

    test.each([
      '',
      '-',
      '.',
      'NaN',
      '1e3',
      '0x10',
      '1,2,3',
      '1.2.3',
      '12 kg',
      '--1',
      '1,234.5,6',
    ])('"%s" is no number', text => {
      expect(parseTypedNumber(text, separator)).toBeNull();
    });
  },
);

test.each([
  ['1,250', '.', '1250'],
  ['1,250', ',', '1.25'],
  ['1.250', '.', '1.25'],
  ['1.250', ',', '1250'],
] as const)(
  '%s with the decimal separator "%s" is %s',
  (text, separator, expected) => {
    expect(parseTypedNumber(text, separator)).toBe(expected);
  },
);
