import { useTranslation } from 'react-i18next';
import {
  Card,
  DateField,
  FormScreen,
  NamedRecordField,
  SalesLinesField,
  Section,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { useInvoiceForm } from '../hooks/useInvoiceForm';

export function InvoiceFormScreen({ route }: ScreenProps<'InvoiceForm'>) {
  const { t } = useTranslation();
  const {
    form,
    paymentTermsDays,
    isCustomerProject,
    clearUnrelatedProject,
    fillProjectCustomer,
    saveDraft,
  } = useInvoiceForm(route.params);
  const { control } = form;
  return (
    <FormScreen
      title={t(
        route.params?.invoiceId
          ? 'accounting.form.editTitle'
          : 'accounting.invoices.add',
      )}
      form={form}
      submitLabel={t('accounting.form.saveDraft')}
      onSubmit={saveDraft}
    >
      <Card>
        <NamedRecordField
          control={control}
          name="customer_id"
          table="customers"
          label={t('enums.TableName.customers')}
          onPick={clearUnrelatedProject}
        />
        <NamedRecordField
          control={control}
          name="project_id"
          table="projects"
          isOptional
          label={t('enums.TableName.projects')}
          filter={isCustomerProject}
          onPick={fillProjectCustomer}
        />
      </Card>
      <SalesLinesField form={form} />
      <Section title={t('accounting.form.dates')}>
        <Card>
          <DateField
            control={control}
            name="issue_date"
            isOptional
            label={t('accounting.fields.issueDate')}
            placeholder={t('accounting.form.defaultIssueDate')}
          />
          <DateField
            control={control}
            name="due_date"
            isOptional
            label={t('accounting.fields.dueDate')}
            placeholder={
              paymentTermsDays === 0
                ? t('accounting.form.defaultIssueDate')
                : t('accounting.form.defaultDueDate', {
                    count: paymentTermsDays,
                  })
            }
          />
        </Card>
      </Section>
    </FormScreen>
  );
}
