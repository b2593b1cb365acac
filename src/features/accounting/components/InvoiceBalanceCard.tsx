import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysBetween } from '../../../domain/dates';
import {
  calculateBalance,
  calculateNetPaid,
  calculateNetTotal,
  isInvoiceOverdue,
  isInvoicePosted,
} from '../../../domain/invoices';
import { AppText, Card, ProgressBar } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import type { Invoice } from '../../../types';
import { calculateFillPercent } from '../utils/progress';
import { InvoiceStatusBadge } from './InvoiceStatusBadge';

interface InvoiceBalanceCardProps {
  invoice: Invoice;
}

function useBalanceLabel(invoice: Invoice): string {
  const { t } = useTranslation();
  const { formatDate, today } = useFormatter();
  const balance = calculateBalance(invoice);
  if (!isInvoicePosted(invoice)) {
    return t('accounting.invoice.total');
  }
  if (balance.lt(0)) {
    return t('accounting.invoice.owedToCustomer');
  }
  if (balance.eq(0) || !invoice.due_date) {
    return t('accounting.invoice.balance');
  }
  return isInvoiceOverdue(invoice, today)
    ? t('accounting.invoice.daysOverdue', {
        count: countDaysBetween(invoice.due_date, today),
      })
    : t('accounting.invoice.balanceDueOn', {
        date: formatDate(invoice.due_date),
      });
}

export function InvoiceBalanceCard({ invoice }: InvoiceBalanceCardProps) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatter();
  const label = useBalanceLabel(invoice);
  const isPosted = isInvoicePosted(invoice);
  const netPaid = calculateNetPaid(invoice);
  const netTotal = calculateNetTotal(invoice);
  const progressKey = netTotal.eq(invoice.total)
    ? 'paidOfTotal'
    : 'paidOfCreditedTotal';
  const progressLabel = t(`accounting.invoice.${progressKey}`, {
    paid: formatMoney(netPaid),
    total: formatMoney(netTotal),
  });
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        <InvoiceStatusBadge invoice={invoice} />
      </View>
      <AppText
        variant="display"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={invoice.status === 'void' && styles.voidAmount}
      >
        {formatMoney(calculateBalance(invoice).abs())}
      </AppText>
      {isPosted && (
        <ProgressBar
          color="success"
          label={progressLabel}
          percent={calculateFillPercent(netPaid, netTotal)}
        />
      )}
      <AppText variant="secondary">
        {isPosted
          ? progressLabel
          : t(
              invoice.status === 'draft'
                ? 'accounting.invoice.draftHint'
                : 'accounting.invoice.voidHint',
            )}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  voidAmount: { textDecorationLine: 'line-through' },
});
