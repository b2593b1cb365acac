import { useTranslation } from 'react-i18next';
import { Badge, ListTotalCard } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { CreditNote, Invoice } from '../../../types';
import type { AccountingTabProps } from '../hooks/useAccountingFilters';
import { useInvoiceList } from '../hooks/useInvoiceList';
import { getAmountKind } from '../utils/invoiceFilters';
import { getIssuedDate } from '../utils/ordering';
import { AccountingList } from './AccountingList';
import { CreditNoteRow } from './CreditNoteRow';
import { InvoiceRow } from './InvoiceRow';

function isCreditNote(row: Invoice | CreditNote): row is CreditNote {
  return 'invoice_id' in row;
}

export function InvoicesTab({ filters, onClearFilters }: AccountingTabProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const filter = filters.invoiceFilter;
  const { rows, invoiceCount, creditNoteCount, total, overdueTotal } =
    useInvoiceList(filter, filters.query);
  const amountKind = getAmountKind(filter);
  const showsOverdueTotal =
    (filter === 'all' || filter === 'receivable') && overdueTotal.gt(0);
  const getSectionTitle = (row: Invoice | CreditNote) => {
    if (isCreditNote(row)) {
      return t('accounting.filters.creditNotes');
    }
    const date = getIssuedDate(row);
    return date
      ? formatDate(date, 'monthAndYear')
      : t('accounting.filters.draft');
  };
  return (
    <AccountingList
      table="invoices"
      items={rows}
      renderItem={row =>
        isCreditNote(row) ? (
          <CreditNoteRow note={row} amountKind={amountKind} />
        ) : (
          <InvoiceRow invoice={row} amountKind={amountKind} showsCustomer />
        )
      }
      getSectionTitle={getSectionTitle}
      onClearFilters={onClearFilters}
      totalCard={
        <ListTotalCard
          label={t(`accounting.invoices.totals.${filter}`)}
          total={total}
          caption={joinLabels(
            invoiceCount > 0 &&
              t('accounting.invoices.count', { count: invoiceCount }),
            creditNoteCount > 0 &&
              t('accounting.invoices.creditNoteCount', {
                count: creditNoteCount,
              }),
            amountKind === 'subtotal' && t('accounting.beforeTax'),
          )}
          badge={
            showsOverdueTotal && (
              <Badge
                tone="danger"
                label={t('accounting.invoices.overdueTotal', {
                  amount: formatMoney(overdueTotal),
                })}
              />
            )
          }
        />
      }
    />
  );
}
