import { memo } from 'react';
import { ListRow, StatusBadge } from '../../../shared/components';
import { useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { InvoiceRow } from '../../accounting';
import { CustomerRow } from '../../customers';
import { ItemRow } from '../../inventory';
import type { SearchTable } from '../hooks/useSearchResults';

interface ResultProps {
  id: string;
}

function CustomerResult({ id }: ResultProps) {
  const customer = useRow('customers', id);
  return customer && <CustomerRow customer={customer} />;
}

function ProjectResult({ id }: ResultProps) {
  const navigation = useAppNavigation();
  const project = useRow('projects', id);
  return (
    project && (
      <ListRow
        icon="sunny-outline"
        title={project.name}
        subtitle={project.site_address}
        trailing={
          <StatusBadge enumName="ProjectStatus" value={project.status} />
        }
        recordId={id}
        onPress={() => navigation.navigate('ProjectDetail', { projectId: id })}
      />
    )
  );
}

function InvoiceResult({ id }: ResultProps) {
  const invoice = useRow('invoices', id);
  return invoice && <InvoiceRow invoice={invoice} showsCustomer />;
}

function ItemResult({ id }: ResultProps) {
  const item = useRow('items', id);
  return item && <ItemRow item={item} />;
}

const RESULT_COMPONENTS = {
  customers: CustomerResult,
  projects: ProjectResult,
  invoices: InvoiceResult,
  items: ItemResult,
};

interface ResultRowProps extends ResultProps {
  table: SearchTable;
}

export const ResultRow = memo(({ table, id }: ResultRowProps) => {
  const Result = RESULT_COMPONENTS[table];
  return <Result id={id} />;
});
