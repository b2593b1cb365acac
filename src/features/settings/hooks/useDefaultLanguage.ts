import { useEffect, useState } from 'react';
import { chooseLanguage } from '../../../i18n';
import { buildUpdate } from '../../../services/sync';
import {
  useCurrentUser,
  useDeviceServices,
  useSaveChanges,
} from '../../../shared/hooks';

/** Stores the device's language for a user who has none, because the server otherwise mails them in English. */
export function useDefaultLanguage(): void {
  const saveChanges = useSaveChanges();
  const { region } = useDeviceServices();
  const [user] = useState(useCurrentUser());
  useEffect(() => {
    const language = chooseLanguage(region.getSettings().languageCodes);
    if (user.language === null && language !== 'en') {
      saveChanges([buildUpdate('users', user, { language })]);
    }
  }, [user, region, saveChanges]);
}
