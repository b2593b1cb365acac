import Big from 'big.js';
import { getInstant } from '../../../domain/dates';
import type { DecimalSeparator } from '../../../domain/typedNumbers';
import {
  zLocalDate,
  type CustomerType,
  type LocalDate,
  type Timestamp,
} from '../../../types';
import { cleanCell, normalizeLabel } from './cells';
import type { ColumnMapping, ImportField } from './columns';
import { createIssue, type ImportIssue, type IssueCode } from './issues';
import { FALSE_LABELS, TRUE_LABELS } from './locales';
import { findCurrencyCode, isAmbiguous, parseNumberReadings } from './numbers';
import type { Sheet, SheetRecord } from './sheet';

export interface ReadSettings {
  mapping: ColumnMapping;
  /** Decides the numbers that both separators can read. Without it, they are errors. */
  decimalSeparator?: DecimalSeparator;
  /** The type of a customer whose row names none. */
  customerType: CustomerType;
  /** The company's currency. A price that names another gets a warning. */
  currency?: string;
  timeZone: string;
  /** The archive date of a row that is marked as archived without an ISO date. */
  defaultArchiveDate: LocalDate;
}

const QUANTITY_SCALE = 3;
const PRICE_SCALE = 6;
/** Accounting formats show zero or nothing as a dash. */
const DASH_PLACEHOLDER = /^[$€£]?\s*[-–—]\s*€?$/;

/** Reads the fields of one record, and collects its first error and its warnings. A blank or invalid value is null. */
export class RecordReader {
  error?: ImportIssue;
  readonly warnings: ImportIssue[] = [];

  constructor(
    private readonly sheet: Sheet,
    private readonly record: SheetRecord,
    readonly settings: ReadSettings,
  ) {}

  addError(code: IssueCode, field?: ImportField, value?: string): void {
    this.error ??= this.createFieldIssue(code, field, value);
  }

  addWarning(code: IssueCode, field?: ImportField, value?: string): void {
    this.warnings.push(this.createFieldIssue(code, field, value));
  }

  /** Returns the filled cells of field's columns. */
  readCells(field: ImportField): string[] {
    return this.listIndexes(field)
      .map(index => this.readCell(index))
      .filter(Boolean);
  }

  /** Returns field as one line. */
  readText(field: ImportField): string | null {
    const [text] = this.readCells(field);
    if (text === undefined) {
      return null;
    }
    const lines = text.split('\n');
    // A stray quote that a later one closes, such as an inch mark, is valid CSV that absorbs the rows between them.
    if (lines.slice(1).some(line => line.includes(this.sheet.delimiter))) {
      this.addError('unclosed_quote');
    }
    return lines.map(line => line.trim()).join(' ');
  }

  /** Returns the value that findValue gives for field's normalized text. An unknown text gets the warning unknownCode. */
  readKeyword<Value>(
    field: ImportField,
    findValue: (label: string) => Value | undefined,
    unknownCode: IssueCode,
  ): Value | null {
    const text = this.readText(field);
    const value = text === null ? null : findValue(normalizeLabel(text));
    if (value === undefined) {
      this.addWarning(unknownCode, field);
    }
    return value ?? null;
  }

  /** Returns a number of 0 or more, rounded to scale decimals. */
  readNumber(field: ImportField, scale = QUANTITY_SCALE): string | null {
    const text = this.readText(field);
    if (text === null || DASH_PLACEHOLDER.test(text)) {
      return null;
    }
    const readings = parseNumberReadings(text);
    const { decimalSeparator } = this.settings;
    const value =
      readings[decimalSeparator ?? '.'] ?? readings['.'] ?? readings[','];
    if (value === null) {
      this.addError('invalid_number', field);
    } else if (value.startsWith('-')) {
      this.addError('negative_number', field);
    } else if (!decimalSeparator && isAmbiguous(readings)) {
      this.addError('ambiguous_number', field);
    } else {
      const roundedValue = Big(value).round(scale, Big.roundHalfUp).toFixed();
      if (roundedValue !== value) {
        this.addWarning('rounded_number', field);
      }
      return roundedValue;
    }
    return null;
  }

  /** Returns a price with two to six decimals. */
  readPrice(field: ImportField): string | null {
    const price = this.readNumber(field, PRICE_SCALE);
    if (price === null) {
      return null;
    }
    const { currency } = this.settings;
    if (
      currency &&
      (findCurrencyCode(this.readCells(field)[0]) ?? currency) !== currency
    ) {
      this.addWarning('other_currency', field);
    }
    return /\.\d\d/.test(price) ? price : Big(price).toFixed(2);
  }

  /** The column holds a date in the app's own exports, and true or false in others. */
  readArchiveTime(): Timestamp | null {
    const text = this.readText('archived_at');
    if (text === null || FALSE_LABELS.includes(normalizeLabel(text))) {
      return null;
    }
    if (!/\d/.test(text) && !TRUE_LABELS.includes(normalizeLabel(text))) {
      this.addError('invalid_value', 'archived_at');
    }
    const { defaultArchiveDate, timeZone } = this.settings;
    return getInstant(
      zLocalDate.safeParse(text).data ?? defaultArchiveDate,
      '12:00',
      timeZone,
    );
  }

  private listIndexes(field: ImportField): readonly number[] {
    return this.settings.mapping[field] ?? [];
  }

  private readCell(index: number): string {
    return cleanCell(this.record.cells[index] ?? '');
  }

  /** The issue names the first of field's columns that holds value, or any text if value is omitted. */
  private createFieldIssue(
    code: IssueCode,
    field?: ImportField,
    value?: string,
  ): ImportIssue {
    const indexes = field ? this.listIndexes(field) : [];
    const index =
      indexes.find(candidate => {
        const text = this.readCell(candidate);
        return text !== '' && text.includes(value ?? '');
      }) ?? indexes[0];
    return createIssue(code, this.record.rowNumber, {
      column: this.sheet.headings[index],
      value: value ?? this.readCell(index),
    });
  }
}
