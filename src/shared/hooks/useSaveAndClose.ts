import { useTranslation } from 'react-i18next';
import type { ChangeDraft } from '../../services/sync';
import type { RecordRoute } from '../navigation/recordRoutes';
import { useCloseScreen } from './useCloseScreen';
import { useSaveChanges, type SaveOptions } from './useSaveChanges';

interface SaveAndCloseOptions extends SaveOptions {
  /** Replaces the form, as the detail screen of a new record does. */
  nextRoute?: RecordRoute;
}

/** Returns a function that queues changes and, once they are stored, leaves the screen. successMessage defaults to "Saved". */
export function useSaveAndClose() {
  const { t } = useTranslation();
  const saveChanges = useSaveChanges();
  const closeScreen = useCloseScreen();
  return async (
    changes: ChangeDraft[],
    { nextRoute, ...options }: SaveAndCloseOptions = {},
  ): Promise<void> => {
    if (
      await saveChanges(changes, {
        successMessage: t('common.saved'),
        ...options,
      })
    ) {
      closeScreen(nextRoute);
    }
  };
}
