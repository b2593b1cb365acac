import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  NamedRecordField,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { useEmployeeForm } from '../hooks/useEmployeeForm';

export function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>) {
  const { t } = useTranslation();
  const employeeId = route.params?.employeeId;
  const { form, saveEmployee, isUserLinkable, isMissing } =
    useEmployeeForm(employeeId);
  const { control } = form;
  const title = t(
    employeeId ? 'hr.employees.editTitle' : 'hr.employees.newTitle',
  );
  if (isMissing) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <FormScreen title={title} form={form} onSubmit={saveEmployee}>
      <Card>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('fields.name')}
        />
        <TextField
          control={control}
          name="position"
          isOptional
          label={t('fields.position')}
        />
        <TextField
          control={control}
          name="phone"
          kind="phone"
          isOptional
          label={t('fields.phone')}
        />
        <DateField
          control={control}
          name="join_date"
          isOptional
          label={t('fields.join_date')}
        />
      </Card>
      <Card>
        <NamedRecordField
          control={control}
          name="user_id"
          table="users"
          filter={isUserLinkable}
          isOptional
          label={t('hr.employees.account')}
          placeholder={t('hr.employees.noAccount')}
          hint={t('hr.employees.accountHint')}
        />
      </Card>
    </FormScreen>
  );
}
