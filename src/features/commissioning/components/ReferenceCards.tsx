import { useTranslation } from 'react-i18next';
import { Card, Columns, NumberField } from '../../../shared/components';
import type { AppForm } from '../../../shared/hooks';
import type { TestValues } from '../utils/stringTestForm';

interface ReferenceCardsProps {
  form: AppForm<TestValues>;
}

/** The inputs of the expected Voc and Isc. */
export function ReferenceCards({ form: { control } }: ReferenceCardsProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card title={t('commissioning.tests.dataSheet')}>
        <Columns>
          <NumberField
            control={control}
            name="module_voc"
            suffix="V"
            label={t('fields.module_voc')}
          />
          <NumberField
            control={control}
            name="module_isc"
            suffix="A"
            label={t('fields.module_isc')}
          />
        </Columns>
        <NumberField
          control={control}
          name="temperature_coefficient"
          isSigned
          suffix="%/°C"
          label={t('fields.temperature_coefficient')}
          hint={t('commissioning.tests.coefficientHint')}
        />
      </Card>
      <Card title={t('commissioning.tests.conditions')}>
        <NumberField
          control={control}
          name="cell_temperature"
          isSigned
          suffix="°C"
          label={t('fields.cell_temperature')}
        />
        <NumberField
          control={control}
          name="irradiance"
          suffix="W/m²"
          label={t('fields.irradiance')}
        />
      </Card>
    </>
  );
}
