import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  Button,
  Columns,
  IconButton,
  Notice,
  RecordGate,
  SalesLinesCard,
  Screen,
  ScrollBody,
  Section,
} from '../../../shared/components';
import { useSharePdf } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { Invoice } from '../../../types';
import { ActivitySection } from '../components/ActivitySection';
import { BillToSection } from '../components/BillToSection';
import { InvoiceBalanceCard } from '../components/InvoiceBalanceCard';
import { InvoiceDetailsSection } from '../components/InvoiceDetailsSection';
import { useInvoiceActions } from '../hooks/useInvoiceActions';
import { useInvoiceActivity } from '../hooks/useInvoiceActivity';
import { getInvoiceTitle } from '../utils/invoiceLabels';

export function InvoiceDetailScreen({ route }: ScreenProps<'InvoiceDetail'>) {
  return (
    <RecordGate table="invoices" id={route.params.invoiceId}>
      {invoice => <InvoiceDetail invoice={invoice} />}
    </RecordGate>
  );
}

interface InvoiceDetailProps {
  invoice: Invoice;
}

function InvoiceDetail({ invoice }: InvoiceDetailProps) {
  const { t } = useTranslation();
  const sharePdf = useSharePdf();
  const { primaryAction, secondaryAction, menuActions } =
    useInvoiceActions(invoice);
  const { transactionEntries, creditNoteEntries } = useInvoiceActivity(invoice);
  const title = getInvoiceTitle(invoice, t);
  const shareInvoice = () =>
    sharePdf(
      `/invoices/${invoice.id}/pdf`,
      invoice.number ?? t('enums.TableName.invoices'),
    );
  return (
    <Screen
      title={title}
      actions={
        <>
          <IconButton
            icon="share-outline"
            label={t('accounting.sharePdf')}
            onPress={shareInvoice}
          />
          <ActionMenu title={title} actions={menuActions} />
        </>
      }
      footer={
        primaryAction && (
          <Columns>
            {secondaryAction && (
              <Button variant="secondary" {...secondaryAction} />
            )}
            <Button {...primaryAction} />
          </Columns>
        )
      }
    >
      <ScrollBody isRefreshable>
        <InvoiceBalanceCard invoice={invoice} />
        {invoice.opening_number !== null && (
          <Notice
            tone="primary"
            icon="information-circle-outline"
            message={t('accounting.opening.notice')}
          />
        )}
        <BillToSection invoice={invoice} />
        <Section title={t('accounting.lines.title')}>
          <SalesLinesCard lines={invoice.lines} taxRate={invoice.tax_rate} />
        </Section>
        <ActivitySection
          title={t('accounting.payments.title')}
          entries={transactionEntries}
        />
        <ActivitySection
          title={t('accounting.filters.creditNotes')}
          entries={creditNoteEntries}
        />
        <InvoiceDetailsSection invoice={invoice} />
      </ScrollBody>
    </Screen>
  );
}
