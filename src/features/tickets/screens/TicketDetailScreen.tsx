import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  buildDeleteAction,
  buildEditAction,
  Button,
  Columns,
  LoadingBoundary,
  RecordGate,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
} from '../../../shared/components';
import {
  DOUBLE_TAP_INTERVAL_MS,
  useDebouncedValue,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { Ticket } from '../../../types';
import { ProjectEquipmentRows } from '../../commissioning';
import { getTicketPhotoOwner, PhotoSection } from '../../photos';
import { CommentSection } from '../components/CommentSection';
import { SiteVisitSection } from '../components/SiteVisitSection';
import { TicketSummary } from '../components/TicketSummary';
import { useTicketActions } from '../hooks/useTicketActions';

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>) {
  return (
    <RecordGate table="tickets" id={route.params.ticketId}>
      {ticket => <TicketDetail ticket={ticket} />}
    </RecordGate>
  );
}

interface TicketDetailProps {
  ticket: Ticket;
}

function TicketDetail({ ticket }: TicketDetailProps) {
  const { t } = useTranslation();
  const {
    canEdit,
    canDelete,
    nextStatuses,
    setStatus,
    setAssignee,
    openForm,
    deleteTicket,
  } = useTicketActions(ticket);
  // The next status's button replaces the pressed one, so it waits out a double tap.
  const isStatusLocked =
    useDebouncedValue(ticket.status, DOUBLE_TAP_INTERVAL_MS) !== ticket.status;
  return (
    <Screen
      title={t('enums.TableName.tickets')}
      actions={
        <ActionMenu
          title={ticket.subject}
          actions={[
            canEdit && buildEditAction(openForm, t),
            canDelete && buildDeleteAction(deleteTicket, t),
          ]}
        />
      }
      footer={
        nextStatuses.length > 0 && (
          <Columns>
            {nextStatuses.map(status => (
              <Button
                key={status}
                variant={status === 'open' ? 'secondary' : 'primary'}
                label={t(`tickets.moveTo.${status}`)}
                disabled={isStatusLocked}
                onPress={() => setStatus(status)}
              />
            ))}
          </Columns>
        )
      }
    >
      <ScrollBody isRefreshable>
        <TicketSummary
          ticket={ticket}
          onAssign={canEdit ? setAssignee : undefined}
        />
        <LoadingBoundary>
          <PhotoSection
            owner={getTicketPhotoOwner(ticket.id)}
            canAdd={ticket.status !== 'closed'}
          />
          <SiteVisitSection ticket={ticket} />
          {ticket.project_id && (
            <Section title={t('tickets.equipment')}>
              <RowGroup>
                <ProjectEquipmentRows project={{ id: ticket.project_id }} />
              </RowGroup>
            </Section>
          )}
        </LoadingBoundary>
        <CommentSection ticketId={ticket.id} />
      </ScrollBody>
    </Screen>
  );
}
