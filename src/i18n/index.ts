// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { zLanguage, type Language } from '../types';
import { en } from './locales/en';
import { es } from './locales/es';
import { fr } from './locales/fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type EnumLabels = typeof en.enums;

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: {
    en: { translation: en },
    es: { translation: es },
    fr: { translation: fr },
  },
  interpolation: { escapeValue: false },
  initAsync: false,
});

/** Returns the first of the device's languages that the app speaks. */
export function chooseLanguage(languageCodes: string[]): Language {
  return (
    languageCodes.map(code => zLanguage.safeParse(code).data).find(Boolean) ??
    'en'
  );
}
