import { useCallback, useMemo } from 'react';
import { sumDecimals } from '../../../domain/decimals';
import { useRowLookup, useRows, useSearchedRows } from '../../../shared/hooks';
import { mergeByDate } from '../utils/ordering';
import {
  getSignedAmount,
  isRefund,
  type Transaction,
} from '../utils/transactions';
import { usePeriodQuery, type Period } from './usePeriodQuery';

export function usePaymentList(period: Period, query: string) {
  const periodQuery = usePeriodQuery(period);
  const payments = useRows('payments', periodQuery);
  const refunds = useRows('refunds', periodQuery);
  const getInvoice = useRowLookup('invoices');
  const allTransactions = useMemo(
    () => mergeByDate<Transaction>(payments, refunds),
    [payments, refunds],
  );
  const listTerms = useCallback(
    (transaction: Transaction) => {
      const invoice = getInvoice(transaction.invoice_id);
      const reference = isRefund(transaction) ? null : transaction.reference;
      return [
        invoice?.number,
        invoice?.bill_to_name,
        reference,
        transaction.amount,
      ];
    },
    [getInvoice],
  );
  const transactions = useSearchedRows(allTransactions, query, listTerms);
  const total = useMemo(
    () => sumDecimals(transactions, getSignedAmount),
    [transactions],
  );
  return {
    transactions,
    total,
    refundCount: transactions.filter(isRefund).length,
  };
}
