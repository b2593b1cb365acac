import Big from 'big.js';
import {
  parseNumberWithSeparator,
  type DecimalSeparator,
} from '../../../domain/typedNumbers';
import currencies from '../../../i18n/regions/currencies.json';

const ISO_CODES = new Set(currencies.map(({ code }) => code));
const THREE_CAPITALS = /[A-Z]{3}/;
const CURRENCY =
  '[A-Z]{3}|[A-Z]{0,2}[$£](?:[A-Z]{2})?|[¥\\u20a0-\\u20bf]|kr\\.?|zł|Kč|Rs\\.?|Fr\\.|R';
const CURRENCY_PREFIX = new RegExp(`^([-+]?)(${CURRENCY}) ?`);
const CURRENCY_SUFFIX = new RegExp(` ?(${CURRENCY})$`);
/** The symbols that stand for one currency only. */
const CURRENCY_CODES: Record<string, string> = {
  '€': 'EUR',
  '£': 'GBP',
  '₹': 'INR',
};
const ACCOUNTING_NEGATIVE = /^\((.*)\)$/;
const EXPONENT_NOTATION = /^[-+]?\d([.,]\d+)?e[-+]?\d{1,2}$/i;
const PLAIN_INTEGER = /^(0|[1-9]\d*)$/;
const MAX_NUMBER_LENGTH = 50;

/** A cell's value under each decimal separator; null where it is not a number. */
export type NumberReadings = Record<DecimalSeparator, string | null>;

/** Returns the ISO code of the currency that text names, if it names exactly one. */
export function findCurrencyCode(text: string): string | undefined {
  const sign =
    CURRENCY_PREFIX.exec(text)?.[2] ?? CURRENCY_SUFFIX.exec(text)?.[1] ?? '';
  return ISO_CODES.has(sign) ? sign : CURRENCY_CODES[sign];
}

/** Reads text, which may have a currency sign, grouped thousands, an exponent or accounting parentheses. */
export function parseNumberReadings(text: string): NumberReadings {
  // Three capitals that are no currency may be a unit, as in 3 BOX.
  const code = THREE_CAPITALS.exec(text)?.[0];
  if (text.length > MAX_NUMBER_LENGTH || (code && !ISO_CODES.has(code))) {
    return { '.': null, ',': null };
  }
  if (PLAIN_INTEGER.test(text)) {
    return { '.': text, ',': text };
  }
  const numeral = text
    .normalize('NFKC')
    .replace(ACCOUNTING_NEGATIVE, '-$1')
    .replace(CURRENCY_PREFIX, '$1')
    .replace(CURRENCY_SUFFIX, '');
  if (EXPONENT_NOTATION.test(numeral)) {
    const value = Big(numeral.replace(',', '.').replace(/^\+/, '')).toFixed();
    return { '.': value, ',': value };
  }
  return {
    '.': parseNumberWithSeparator(numeral, '.'),
    ',': parseNumberWithSeparator(numeral, ','),
  };
}

/** True if a spreadsheet has shortened a phone or a SKU, as 447700900123 to 4.477E+11. The other digits are lost. */
export function isShortenedNumber(text: string): boolean {
  return /^\+?\d([.,]\d+e\+?|e\+)\d+$/i.test(text);
}

export function isAmbiguous(readings: NumberReadings): boolean {
  return (
    readings['.'] !== null &&
    readings[','] !== null &&
    readings['.'] !== readings[',']
  );
}

/** Collects what the numbers of a file show about its decimal separator. */
export class SeparatorEvidence {
  /** The first text, such as 1,250, whose value depends on the separator. */
  ambiguousText?: string;
  private readonly separators = new Set<DecimalSeparator>();

  addSeparator(separator: DecimalSeparator): void {
    this.separators.add(separator);
  }

  addText(text: string): void {
    const readings = parseNumberReadings(text);
    if (isAmbiguous(readings)) {
      this.ambiguousText ??= text;
    } else if (readings['.'] !== readings[',']) {
      this.addSeparator(readings['.'] === null ? ',' : '.');
    }
  }

  /** Returns undefined if there is no evidence, or evidence of both separators. */
  getSeparator(): DecimalSeparator | undefined {
    return this.separators.size === 1 ? [...this.separators][0] : undefined;
  }
}
