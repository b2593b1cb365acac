import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  Notice,
  SystemFields,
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
        <SystemFields control={control} />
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
