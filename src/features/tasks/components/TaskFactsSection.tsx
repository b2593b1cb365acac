import { useTranslation } from 'react-i18next';
import {
  Avatar,
  CallButton,
  DetailRow,
  ListRow,
  ProjectLinkRow,
  RowGroup,
  Section,
} from '../../../shared/components';
import { useFormatter, useRow, useRowLookup } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { Task } from '../../../types';

interface TaskFactsSectionProps {
  task: Task;
}

/** The task's own fields, and links to its customer, project and ticket. */
export function TaskFactsSection({ task }: TaskFactsSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const { formatDate, formatDateTime } = useFormatter();
  const getUser = useRowLookup('users');
  const project = useRow('projects', task.project_id);
  const customer = useRow('customers', project?.customer_id);
  const ticket = useRow('tickets', task.ticket_id);
  const phone = customer?.phone;
  return (
    <Section title={t('tasks.detail.title')}>
      <RowGroup>
        <DetailRow label={t('fields.title')} value={task.title} />
        <DetailRow
          label={t('fields.stage')}
          value={
            task.ticket_id
              ? t('tasks.siteVisit')
              : t(`enums.Stage.${task.stage}`)
          }
        />
        <DetailRow
          label={t('tasks.form.dueDate')}
          value={task.due_date && formatDate(task.due_date, 'full')}
        />
        <DetailRow
          label={t('fields.assignee_id')}
          value={getUser(task.assignee_id)?.name ?? t('tasks.unassigned')}
        />
        <DetailRow
          label={t('fields.crew_ids')}
          value={task.crew_ids.map(id => getUser(id)?.name).join(', ')}
        />
        <DetailRow
          label={t('tasks.detail.startedAt')}
          value={task.started_at && formatDateTime(task.started_at)}
        />
        <DetailRow
          label={t('tasks.detail.completedAt')}
          value={task.completed_at && formatDateTime(task.completed_at)}
        />
      </RowGroup>
      {project && (
        <RowGroup>
          <ProjectLinkRow project={project} />
          {customer && (
            <ListRow
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              subtitle={phone}
              action={
                phone && (
                  <CallButton
                    label={t('tasks.detail.callName', { name: customer.name })}
                    phone={phone}
                  />
                )
              }
            />
          )}
          {ticket && allowedRoutes.has('TicketDetail') && (
            <ListRow
              icon="chatbubbles-outline"
              tone="violet"
              title={ticket.subject}
              subtitle={t('enums.TableName.tickets')}
              onPress={() =>
                navigation.navigate('TicketDetail', { ticketId: ticket.id })
              }
            />
          )}
        </RowGroup>
      )}
    </Section>
  );
}
