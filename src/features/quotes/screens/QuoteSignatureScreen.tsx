import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { isQuoteExpired } from '../../../domain/quotes';
import {
  AppText,
  Card,
  FormScreen,
  Notice,
  SignatureField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { QuoteTermsSection } from '../components/QuoteTermsSection';
import { useQuoteSignature } from '../hooks/useQuoteSignature';

export function QuoteSignatureScreen({ route }: ScreenProps<'QuoteSignature'>) {
  const { t } = useTranslation();
  const { formatKwp, formatMoney, today } = useFormatter();
  const { quote, companyName, form, signQuote } = useQuoteSignature(
    route.params.quoteId,
  );
  const title = t('quotes.signing.title');
  if (!quote) {
    return <UnavailableScreen title={title} />;
  }
  const details = [
    quote.number,
    quote.system_kwp && formatKwp(quote.system_kwp),
    quote.site_address,
  ];
  return (
    <FormScreen
      title={title}
      form={form}
      submitLabel={t('quotes.signing.submit')}
      onSubmit={signQuote}
    >
      {isQuoteExpired(quote, today) && (
        <Notice message={t('quotes.signing.expired')} />
      )}
      <Card style={styles.summary}>
        <AppText variant="secondary">{t('quotes.detail.total')}</AppText>
        <AppText variant="display">{formatMoney(quote.total)}</AppText>
        <AppText variant="secondary">{joinLabels(...details)}</AppText>
      </Card>
      <Card>
        <TextField
          control={form.control}
          name="signer_name"
          kind="name"
          label={t('quotes.fields.signer_name')}
        />
        <SignatureField
          control={form.control}
          name="signature"
          label={t('common.signature.label')}
          hint={t('quotes.signing.statement', { company: companyName })}
        />
      </Card>
      <QuoteTermsSection quote={quote} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
