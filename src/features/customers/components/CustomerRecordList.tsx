import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Fab, RecordList, type Action } from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { CustomerProps } from '../utils/customerProps';

const TABLES = {
  projects: {
    formRoute: 'ProjectForm',
    icon: 'sunny-outline',
    layout: 'cards',
  },
  tickets: {
    formRoute: 'TicketForm',
    icon: 'chatbubbles-outline',
    layout: 'rows',
  },
  invoices: {
    formRoute: 'InvoiceForm',
    icon: 'receipt-outline',
    layout: 'rows',
  },
} as const;

interface CustomerRecordListProps<Item> extends CustomerProps {
  table: keyof typeof TABLES;
  /** The customer's rows of table, oldest first. */
  rows: readonly Item[];
  header?: ReactNode;
  renderItem(row: Item): ReactElement;
}

/** Lists rows newest first, with an add button if the role may insert into table. */
export function CustomerRecordList<Item extends { id: string }>({
  customer,
  table,
  rows,
  ...listProps
}: CustomerRecordListProps<Item>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canAdd = usePermissions().can('insert', table) && !customer.archived_at;
  const { formRoute, icon, layout } = TABLES[table];
  const addAction: Action = {
    label: t(`customers.${table}.add`),
    icon: 'add',
    onPress: () => navigation.navigate(formRoute, { customerId: customer.id }),
  };
  return (
    <>
      <RecordList
        {...listProps}
        items={[...rows].reverse()}
        layout={layout}
        emptyState={{
          icon,
          title: t(`customers.${table}.emptyTitle`),
          message: t(`customers.${table}.emptyMessage`),
          action: canAdd ? addAction : undefined,
        }}
      />
      {canAdd && rows.length > 0 && <Fab {...addAction} />}
    </>
  );
}
