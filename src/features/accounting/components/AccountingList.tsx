import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Fab,
  RecordList,
  type Action,
  type IconName,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

const LIST_CONFIGS = {
  invoices: { icon: 'document-text-outline', formRoute: 'InvoiceForm' },
  payments: { icon: 'cash-outline', formRoute: 'PaymentForm' },
  expenses: { icon: 'receipt-outline', formRoute: 'ExpenseForm' },
} as const satisfies Record<string, { icon: IconName; formRoute: string }>;

interface AccountingListProps<Item> {
  table: keyof typeof LIST_CONFIGS;
  items: readonly Item[];
  totalCard: ReactElement;
  renderItem(item: Item): ReactElement;
  getSectionTitle(item: Item): string;
  onClearFilters?(): void;
}

/** A tab's list, with its total, empty state and add button. */
export function AccountingList<Item extends { id: string }>({
  table,
  totalCard,
  ...listProps
}: AccountingListProps<Item>) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { icon, formRoute } = LIST_CONFIGS[table];
  const hasItems = listProps.items.length > 0;
  const addAction: Action = {
    label: t(`accounting.${table}.add`),
    icon: 'add',
    onPress: () => navigation.navigate(formRoute),
  };
  return (
    <>
      <RecordList
        {...listProps}
        header={hasItems && totalCard}
        emptyState={{
          icon,
          title: t(`accounting.${table}.emptyTitle`),
          message: t(`accounting.${table}.emptyMessage`),
          action: addAction,
        }}
      />
      {(hasItems || listProps.onClearFilters) && <Fab {...addAction} />}
    </>
  );
}
