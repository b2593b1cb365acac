import { useTranslation } from 'react-i18next';
import { findLockError, findVoidError } from '../../../domain/books';
import {
  calculateBalance,
  calculateIssueDates,
  calculateNetTotal,
  isInvoicePosted,
  isInvoiceUnpaid,
} from '../../../domain/invoices';
import { buildDelete, buildUpdate } from '../../../services/sync';
import type { Action, MenuAction } from '../../../shared/components';
import {
  useCompany,
  useDeleteAndClose,
  useFormatter,
  usePermissions,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Invoice } from '../../../types';
import { useConfirmedChange } from './useConfirmedChange';

function useStatusChanges(invoice: Invoice) {
  const { t } = useTranslation();
  const { formatDate, formatMoney, today } = useFormatter();
  const company = useCompany();
  const confirmChange = useConfirmedChange(invoice.id);
  const deleteAndClose = useDeleteAndClose();
  const dates = calculateIssueDates(invoice, today, company.payment_terms_days);
  const amount = formatMoney(invoice.total);
  return {
    issueInvoice: () =>
      confirmChange({
        change: buildUpdate(
          'invoices',
          invoice,
          { status: 'issued' },
          { preconditions: ['total'] },
        ),
        errorCode: findLockError(company, dates.issue_date),
        confirmation: {
          title: t('accounting.issue.title', { amount }),
          message: t('accounting.issue.message', {
            issueDate: formatDate(dates.issue_date),
            dueDate: formatDate(dates.due_date),
          }),
          icon: 'paper-plane-outline',
          confirmLabel: t('accounting.issue.confirm'),
        },
        successMessage: t('accounting.issue.success'),
      }),
    voidInvoice: () =>
      confirmChange({
        change: buildUpdate('invoices', invoice, { status: 'void' }),
        errorCode: findVoidError(company, invoice),
        confirmation: {
          title: t('accounting.void.title', {
            name: invoice.number ?? t('accounting.invoice.thisInvoice'),
          }),
          message: t('accounting.void.message'),
          icon: 'ban-outline',
          tone: 'danger',
          confirmLabel: t('accounting.void.confirm'),
          cancelLabel: t('accounting.void.cancel'),
        },
        successMessage: t('accounting.void.success'),
      }),
    deleteDraft: () =>
      deleteAndClose(
        buildDelete('invoices', invoice),
        t('accounting.invoice.thisDraft'),
      ),
  };
}

/** Returns what the role can do with invoice in its present status. */
export function useInvoiceActions(invoice: Invoice): {
  primaryAction?: Action;
  secondaryAction?: Action;
  menuActions: (MenuAction | false)[];
} {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { issueInvoice, voidInvoice, deleteDraft } = useStatusChanges(invoice);
  const params = { invoiceId: invoice.id };
  if (!usePermissions().can('update', 'invoices')) {
    return { menuActions: [] };
  }
  const duplicateAction: MenuAction = {
    label: t('accounting.invoice.duplicate'),
    icon: 'copy-outline',
    onPress: () =>
      navigation.navigate('InvoiceForm', { sourceInvoiceId: invoice.id }),
  };
  if (invoice.status === 'draft') {
    return {
      primaryAction: {
        label: t('accounting.issue.action'),
        onPress: issueInvoice,
      },
      secondaryAction: {
        label: t('common.edit'),
        onPress: () => navigation.navigate('InvoiceForm', params),
      },
      menuActions: [
        duplicateAction,
        {
          label: t('accounting.invoice.deleteDraft'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: deleteDraft,
        },
      ],
    };
  }
  if (!isInvoicePosted(invoice)) {
    return { menuActions: [duplicateAction] };
  }
  const menuActions: (MenuAction | false)[] = [
    calculateNetTotal(invoice).gt(0) && {
      label: t('accounting.credit.title'),
      icon: 'remove-circle-outline',
      onPress: () => navigation.navigate('CreditNoteForm', params),
    },
    duplicateAction,
    {
      label: t('accounting.void.action'),
      icon: 'ban-outline',
      isDestructive: true,
      onPress: voidInvoice,
    },
  ];
  if (isInvoiceUnpaid(invoice)) {
    const onPress = () => navigation.navigate('PaymentForm', params);
    return {
      menuActions,
      primaryAction: { label: t('accounting.payments.add'), onPress },
    };
  }
  if (calculateBalance(invoice).lt(0)) {
    const onPress = () => navigation.navigate('RefundForm', params);
    return {
      menuActions,
      primaryAction: { label: t('accounting.refund.title'), onPress },
    };
  }
  return { menuActions };
}
