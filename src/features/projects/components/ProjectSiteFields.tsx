import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { buildProjectName } from '../../../domain/projects';
import {
  Card,
  CustomerField,
  DetailRow,
  SystemFields,
  TextField,
} from '../../../shared/components';
import { useRowLookup, useRowsBy, type AppForm } from '../../../shared/hooks';
import { zSystemSize } from '../../../types';
import type { ProjectFormValues } from '../utils/projectForm';

interface ProjectSiteFieldsProps {
  form: AppForm<ProjectFormValues>;
  projectId?: string;
  hasQuote: boolean;
}

/** The customer, the site and the system. */
export function ProjectSiteFields({
  form: { control, setValue },
  projectId,
  hasQuote,
}: ProjectSiteFieldsProps) {
  const { t } = useTranslation();
  const getCustomer = useRowLookup('customers');
  const [customerId, systemKwp, siteAddress] = useWatch({
    control,
    name: ['customer_id', 'system_kwp', 'site_address'],
  });
  const customerRecords = [
    ...useRowsBy('quotes', 'project_id', projectId),
    ...useRowsBy('invoices', 'project_id', projectId),
    ...useRowsBy('tickets', 'project_id', projectId),
  ];
  const isCustomerLocked = hasQuote || customerRecords.length > 0;
  const customer = getCustomer(customerId);
  const validKwp = zSystemSize.safeParse(systemKwp).data;

  const copySiteAddress = (pickedId: string | null) => {
    const isTyped = siteAddress && siteAddress !== customer?.site_address;
    if (!isTyped) {
      setValue('site_address', getCustomer(pickedId)?.site_address ?? null);
    }
  };
  return (
    <Card>
      {isCustomerLocked ? (
        <DetailRow
          variant="plain"
          label={t('fields.customer_id')}
          value={customer?.name}
        />
      ) : (
        <CustomerField
          control={control}
          name="customer_id"
          onPick={copySiteAddress}
        />
      )}
      <TextField
        isOptional
        control={control}
        name="site_address"
        kind="name"
        label={t('projects.fields.site_address')}
      />
      <SystemFields control={control} />
      <TextField
        isOptional
        control={control}
        name="name"
        label={t('projects.fields.name')}
        placeholder={
          customer && validKwp && buildProjectName(customer.name, validKwp)
        }
      />
    </Card>
  );
}
