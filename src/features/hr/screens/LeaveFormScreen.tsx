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
import { useLeaveForm } from '../hooks/useLeaveForm';

export function LeaveFormScreen({ route }: ScreenProps<'LeaveForm'>) {
  const { t } = useTranslation();
  const { form, saveRequest, employee, isOwnRequest, isMissing, dayCount } =
    useLeaveForm(route.params);
  const { control } = form;
  const isNew = route.params?.leaveRequestId === undefined;
  const newTitle = t(isOwnRequest ? 'hr.leave.request' : 'hr.leave.add');
  const title = isNew ? newTitle : t('hr.leave.editTitle');
  if (isMissing) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <FormScreen
      title={title}
      submitLabel={t(isNew && isOwnRequest ? 'hr.leave.send' : 'common.save')}
      form={form}
      onSubmit={saveRequest}
    >
      <Card title={isOwnRequest ? undefined : employee?.name}>
        {!employee && (
          <NamedRecordField
            control={control}
            name="employee_id"
            table="employees"
            label={t('fields.employee_id')}
          />
        )}
        <DateField control={control} name="from" label={t('fields.from')} />
        <DateField
          control={control}
          name="to"
          label={t('fields.to')}
          hint={
            dayCount === null
              ? undefined
              : t('hr.leave.calendarDays', { count: dayCount })
          }
        />
        <TextField
          control={control}
          name="reason"
          multiline
          isOptional
          label={t('fields.reason')}
          hint={t('hr.leave.reasonHint')}
        />
      </Card>
    </FormScreen>
  );
}
