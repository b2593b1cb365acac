import { useTranslation } from 'react-i18next';
import {
  ActionMenu,
  Button,
  Columns,
  LoadingBoundary,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  UnavailableScreen,
} from '../../../shared/components';
import { useRow } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { Ticket } from '../../../types';
import { ProjectEquipmentRows } from '../../commissioning';
import { getTicketPhotoOwner, PhotoSection } from '../../photos';
import { CommentSection } from '../components/CommentSection';
import { SiteVisitSection } from '../components/SiteVisitSection';
import { TicketSummary } from '../components/TicketSummary';
import { useTicketActions } from '../hooks/useTicketActions';

export function TicketDetailScreen({ route }: ScreenProps<'TicketDetail'>) {
  const { t } = useTranslation();
  const ticket = useRow('tickets', route.params.ticketId);
  return ticket ? (
    <TicketDetail ticket={ticket} />
  ) : (
    <UnavailableScreen title={t('enums.TableName.tickets')} />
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
  return (
    <Screen
      title={t('enums.TableName.tickets')}
      actions={
        <ActionMenu
          title={ticket.subject}
          actions={[
            canEdit && {
              label: t('common.edit'),
              icon: 'create-outline',
              onPress: openForm,
            },
            canDelete && {
              label: t('common.delete'),
              icon: 'trash-outline',
              isDestructive: true,
              onPress: deleteTicket,
            },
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
