import type { ChangeDraft } from '../../../services/sync';
import { useSaveChanges } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';

/** Returns a function that queues change, in the group of invoiceId if given, and then leaves the form. */
export function useSaveAndClose() {
  const navigation = useAppNavigation();
  const saveChanges = useSaveChanges();
  return async (
    change: ChangeDraft,
    successMessage: string,
    invoiceId?: string,
  ) => {
    const group = invoiceId
      ? ({ table: 'invoices', id: invoiceId } as const)
      : undefined;
    if (await saveChanges([change], { group, successMessage })) {
      navigation.goBack();
    }
  };
}
