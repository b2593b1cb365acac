import { useTranslation } from 'react-i18next';
import { zLanguage, type Language } from '../../types';

/** Returns the language on screen: the user's choice, or else the device's. */
export function useLanguage(): Language {
  return zLanguage.parse(useTranslation().i18n.language);
}
