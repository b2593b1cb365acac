import { useTranslation } from 'react-i18next';
import type { ChangeDraft } from '../../../services/sync';
import {
  useConfirm,
  useSaveChanges,
  type Confirmation,
} from '../../../shared/hooks';
import type { ErrorCode } from '../../../types';

interface ConfirmedChange {
  change: ChangeDraft;
  confirmation: Confirmation;
  successMessage: string;
  /** The code with which the server would reject change. It is shown in place of confirmation. */
  errorCode?: ErrorCode | null;
}

/** Returns a function that confirms and queues a change in the group of the invoice with invoiceId. */
export function useConfirmedChange(
  invoiceId: string,
): (request: ConfirmedChange) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  return async ({ change, confirmation, successMessage, errorCode }) => {
    if (errorCode) {
      return confirm({
        title: t(`errors.${errorCode}`),
        message: t(
          errorCode === 'books_locked'
            ? 'accounting.lockedAdvice'
            : 'accounting.correctionAdvice',
        ),
        icon: 'lock-closed-outline',
        tone: 'warning',
      });
    }
    return (
      (await confirm(confirmation)) &&
      saveChanges([change], {
        group: { table: 'invoices', id: invoiceId },
        successMessage,
      })
    );
  };
}
