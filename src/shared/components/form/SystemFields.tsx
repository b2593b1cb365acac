import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Columns } from '../layout/Columns';
import { NumberField } from './NumberField';
import { TextField } from './TextField';

interface SystemFieldsProps<Draft extends FieldValues, Values> {
  /** Its form holds system_kwp, panel_count and inverter_model. */
  control: Control<Draft, unknown, Values>;
}

/** A solar system's size, panel count and inverter. */
export function SystemFields<Draft extends FieldValues, Values>({
  control,
}: SystemFieldsProps<Draft, Values>) {
  const { t } = useTranslation();
  return (
    <>
      <Columns>
        <NumberField
          control={control}
          name={'system_kwp' as FieldPath<Draft>}
          suffix={t('projects.kwpUnit')}
          label={t('fields.system_kwp')}
        />
        <NumberField
          control={control}
          name={'panel_count' as FieldPath<Draft>}
          kind="integer"
          label={t('projects.fields.panel_count')}
          placeholder={t('projects.form.optional')}
        />
      </Columns>
      <TextField
        isOptional
        control={control}
        name={'inverter_model' as FieldPath<Draft>}
        kind="name"
        label={t('fields.inverter_model')}
      />
    </>
  );
}
