import { RecordList } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { useCustomerHistory } from '../hooks/useCustomerHistory';
import type { CustomerProps } from '../utils/customerProps';
import { HistoryRow } from './HistoryRow';

export function HistoryTab({ customer }: CustomerProps) {
  const { formatDate } = useFormatter();
  const entries = useCustomerHistory(customer);
  return (
    <RecordList
      items={entries}
      getSectionTitle={entry => formatDate(entry.date, 'monthAndYear')}
      renderItem={entry => <HistoryRow entry={entry} />}
    />
  );
}
