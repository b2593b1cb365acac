import { useMemo } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getWallClock } from '../../../domain/dates';
import { zCompany, zTimeZone } from '../../../types';
import { useLanguage } from '../../hooks/useLanguage';
import {
  getTimeZoneCity,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../../utils/regionOptions';
import { NumberField } from './NumberField';
import { RecordField } from './RecordField';

/** A phone whose time zone database predates timeZone cannot format any date in it. */
function isSupportedTimeZone(timeZone: string): boolean {
  try {
    getWallClock(0, timeZone);
    return true;
  } catch {
    return false;
  }
}

export const regionSchema = zCompany
  .pick({ currency: true, tax_rate: true })
  .extend({ time_zone: zTimeZone.refine(isSupportedTimeZone) });

interface RegionFieldsProps<Draft extends FieldValues, Values> {
  /** Its form holds the fields of regionSchema. */
  control: Control<Draft, unknown, Values>;
}

/** A company's currency, tax rate and time zone. */
export function RegionFields<Draft extends FieldValues, Values>({
  control,
}: RegionFieldsProps<Draft, Values>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const currencyOptions = useMemo(
    () => listCurrencyOptions(language),
    [language],
  );
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(language),
    [language],
  );
  return (
    <>
      <RecordField
        control={control}
        name={'currency' as FieldPath<Draft>}
        label={t('fields.currency')}
        hint={t('settings.company.currencyHint')}
        options={currencyOptions}
      />
      <NumberField
        control={control}
        name={'tax_rate' as FieldPath<Draft>}
        suffix="%"
        label={t('fields.tax_rate')}
        hint={t('settings.company.taxRateHint')}
      />
      <RecordField
        control={control}
        name={'time_zone' as FieldPath<Draft>}
        label={t('fields.time_zone')}
        hint={t('settings.company.timeZoneHint')}
        options={timeZoneOptions}
        getFallbackLabel={getTimeZoneCity}
      />
    </>
  );
}
