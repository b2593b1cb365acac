import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { calculateBalance } from '../../../domain/invoices';
import { spacing } from '../../../theme';
import type { Invoice } from '../../../types';
import { AmountRow } from './AmountRow';

interface InvoiceAmountRowsProps {
  invoice: Invoice;
}

/** The terms of an invoice's balance, for the forms that change it. */
export function InvoiceAmountRows({ invoice }: InvoiceAmountRowsProps) {
  const { t } = useTranslation();
  const adjustments = [
    {
      label: t('accounting.invoice.credited'),
      amount: Big(invoice.credited).neg(),
    },
    { label: t('accounting.invoice.paid'), amount: Big(invoice.paid).neg() },
    { label: t('accounting.invoice.refunded'), amount: Big(invoice.refunded) },
  ].filter(({ amount }) => !amount.eq(0));
  return (
    <View style={styles.rows}>
      <AmountRow label={t('accounting.invoice.total')} amount={invoice.total} />
      {adjustments.map(adjustment => (
        <AmountRow key={adjustment.label} {...adjustment} />
      ))}
      <AmountRow
        isTotal
        label={t('accounting.invoice.balance')}
        amount={calculateBalance(invoice)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: spacing.sm } });
