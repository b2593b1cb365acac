import { useTranslation } from 'react-i18next';
import {
  Card,
  FormScreen,
  NumberField,
  RegionFields,
  TextField,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useCompanyForm } from '../hooks/useCompanyForm';

export function CompanySettingsScreen() {
  const { t } = useTranslation();
  const { currency } = useFormatter();
  const { form, saveCompany } = useCompanyForm();
  const { control } = form;
  return (
    <FormScreen
      title={t('settings.more.CompanySettings.title')}
      form={form}
      onSubmit={saveCompany}
    >
      <Card title={t('settings.company.identity')}>
        <TextField
          control={control}
          name="name"
          kind="name"
          label={t('settings.company.name')}
        />
        <TextField
          control={control}
          name="address"
          kind="name"
          multiline
          isOptional
          label={t('fields.address')}
        />
        <TextField
          control={control}
          name="tax_id"
          kind="code"
          isOptional
          label={t('fields.tax_id')}
        />
      </Card>
      <Card title={t('settings.company.region')}>
        <RegionFields control={control} />
      </Card>
      <Card title={t('settings.company.billing')}>
        <NumberField
          control={control}
          name="payment_terms_days"
          kind="integer"
          label={t('fields.payment_terms_days')}
          hint={t('settings.company.termsHint')}
        />
        <TextField
          control={control}
          name="payment_instructions"
          multiline
          isOptional
          label={t('fields.payment_instructions')}
          hint={t('settings.company.instructionsHint')}
        />
        <NumberField
          control={control}
          name="labour_rate"
          kind="money"
          suffix={t('settings.company.perHour', { currency })}
          label={t('fields.labour_rate')}
          hint={t('settings.company.labourRateHint')}
        />
      </Card>
    </FormScreen>
  );
}
