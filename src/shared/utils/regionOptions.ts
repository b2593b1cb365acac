import { compareText } from '../../domain/ordering';
import countries from '../../i18n/regions/countries.json';
import currencies from '../../i18n/regions/currencies.json';
import type { Language } from '../../types';
import type { SheetOption } from '../components/ui/OptionSheet';

// Hermes has neither Intl.supportedValuesOf nor Intl.DisplayNames, so the lists are bundled.
// The time zones come from the IANA database's zone.tab, and the names from Unicode CLDR.

export function listCurrencyOptions(language: Language): SheetOption[] {
  return currencies.map(currency => ({
    value: currency.code,
    label: `${currency.code} · ${currency[language]}`,
  }));
}

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}

export function listTimeZoneOptions(language: Language): SheetOption[] {
  const cityOptions = countries.flatMap(country =>
    country.timeZones.map(timeZone => ({
      value: timeZone,
      label: getTimeZoneCity(timeZone),
      description: country[language],
    })),
  );
  return [...cityOptions, { value: 'UTC', label: 'UTC' }].sort(
    (first, second) => compareText(first.label, second.label),
  );
}
