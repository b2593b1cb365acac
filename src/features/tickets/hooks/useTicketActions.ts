import { useTranslation } from 'react-i18next';
import { listNextTicketStatuses } from '../../../domain/tickets';
import { buildDelete, buildUpdate } from '../../../services/sync';
import {
  useCurrentUser,
  useDeleteAndClose,
  usePermissions,
  useSaveChanges,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Ticket, TicketStatus } from '../../../types';

export function useTicketActions(ticket: Ticket) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const permissions = usePermissions();
  const saveChanges = useSaveChanges();
  const deleteAndClose = useDeleteAndClose();
  const canEdit = permissions.canAll('update', 'tickets');
  const isAssignee = ticket.assignee_id === useCurrentUser().id;

  const deleteTicket = () =>
    deleteAndClose(
      buildDelete('tickets', ticket),
      ticket.subject,
      t('tickets.deleteMessage'),
    );

  return {
    canEdit,
    canDelete: permissions.can('delete', 'tickets'),
    nextStatuses:
      canEdit || isAssignee ? listNextTicketStatuses(ticket.status) : [],
    setStatus: (status: TicketStatus) =>
      saveChanges([buildUpdate('tickets', ticket, { status })]),
    setAssignee: (userId: string) =>
      saveChanges([buildUpdate('tickets', ticket, { assignee_id: userId })]),
    openForm: () => navigation.navigate('TicketForm', { ticketId: ticket.id }),
    deleteTicket,
  };
}
