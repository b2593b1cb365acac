import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  Notice,
  NumberField,
  TextField,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { useExistingSystemForm } from '../hooks/useExistingSystemForm';

export function ExistingSystemFormScreen({
  route,
}: ScreenProps<'ExistingSystemForm'>) {
  const { t } = useTranslation();
  const { form, saveSystem } = useExistingSystemForm(route.params);
  const { control } = form;
  return (
    <FormScreen
      title={t('tickets.system.title')}
      submitLabel={t('tickets.system.submit')}
      form={form}
      onSubmit={saveSystem}
    >
      <Notice
        tone="primary"
        icon="information-circle-outline"
        message={t('tickets.system.explanation')}
      />
      <Card>
        <NumberField
          control={control}
          name="system_kwp"
          suffix={t('projects.kwpUnit')}
          label={t('fields.system_kwp')}
        />
        <NumberField
          control={control}
          name="panel_count"
          kind="integer"
          isOptional
          label={t('fields.panel_count')}
        />
        <TextField
          control={control}
          name="inverter_model"
          kind="name"
          isOptional
          label={t('fields.inverter_model')}
        />
        <DateField
          control={control}
          name="start_date"
          isOptional
          label={t('fields.installed_on')}
        />
      </Card>
    </FormScreen>
  );
}
