import { useTranslation } from 'react-i18next';
import {
  Card,
  CustomerField,
  DateField,
  DetailRow,
  FormScreen,
  NamedRecordField,
  Notice,
  SalesLinesField,
  Section,
  TextField,
  UnavailableScreen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import type { User } from '../../../types';
import { ScheduleField } from '../components/ScheduleField';
import { SystemSection } from '../components/SystemSection';
import { useQuoteForm } from '../hooks/useQuoteForm';

const canOwnQuote = (user: User) =>
  user.role === 'sales' || user.role === 'admin';

export function QuoteFormScreen({ route }: ScreenProps<'QuoteForm'>) {
  const { t } = useTranslation();
  const {
    form,
    customer,
    project,
    isMissing,
    canPickCustomer,
    fillSiteAddress,
    saveQuote,
  } = useQuoteForm(route.params);
  const { control } = form;
  const newTitle = t(project ? 'quotes.form.newVariation' : 'quotes.add');
  const title = route.params?.quoteId ? t('quotes.form.editTitle') : newTitle;
  if (isMissing) {
    return <UnavailableScreen title={title} />;
  }
  return (
    <FormScreen title={title} form={form} onSubmit={saveQuote}>
      {project && (
        <Notice
          tone="primary"
          icon="git-branch-outline"
          message={t('quotes.form.variationNotice', { project: project.name })}
        />
      )}
      <Card>
        {canPickCustomer ? (
          <CustomerField
            control={control}
            name="customer_id"
            onPick={fillSiteAddress}
          />
        ) : (
          <DetailRow
            variant="plain"
            label={t('fields.customer_id')}
            value={customer?.name}
          />
        )}
        <TextField
          control={control}
          name="site_address"
          isOptional
          label={t('fields.site_address')}
        />
      </Card>
      <SalesLinesField form={form} />
      {!project && (
        <SystemSection form={form} monthlyKwh={customer?.monthly_kwh} />
      )}
      <ScheduleField form={form} />
      <Section title={t('quotes.form.followUp')}>
        <Card>
          <DateField
            control={control}
            name="valid_until"
            isOptional
            label={t('fields.valid_until')}
          />
          <DateField
            control={control}
            name="follow_up_date"
            isOptional
            label={t('fields.follow_up_date')}
          />
          <NamedRecordField
            control={control}
            name="owner_id"
            table="users"
            filter={canOwnQuote}
            label={t('quotes.fields.owner_id')}
            hint={t('quotes.form.ownerHint')}
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
