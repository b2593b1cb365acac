import { en } from '../../src/i18n/locales/en';
import { es } from '../../src/i18n/locales/es';
import { fr } from '../../src/i18n/locales/fr';
import type { Language } from '../../src/types';

export interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
}

/** The settings that need a page of their own, and the variants that share that page. */
export interface Device {
  language: Language;
  locale: string;
  messages: typeof en;
  fontScale?: number;
  hasLongData?: boolean;
  variants: Variant[];
}

const SMALL_PHONE = { width: 320, height: 640 };
export const PHONE = { width: 390, height: 844 };
const TABLET = { width: 820, height: 1180 };

/** The devices with long data come last, because that data stays in the demo company. */
export const DEVICES: Device[] = [
  {
    language: 'en',
    locale: 'en-US',
    messages: en,
    variants: (['light', 'dark'] as const).flatMap(colorScheme =>
      [SMALL_PHONE, PHONE, TABLET].map(viewport => ({
        name: `${colorScheme}-${viewport.width}`,
        colorScheme,
        viewport,
      })),
    ),
  },
  {
    language: 'en',
    locale: 'en-US',
    messages: en,
    fontScale: 1.5,
    variants: [
      { name: 'large-text', colorScheme: 'light', viewport: PHONE },
      { name: 'large-text-320', colorScheme: 'light', viewport: SMALL_PHONE },
    ],
  },
  {
    language: 'es',
    locale: 'es-MX',
    messages: es,
    hasLongData: true,
    variants: [{ name: 'spanish', colorScheme: 'dark', viewport: PHONE }],
  },
  {
    language: 'fr',
    locale: 'fr-FR',
    messages: fr,
    hasLongData: true,
    variants: [{ name: 'french', colorScheme: 'light', viewport: SMALL_PHONE }],
  },
];
