import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, StatusBadge } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import type { Ticket } from '../../../types';

interface TicketRowProps {
  ticket: Ticket;
  /** Names the assignee instead, in a list of one customer's tickets. */
  hidesCustomer?: boolean;
}

export const TicketRow = memo(({ ticket, hidesCustomer }: TicketRowProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatLocalDate } = useFormatter();
  const customer = useRow('customers', ticket.customer_id);
  const assignee = useRow('users', ticket.assignee_id);
  const isHighPriority = ticket.priority === 'high';
  return (
    <ListRow
      icon={isHighPriority ? 'flag-outline' : 'chatbubbles-outline'}
      tone={isHighPriority ? 'warning' : 'violet'}
      title={ticket.subject}
      subtitle={joinLabels(
        (hidesCustomer ? assignee : customer)?.name,
        formatLocalDate(ticket.created_at),
      )}
      recordId={ticket.id}
      trailing={
        <>
          <StatusBadge enumName="TicketStatus" value={ticket.status} />
          {isHighPriority && (
            <AppText variant="caption" color="warning">
              {t('tickets.priorities.high')}
            </AppText>
          )}
        </>
      }
      onPress={() =>
        navigation.navigate('TicketDetail', { ticketId: ticket.id })
      }
    />
  );
});
