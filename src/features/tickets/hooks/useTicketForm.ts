import { useCallback } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { buildInsert, buildUpdate } from '../../../services/sync';
import {
  useAppForm,
  useCloseScreen,
  useCurrentUser,
  useRow,
  useRows,
  useRowSnapshot,
  useTasksOfProjects,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zTicket, type Project } from '../../../types';
import { getTicketPhotoOwner, useSavePhotos } from '../../photos';

const ticketSchema = zTicket
  .pick({
    customer_id: true,
    project_id: true,
    subject: true,
    description: true,
    priority: true,
    assignee_id: true,
  })
  .extend({ photoUris: z.array(z.string()) });

/** Returns the ID of the customer's project if they have exactly one that is not cancelled. */
function findOnlyProjectId(
  projects: readonly Project[],
  customerId: string | null,
): string | null {
  const matches = projects.filter(
    project =>
      project.customer_id === customerId && project.status !== 'cancelled',
  );
  return matches.length === 1 ? matches[0].id : null;
}

export function useTicketForm(params: StackParams['TicketForm'] = {}) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const savePhotos = useSavePhotos();
  const ticket = useRowSnapshot('tickets', params.ticketId);
  const projects = useRows('projects');
  const givenProject = useRow('projects', params.projectId);
  const givenCustomerId =
    (ticket ?? givenProject)?.customer_id ?? params.customerId ?? null;
  const hasSiteVisit = useTasksOfProjects(
    ticket?.project_id ? [ticket.project_id] : [],
  ).some(task => task.ticket_id === ticket?.id && task.status !== 'cancelled');
  const form = useAppForm(ticketSchema, {
    customer_id: givenCustomerId,
    project_id:
      givenProject?.id ?? findOnlyProjectId(projects, givenCustomerId),
    subject: null,
    description: null,
    priority: 'normal',
    assignee_id: useCurrentUser().id,
    photoUris: [],
    ...ticket,
  });
  const customerId = useWatch({ control: form.control, name: 'customer_id' });
  const isCustomerProject = useCallback(
    (project: Project) => project.customer_id === customerId,
    [customerId],
  );

  const saveTicket = async ({
    photoUris,
    ...values
  }: z.output<typeof ticketSchema>) => {
    const change = ticket
      ? buildUpdate('tickets', ticket, values)
      : buildInsert('tickets', values);
    const isSaved = await savePhotos(
      getTicketPhotoOwner(change.row.id),
      photoUris,
      {
        precedingChanges: [change],
        successMessage: t('common.saved'),
      },
    );
    if (isSaved) {
      closeScreen(
        ticket
          ? undefined
          : { name: 'TicketDetail', params: { ticketId: change.row.id } },
      );
    }
  };

  return {
    form,
    saveTicket,
    isMissing: params.ticketId !== undefined && !ticket,
    givenCustomer: useRow('customers', givenCustomerId),
    canChooseProject: !hasSiteVisit && projects.some(isCustomerProject),
    isCustomerProject,
    resetProject: (pickedCustomerId: string | null) =>
      form.setValue(
        'project_id',
        findOnlyProjectId(projects, pickedCustomerId),
      ),
  };
}
