import { useLayoutEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLocalDate } from '../../domain/dates';
import { chooseLanguage } from '../../i18n';
import {
  FormatterContext,
  useDeviceServices,
  useNow,
} from '../../shared/hooks';
import { Formatter } from '../../shared/utils';
import type { Company, Language } from '../../types';

interface LocaleProviderProps {
  company?: Company;
  language?: Language | null;
  children: ReactNode;
}

/** Sets the language and formats. Whatever company and language leave open follows the device. */
export function LocaleProvider({
  company,
  language,
  children,
}: LocaleProviderProps) {
  const { t, i18n } = useTranslation();
  const { region } = useDeviceServices();
  const { languageCodes, countryCode, decimalSeparator, ...device } =
    region.getSettings();
  const languageCode = language ?? chooseLanguage(languageCodes);
  const locale = `${languageCode}-${countryCode}`;
  const currency = company?.currency ?? device.currencyCode ?? 'USD';
  const timeZone = company?.time_zone ?? device.timeZone;
  const today = getLocalDate(useNow(), timeZone);
  useLayoutEffect(() => {
    if (i18n.language !== languageCode) {
      i18n.changeLanguage(languageCode);
    }
  }, [i18n, languageCode]);
  const formatter = useMemo(
    () =>
      new Formatter({ locale, decimalSeparator, currency, timeZone, today }, t),
    [locale, decimalSeparator, currency, timeZone, today, t],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
