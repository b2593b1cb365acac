import { useTranslation } from 'react-i18next';
import {
  DetailRow,
  RowGroup,
  SalesLinesCard,
  Section,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { Quote } from '../../../types';
import { ScheduleRows } from './ScheduleRows';

interface QuoteTermsSectionProps {
  quote: Quote;
}

/** What the quote offers: its system, lines and payment schedule. */
export function QuoteTermsSection({ quote }: QuoteTermsSectionProps) {
  const { t } = useTranslation();
  const { formatKwp, formatNumber, formatQuantity, formatUnitPrice } =
    useFormatter();
  const hasSystem = Boolean(
    quote.system_kwp ?? quote.panel_count ?? quote.inverter_model,
  );
  return (
    <>
      <Section title={t('accounting.lines.title')}>
        <SalesLinesCard lines={quote.lines} taxRate={quote.tax_rate} />
      </Section>
      <Section title={t('quotes.schedule.titleBeforeTax')}>
        <ScheduleRows
          subtotal={quote.subtotal}
          schedule={quote.payment_schedule}
        />
      </Section>
      {hasSystem && (
        <Section title={t('quotes.system')}>
          <RowGroup>
            <DetailRow
              label={t('fields.system_kwp')}
              value={quote.system_kwp && formatKwp(quote.system_kwp)}
            />
            <DetailRow
              label={t('quotes.fields.panel_count')}
              value={quote.panel_count ? formatNumber(quote.panel_count) : null}
            />
            <DetailRow
              label={t('fields.inverter_model')}
              value={quote.inverter_model}
            />
            <DetailRow
              label={t('quotes.fields.specific_yield')}
              value={
                quote.specific_yield &&
                formatQuantity(quote.specific_yield, t('quotes.units.yield'))
              }
            />
            <DetailRow
              label={t('quotes.fields.price_per_kwh')}
              value={
                quote.price_per_kwh &&
                `${formatUnitPrice(quote.price_per_kwh)}/kWh`
              }
            />
          </RowGroup>
        </Section>
      )}
    </>
  );
}
