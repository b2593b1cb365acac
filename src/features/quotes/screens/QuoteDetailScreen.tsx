import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  AppText,
  Button,
  Card,
  Columns,
  IconButton,
  RecordGate,
  Screen,
  ScrollBody,
  Section,
  SignatureView,
} from '../../../shared/components';
import { useRow, useRowsBy } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { Quote } from '../../../types';
import { LostReasonSheet } from '../components/LostReasonSheet';
import { QuoteLinksCard } from '../components/QuoteLinksCard';
import { QuoteSummaryCard } from '../components/QuoteSummaryCard';
import { QuoteTermsSection } from '../components/QuoteTermsSection';
import { useQuoteActions } from '../hooks/useQuoteActions';

export function QuoteDetailScreen({ route }: ScreenProps<'QuoteDetail'>) {
  return (
    <RecordGate table="quotes" id={route.params.quoteId}>
      {quote => <QuoteDetail quote={quote} />}
    </RecordGate>
  );
}

interface QuoteDetailProps {
  quote: Quote;
}

function QuoteDetail({ quote }: QuoteDetailProps) {
  const { t } = useTranslation();
  const customer = useRow('customers', quote.customer_id);
  const [createdProject] = useRowsBy('projects', 'quote_id', quote.id);
  const project = useRow('projects', quote.project_id ?? createdProject?.id);
  const { title, footerActions, menuActions, ...actions } = useQuoteActions(
    quote,
    project,
  );
  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('quotes.actions.sharePdf')}
            onPress={actions.shareQuote}
          />
          <ActionMenu title={title} actions={menuActions} />
        </>
      }
      footer={
        footerActions.length > 0 && (
          <Columns>
            {footerActions.map((action, index) => (
              <Button
                key={action.label}
                variant={
                  index === footerActions.length - 1 ? 'primary' : 'secondary'
                }
                {...action}
              />
            ))}
          </Columns>
        )
      }
    >
      <ScrollBody isRefreshable>
        <QuoteSummaryCard quote={quote} monthlyKwh={customer?.monthly_kwh} />
        <QuoteLinksCard quote={quote} customer={customer} project={project} />
        {quote.signature !== null && (
          <Section title={t('common.signature.label')}>
            <Card>
              <SignatureView path={quote.signature} />
              {quote.signer_name !== null && (
                <AppText variant="secondary" align="center">
                  {t('quotes.signing.signedBy', { name: quote.signer_name })}
                </AppText>
              )}
            </Card>
          </Section>
        )}
        <QuoteTermsSection quote={quote} />
      </ScrollBody>
      {actions.isAskingLostReason && (
        <LostReasonSheet
          onSave={actions.markLost}
          onClose={actions.cancelLostReason}
        />
      )}
    </Screen>
  );
}
