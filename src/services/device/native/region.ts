import {
  getCountry,
  getCurrencies,
  getLocales,
  getNumberFormatSettings,
  getTimeZone,
} from 'react-native-localize';
import type { RegionService } from '..';

export const region: RegionService = {
  getSettings: () => ({
    languageCodes: getLocales().map(locale => locale.languageCode),
    countryCode: getCountry(),
    currencyCode: getCurrencies()[0],
    decimalSeparator:
      getNumberFormatSettings().decimalSeparator === ',' ? ',' : '.',
    timeZone: getTimeZone(),
  }),
};
