import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatServerUrl } from '../../../domain/serverUrls';
import {
  AppText,
  Card,
  NamedRecordField,
  OnlineFormScreen,
  RecordField,
  TextField,
} from '../../../shared/components';
import { useSyncClient } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { isLinkableEmployee, useInviteForm } from '../hooks/useInviteForm';
import { useRoleOptions } from '../hooks/useRoleOptions';

export function InviteUserScreen({ route }: ScreenProps<'InviteUser'>) {
  const { t } = useTranslation();
  const { form, hasLinkableEmployees, copyEmployeeName, submitInvite } =
    useInviteForm(route.params?.employeeId);
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const roleOptions = useRoleOptions();
  const host = formatServerUrl(useSyncClient().account.serverUrl);
  return (
    <OnlineFormScreen
      title={t('users.invite.title')}
      form={form}
      submitLabel={t('users.invite.submit')}
      onSubmit={submitInvite}
    >
      <Card>
        {hasLinkableEmployees && (
          <NamedRecordField
            control={control}
            name="employee_id"
            table="employees"
            filter={isLinkableEmployee}
            isOptional
            label={t('users.invite.employee')}
            hint={t('users.invite.employeeHint')}
            onPick={copyEmployeeName}
          />
        )}
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('fields.name')}
        />
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t('fields.email')}
        />
        <RecordField
          control={control}
          name="role"
          label={t('fields.role')}
          hint={role ? t(`users.roles.${role}`) : undefined}
          options={roleOptions}
        />
      </Card>
      <AppText variant="secondary" align="center">
        {t('users.invite.hint', { host })}
      </AppText>
    </OnlineFormScreen>
  );
}
