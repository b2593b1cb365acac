import { useRowsBy } from '../../../shared/hooks';
import { TicketRow } from '../../tickets';
import type { CustomerProps } from '../utils/customerProps';
import { CustomerRecordList } from './CustomerRecordList';

export function TicketsTab({ customer }: CustomerProps) {
  const tickets = useRowsBy('tickets', 'customer_id', customer.id);
  return (
    <CustomerRecordList
      customer={customer}
      table="tickets"
      rows={tickets}
      renderItem={ticket => <TicketRow ticket={ticket} hidesCustomer />}
    />
  );
}
