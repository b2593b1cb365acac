import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { calculateEstimate } from '../../../domain/quotes';
import {
  AppText,
  Card,
  NumberField,
  Section,
  SystemFields,
  useDraftTotals,
} from '../../../shared/components';
import { useFormatter, type AppForm } from '../../../shared/hooks';
import { zQuote } from '../../../types';
import type { QuoteValues } from '../utils/quoteForm';
import { EstimateFigures } from './EstimateFigures';

const estimateInputSchema = zQuote.pick({
  system_kwp: true,
  specific_yield: true,
  price_per_kwh: true,
});

interface SystemSectionProps {
  form: AppForm<QuoteValues>;
  monthlyKwh: string | null | undefined;
}

/** The quote form's system and assumptions, with the estimate that follows from them. */
export function SystemSection({ form, monthlyKwh }: SystemSectionProps) {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const { control } = form;
  const { total } = useDraftTotals(form);
  const inputs = estimateInputSchema.safeParse(useWatch({ control })).data;
  const estimate =
    inputs && calculateEstimate({ ...inputs, total }, monthlyKwh);
  return (
    <>
      <Section title={t('quotes.system')}>
        <Card>
          <SystemFields control={control} />
        </Card>
      </Section>
      <Section title={t('quotes.estimate.title')}>
        <Card>
          <NumberField
            control={control}
            name="specific_yield"
            isOptional
            suffix={t('quotes.units.yield')}
            label={t('quotes.fields.specific_yield')}
            hint={t('quotes.form.yieldHint')}
          />
          <NumberField
            control={control}
            name="price_per_kwh"
            kind="money"
            isOptional
            suffix={`${currency}/kWh`}
            label={t('quotes.fields.price_per_kwh')}
          />
          {estimate ? (
            <EstimateFigures estimate={estimate} />
          ) : (
            <AppText variant="secondary">
              {t('quotes.estimate.missingInputs')}
            </AppText>
          )}
        </Card>
      </Section>
    </>
  );
}
