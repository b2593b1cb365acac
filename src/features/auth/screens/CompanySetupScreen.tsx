import { useTranslation } from 'react-i18next';
import {
  Card,
  OnlineFormScreen,
  RegionFields,
  TextField,
} from '../../../shared/components';
import {
  AccountEmailField,
  NewPasswordField,
} from '../components/CredentialFields';
import { useCompanySetupForm } from '../hooks/useCompanySetupForm';

export function CompanySetupScreen() {
  const { t } = useTranslation();
  const { form, createCompany } = useCompanySetupForm();
  const { control } = form;
  return (
    <OnlineFormScreen
      title={t('auth.setup.title')}
      form={form}
      submitLabel={t('auth.setup.submit')}
      onSubmit={createCompany}
    >
      <Card title={t('auth.setup.company')}>
        <TextField
          control={control}
          name="name"
          kind="name"
          textContentType="organizationName"
          label={t('settings.company.name')}
        />
        <RegionFields control={control} />
      </Card>
      <Card title={t('auth.setup.account')}>
        <TextField
          control={control}
          name="userName"
          kind="name"
          autoComplete="name"
          label={t('auth.setup.userName')}
        />
        <AccountEmailField control={control} name="email" />
        <NewPasswordField control={control} name="password" />
      </Card>
    </OnlineFormScreen>
  );
}
