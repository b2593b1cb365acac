import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { NamedRecordField } from './NamedRecordField';
import type { RecordFieldOptions } from './RecordField';

/** Picks a customer. A role that can add customers does so without losing the form. */
export function CustomerField<Draft extends FieldValues, Values>(
  fieldProps: Omit<RecordFieldOptions<Draft, Values>, 'label'>,
) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAddCustomer = usePermissions().canAll('insert', 'customers');
  const createAction = {
    label: t('customers.add'),
    openForm: (newCustomerId: string) =>
      navigation.push('CustomerForm', { newCustomerId }),
  };
  return (
    <NamedRecordField
      {...fieldProps}
      table="customers"
      label={t('fields.customer_id')}
      createAction={canAddCustomer ? createAction : undefined}
      emptyMessage={canAddCustomer ? undefined : t('customers.askToAdd')}
    />
  );
}
