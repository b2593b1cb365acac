import { useTranslation } from 'react-i18next';
import {
  Card,
  CustomerField,
  DateField,
  FormScreen,
  NamedRecordField,
  SalesLinesField,
  Section,
  useDraftTotals,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { AmountRow } from '../components/AmountRow';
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
      footer={<LiveTotalRow form={form} />}
    >
      <Card>
        <CustomerField
          control={control}
          name="customer_id"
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
            label={t('fields.issue_date')}
            placeholder={t('accounting.form.defaultIssueDate')}
          />
          <DateField
            control={control}
            name="due_date"
            isOptional
            label={t('fields.due_date')}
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

interface LiveTotalRowProps {
  form: ReturnType<typeof useInvoiceForm>['form'];
}

/** Keeps the total in view above the keyboard. */
function LiveTotalRow({ form }: LiveTotalRowProps) {
  const { t } = useTranslation();
  const totals = useDraftTotals(form);
  return (
    <AmountRow
      isTotal
      label={t('accounting.invoice.total')}
      amount={totals.total}
    />
  );
}
