import { useTranslation } from 'react-i18next';
import {
  Avatar,
  DetailRow,
  IconButton,
  ListRow,
  RowGroup,
  Section,
} from '../../../shared/components';
import { useFormatter, useRow, useRowLookup } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import { joinLabels, openDialer } from '../../../shared/utils';
import type { Task } from '../../../types';

interface TaskFactsSectionProps {
  task: Task;
}

/** The task's own fields, and links to its customer, project and ticket. */
export function TaskFactsSection({ task }: TaskFactsSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const allowedRoutes = useAllowedRoutes();
  const { formatDate, formatDateTime, formatKwp } = useFormatter();
  const getUser = useRowLookup('users');
  const project = useRow('projects', task.project_id);
  const customer = useRow('customers', project?.customer_id);
  const ticket = useRow('tickets', task.ticket_id);
  const phone = customer?.phone;
  return (
    <Section title={t('tasks.detail.title')}>
      <RowGroup>
        <DetailRow label={t('tasks.form.title')} value={task.title} />
        <DetailRow
          label={t('tasks.form.stage')}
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
          label={t('tasks.form.assignee')}
          value={getUser(task.assignee_id)?.name ?? t('tasks.unassigned')}
        />
        <DetailRow
          label={t('tasks.form.crew')}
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
          <ListRow
            icon="sunny-outline"
            tone="warning"
            title={project.name}
            subtitle={joinLabels(
              formatKwp(project.system_kwp),
              project.inverter_model,
            )}
            onPress={() =>
              navigation.navigate('ProjectDetail', { projectId: project.id })
            }
          />
          {customer && (
            <ListRow
              leading={<Avatar name={customer.name} />}
              title={customer.name}
              subtitle={phone}
              action={
                phone && (
                  <IconButton
                    icon="call-outline"
                    color="primary"
                    label={t('tasks.detail.callName', { name: customer.name })}
                    onPress={() => openDialer(phone)}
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
