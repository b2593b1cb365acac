import Big from 'big.js';
import type { Instalment, LocalDate, Quote, Stage } from '../types';
import { roundMoney, sumDecimals } from './decimals';
import { calculatePercentOf } from './totals';

const MONTHS_PER_YEAR = 12;

export interface Estimate {
  annual_kwh: string;
  annual_saving: string;
  /** Null when annual_saving is zero. */
  payback_years: string | null;
}

export interface ScheduledPayment {
  label: string;
  stage: Stage | null;
  /** Before tax. */
  amount: string;
}

export function isQuoteOpen(quote: Pick<Quote, 'status'>): boolean {
  return quote.status === 'draft' || quote.status === 'sent';
}

export function isFollowUpDue(quote: Quote, today: LocalDate): boolean {
  return (
    isQuoteOpen(quote) &&
    quote.follow_up_date !== null &&
    quote.follow_up_date <= today
  );
}

export function isQuoteExpired(quote: Quote, today: LocalDate): boolean {
  return (
    isQuoteOpen(quote) &&
    quote.valid_until !== null &&
    quote.valid_until < today
  );
}

/** True if quote is won, is no variation, and is not among the quote_id values of the projects. */
export function isAwaitingProject(
  quote: Quote,
  convertedQuoteIds: ReadonlySet<unknown>,
): boolean {
  return (
    quote.status === 'won' &&
    quote.project_id === null &&
    !convertedQuoteIds.has(quote.id)
  );
}

/** Returns null if an input is missing. monthlyKwh, the customer's consumption, limits the energy that counts as saved. */
export function calculateEstimate(
  quote: Pick<
    Quote,
    'system_kwp' | 'specific_yield' | 'price_per_kwh' | 'total'
  >,
  monthlyKwh: string | null | undefined,
): Estimate | null {
  if (!quote.system_kwp || !quote.specific_yield || !quote.price_per_kwh) {
    return null;
  }
  const annualKwh = Big(quote.system_kwp).times(quote.specific_yield);
  const consumedKwh = monthlyKwh
    ? Big(monthlyKwh).times(MONTHS_PER_YEAR)
    : annualKwh;
  const savedKwh = consumedKwh.lt(annualKwh) ? consumedKwh : annualKwh;
  const annualSaving = roundMoney(savedKwh.times(quote.price_per_kwh));
  return {
    annual_kwh: annualKwh.toFixed(),
    annual_saving: annualSaving,
    payback_years: Big(annualSaving).gt(0)
      ? Big(quote.total).div(annualSaving).round(1).toFixed()
      : null,
  };
}

/**
 * Divides subtotal by schedule. The last payment takes the remainder, which is negative if the schedule
 * exceeds subtotal. An empty schedule gives one payment at commissioning, with an empty label.
 */
export function splitSubtotal(
  subtotal: string,
  schedule: readonly Instalment[],
): ScheduledPayment[] {
  const instalments: readonly Instalment[] =
    schedule.length > 0 ? schedule : [{ label: '', stage: 'commissioning' }];
  const amounts = instalments
    .slice(0, -1)
    .map(({ percent, amount }) =>
      percent ? calculatePercentOf(subtotal, percent) : roundMoney(amount ?? 0),
    );
  const remainder = roundMoney(
    Big(subtotal).minus(sumDecimals(amounts, amount => amount)),
  );
  return instalments.map(({ label, stage = null }, index) => ({
    label,
    stage,
    amount: amounts[index] ?? remainder,
  }));
}

export function exceedsSubtotal(
  subtotal: string,
  schedule: readonly Instalment[],
): boolean {
  return splitSubtotal(subtotal, schedule).some(payment =>
    Big(payment.amount).lt(0),
  );
}
