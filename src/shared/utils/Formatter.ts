import type { BigSource } from 'big.js';
import type { TFunction } from 'i18next';
import { getLocalDate, MILLISECONDS_PER_MINUTE } from '../../domain/dates';
import type { DecimalSeparator } from '../../domain/typedNumbers';
import type { LocalDate, Timestamp } from '../../types';

export interface FormatSettings {
  /** The app's language with the device's region, such as en-NL. */
  locale: string;
  decimalSeparator: DecimalSeparator;
  currency: string;
  timeZone: string;
  /** The current day in timeZone. */
  today: LocalDate;
}

const DATE_STYLES = {
  /** Mar 16 */
  short: { month: 'short', day: 'numeric' },
  /** Mar 16, 2027 */
  full: { month: 'short', day: 'numeric', year: 'numeric' },
  /** Tue, Mar 16 */
  withWeekday: { weekday: 'short', month: 'short', day: 'numeric' },
  weekday: { weekday: 'short' },
  month: { month: 'short' },
  /** March 2027 */
  monthAndYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** Turns API values into text for the user's language and region. Its methods can be destructured. */
export class Formatter implements FormatSettings {
  readonly locale: string;
  readonly decimalSeparator: DecimalSeparator;
  readonly currency: string;
  readonly timeZone: string;
  readonly today: LocalDate;
  // Building an Intl format is slow on Hermes, so each is built once.
  private readonly numberFormats: Record<string, Intl.NumberFormat> = {};
  private readonly dateFormats: Record<string, Intl.DateTimeFormat> = {};

  constructor(
    settings: FormatSettings,
    private readonly t: TFunction,
  ) {
    this.locale = settings.locale;
    this.decimalSeparator = settings.decimalSeparator;
    this.currency = settings.currency;
    this.timeZone = settings.timeZone;
    this.today = settings.today;
  }

  /** $1,100.00 */
  readonly formatMoney = (value: BigSource): string =>
    this.formatDecimal(value, 2, 2, 'currency');

  /** $1,100, for tiles and charts. */
  readonly formatWholeMoney = (value: BigSource): string =>
    this.formatDecimal(value, 0, 0, 'currency');

  /** $0.1212 */
  readonly formatUnitPrice = (value: BigSource): string =>
    this.formatDecimal(value, 2, 6, 'currency');

  /** 1,100.00, for table columns. */
  readonly formatAmount = (value: BigSource): string =>
    this.formatDecimal(value, 2, 2);

  /** 842.5 */
  readonly formatNumber = (value: BigSource, maxDecimals = 3): string =>
    this.formatDecimal(value, 0, maxDecimals);

  /** 842.5 m */
  readonly formatQuantity = (value: BigSource, unit: string): string =>
    `${this.formatNumber(value)} ${unit}`;

  readonly formatKwp = (value: BigSource): string =>
    this.t('common.kwp', { value: this.formatNumber(value) });

  /** Formats 19.6 as 19.6%. */
  readonly formatPercent = (value: BigSource, maxDecimals = 3): string =>
    this.formatDecimal(Number(value) / 100, 0, maxDecimals, 'percent');

  /** Without a style, the year is shown unless it is the current one. */
  readonly formatDate = (
    date: LocalDate,
    style?: keyof typeof DATE_STYLES,
  ): string => {
    const styleName =
      style ?? (date.slice(0, 4) === this.today.slice(0, 4) ? 'short' : 'full');
    this.dateFormats[styleName] ??= new Intl.DateTimeFormat(this.locale, {
      ...DATE_STYLES[styleName],
      timeZone: 'UTC',
    });
    return this.dateFormats[styleName].format(new Date(date));
  };

  /** The day of instant in the company's time zone. */
  readonly formatLocalDate = (
    instant: Timestamp,
    style?: keyof typeof DATE_STYLES,
  ): string => this.formatDate(getLocalDate(instant, this.timeZone), style);

  /** 9:41 AM, in the company's time zone. */
  readonly formatTime = (instant: Timestamp): string => {
    this.dateFormats.time ??= new Intl.DateTimeFormat(this.locale, {
      hour: 'numeric',
      minute: '2-digit',
      timeZone: this.timeZone,
    });
    return this.dateFormats.time.format(new Date(instant));
  };

  /** The time alone for today, otherwise the date too. */
  readonly formatDateTime = (instant: Timestamp): string => {
    const date = getLocalDate(instant, this.timeZone);
    return date === this.today
      ? this.formatTime(instant)
      : `${this.formatDate(date)}, ${this.formatTime(instant)}`;
  };

  /** 1 h 49 min */
  readonly formatDuration = (milliseconds: number): string => {
    const totalMinutes = Math.max(
      0,
      Math.round(milliseconds / MILLISECONDS_PER_MINUTE),
    );
    const parts = {
      hours: Math.floor(totalMinutes / 60),
      minutes: totalMinutes % 60,
    };
    if (parts.hours === 0) {
      return this.t('common.minutes', parts);
    }
    return this.t(
      parts.minutes === 0 ? 'common.hours' : 'common.hoursAndMinutes',
      parts,
    );
  };

  private formatDecimal(
    value: BigSource,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
    style: 'decimal' | 'currency' | 'percent' = 'decimal',
  ): string {
    const key = `${style}/${minimumFractionDigits}/${maximumFractionDigits}`;
    this.numberFormats[key] ??= new Intl.NumberFormat(this.locale, {
      style,
      currency: this.currency,
      minimumFractionDigits,
      maximumFractionDigits,
    });
    return this.numberFormats[key].format(Number(value) + 0); // Adding 0 turns -0 into 0.
  }
}
