import type { TFunction } from 'i18next';
import { z } from 'zod';
import { addDays } from '../../../domain/dates';
import { exceedsSubtotal } from '../../../domain/quotes';
import { calculateTotals } from '../../../domain/totals';
import { requireNonNegativeTotal } from '../../../shared/components';
import type { FormDraft, RowLookup } from '../../../shared/hooks';
import {
  zQuote,
  type Company,
  type Customer,
  type Instalment,
  type ItemCategory,
  type LocalDate,
  type Project,
  type Quote,
} from '../../../types';
import { listSchedulePresets } from './schedulePresets';

const VALIDITY_DAY_COUNT = 30;
const FOLLOW_UP_DAY_COUNT = 7;

const quoteSchema = zQuote.pick({
  customer_id: true,
  project_id: true,
  site_address: true,
  system_kwp: true,
  panel_count: true,
  inverter_model: true,
  lines: true,
  tax_rate: true,
  specific_yield: true,
  price_per_kwh: true,
  payment_schedule: true,
  valid_until: true,
  follow_up_date: true,
  owner_id: true,
});

export type QuoteValues = z.output<typeof quoteSchema>;

export function buildQuoteSchema(t: TFunction) {
  return requireNonNegativeTotal(quoteSchema, t).refine(
    values =>
      !exceedsSubtotal(
        calculateTotals(values.lines, values.tax_rate).subtotal,
        values.payment_schedule,
      ),
    {
      path: ['payment_schedule'],
      message: t('errors.schedule_exceeds_total'),
      when: ({ issues }) => issues.length === 0,
    },
  );
}

interface QuoteDraftSources {
  /** The quote that is edited or copied. */
  source: Quote | undefined;
  isCopy: boolean;
  /** The company's newest quote that is no variation. */
  latestQuote: Quote | undefined;
  customer: Customer | undefined;
  /** The project of a new variation. */
  project: Project | undefined;
  company: Company;
  userId: string;
  today: LocalDate;
  getItem: RowLookup<'items'>;
}

export function buildQuoteDraft(
  sources: QuoteDraftSources,
  t: TFunction,
): FormDraft<QuoteValues> {
  const { source, isCopy, customer, project, company, userId, today } = sources;
  const followUpValues = {
    valid_until: addDays(today, VALIDITY_DAY_COUNT),
    follow_up_date: addDays(today, FOLLOW_UP_DAY_COUNT),
    owner_id: userId,
  };
  if (source) {
    return {
      ...source,
      // The server rejects a line whose item was deleted, so such a line becomes free text.
      lines: source.lines.map(line => ({
        ...line,
        item_id: sources.getItem(line.item_id)?.id ?? null,
      })),
      payment_schedule: source.payment_schedule.map(fillInstalment),
      ...(isCopy && followUpValues),
    };
  }
  const assumptions = project ? undefined : sources.latestQuote;
  const defaultSchedule = project ? [] : listSchedulePresets(t)[0];
  return {
    customer_id: project?.customer_id ?? customer?.id ?? null,
    project_id: project?.id ?? null,
    site_address: (project ?? customer)?.site_address ?? null,
    system_kwp: null,
    panel_count: null,
    inverter_model: null,
    lines: [],
    tax_rate: company.tax_rate,
    specific_yield: assumptions?.specific_yield ?? null,
    price_per_kwh: assumptions?.price_per_kwh ?? null,
    payment_schedule:
      assumptions?.payment_schedule.map(fillInstalment) ?? defaultSchedule,
    ...followUpValues,
  };
}

function fillInstalment(instalment: Instalment): Required<Instalment> {
  return { percent: null, amount: null, stage: null, ...instalment };
}

/** Returns the panel count and inverter model that the catalog items among lines imply. */
export function deriveSystem(
  lines: FormDraft<QuoteValues>['lines'],
  getItem: RowLookup<'items'>,
): Pick<Quote, 'panel_count' | 'inverter_model'> {
  const listLines = (category: ItemCategory) =>
    lines.filter(line => getItem(line.item_id)?.category === category);
  const panelCount = listLines('panel').reduce(
    (sum, line) => sum + Number(line.qty),
    0,
  );
  return {
    panel_count: Math.round(panelCount) || null,
    inverter_model: getItem(listLines('inverter')[0]?.item_id)?.name ?? null,
  };
}
