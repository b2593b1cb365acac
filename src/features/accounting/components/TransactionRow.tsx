import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { getBillToName } from '../utils/invoiceLabels';
import {
  describeTransaction,
  getSignedAmount,
  type Transaction,
} from '../utils/transactions';

interface TransactionRowProps {
  transaction: Transaction;
}

export const TransactionRow = memo(({ transaction }: TransactionRowProps) => {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const navigation = useAppNavigation();
  const invoiceId = transaction.invoice_id;
  const invoice = useRow('invoices', invoiceId);
  const { label, icon, tone } = describeTransaction(transaction, t);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={getBillToName(invoice)}
      subtitle={joinLabels(
        formatDate(transaction.date, 'short'),
        invoice?.number,
        label,
      )}
      value={formatMoney(getSignedAmount(transaction))}
      recordId={transaction.id}
      onPress={() => navigation.navigate('InvoiceDetail', { invoiceId })}
    />
  );
});
