import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isTicketOpen } from '../../../domain/tickets';
import {
  ListRow,
  OptionSheet,
  RowGroup,
  Section,
} from '../../../shared/components';
import {
  usePermissions,
  useRowsBy,
  useTasksOfProjects,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Ticket } from '../../../types';
import { TaskRow } from '../../tasks';

interface SiteVisitSectionProps {
  ticket: Ticket;
}

/** A ticket's service tasks. Booking one for a ticket with no project first picks or records the system. */
export function SiteVisitSection({ ticket }: SiteVisitSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canBook = usePermissions().can('insert', 'tasks');
  const allProjects = useRowsBy('projects', 'customer_id', ticket.customer_id);
  const visits = useTasksOfProjects(allProjects.map(({ id }) => id)).filter(
    task => task.ticket_id === ticket.id,
  );
  const projects = allProjects.filter(
    project => project.status !== 'cancelled',
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (visits.length === 0 && !isTicketOpen(ticket)) {
    return null;
  }

  const openTaskForm = (projectId: string) => {
    setIsSheetOpen(false);
    navigation.navigate('TaskForm', { projectId, ticketId: ticket.id });
  };
  const openSystemForm = () => {
    setIsSheetOpen(false);
    navigation.navigate('ExistingSystemForm', {
      ticketId: ticket.id,
      customerId: ticket.customer_id,
    });
  };
  const bookVisit = () => {
    if (ticket.project_id) {
      openTaskForm(ticket.project_id);
    } else if (projects.length > 0) {
      setIsSheetOpen(true);
    } else {
      openSystemForm();
    }
  };

  return (
    <Section title={t('tickets.visits.title')}>
      <RowGroup>
        {visits.map(task => (
          <TaskRow key={task.id} task={task} />
        ))}
        {isTicketOpen(ticket) && canBook && (
          <ListRow
            icon="calendar-outline"
            title={t('tickets.visits.book')}
            subtitle={t('tickets.visits.bookHint')}
            onPress={bookVisit}
          />
        )}
        {visits.length === 0 && !canBook && (
          <ListRow
            icon="calendar-outline"
            tone="neutral"
            title={t('tickets.visits.none')}
            subtitle={t('tickets.visits.noneHint')}
          />
        )}
      </RowGroup>
      {isSheetOpen && (
        <OptionSheet
          title={t('tickets.visits.chooseSystem')}
          options={projects.map(project => ({
            value: project.id,
            label: project.name,
            description: project.site_address,
          }))}
          action={{
            label: t('tickets.visits.recordSystem'),
            icon: 'add',
            onPress: openSystemForm,
          }}
          onSelect={openTaskForm}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Section>
  );
}
