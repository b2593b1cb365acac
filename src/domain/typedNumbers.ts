import Big from 'big.js';

export type DecimalSeparator = '.' | ',';

const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^([-+]?)(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ',': /^([-+]?)(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};

/** Returns text as an API decimal, or null if it is not a number written with decimalSeparator. */
export function parseNumberWithSeparator(
  text: string,
  decimalSeparator: DecimalSeparator,
): string | null {
  const match = NUMBER_PATTERNS[decimalSeparator].exec(
    text.trim().replace('−', '-'),
  );
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, sign, integerPart, fractionPart] = match;
  const magnitude = Big(
    `0${integerPart.replace(/\D/g, '')}.${fractionPart || 0}`,
  );
  return (
    sign === '-' && magnitude.gt(0) ? magnitude.neg() : magnitude
  ).toFixed();
}

/** Accepts either decimal separator. Text that both can read, such as 1,250, follows regionSeparator. */
export function parseTypedNumber(
  text: string,
  regionSeparator: DecimalSeparator,
): string | null {
  return (
    parseNumberWithSeparator(text, regionSeparator) ??
    parseNumberWithSeparator(text, regionSeparator === '.' ? ',' : '.')
  );
}
