import { en } from '../../../i18n/locales/en';
import { es } from '../../../i18n/locales/es';
import { fr } from '../../../i18n/locales/fr';
import { normalizeLabel } from './cells';

const LOCALES = [en, es, fr];

/** Returns one label in every language of the app, normalized. The app's own exports use these labels. */
export function listTranslations(
  getLabel: (locale: typeof en) => string,
): string[] {
  return LOCALES.map(locale => normalizeLabel(getLabel(locale)));
}

/** Returns the normalized labels of a list that is separated by commas. */
export function parseAliases(aliases: string): string[] {
  return aliases.split(',').map(normalizeLabel);
}

/** Returns the headings of field in the app's own exports, followed by aliases. */
export function listFieldAliases(
  field: keyof typeof en.fields,
  aliases: string,
): string[] {
  return [
    ...listTranslations(locale => locale.fields[field]),
    normalizeLabel(field),
    ...parseAliases(aliases),
  ];
}

/** True if headings are those of the app's own export in one language. */
export function isExportHeader(headings: readonly string[]): boolean {
  return LOCALES.some(({ fields }) => {
    const labels = Object.values(fields);
    return (
      headings.includes(fields.archived_at) &&
      headings.every(heading => labels.includes(heading))
    );
  });
}

export const TRUE_LABELS = [
  ...listTranslations(locale => locale.common.yes),
  ...parseAliases('true, y, 1, verdadero, vrai'),
];
export const FALSE_LABELS = [
  ...listTranslations(locale => locale.common.no),
  ...parseAliases('false, n, 0, falso, faux'),
];
