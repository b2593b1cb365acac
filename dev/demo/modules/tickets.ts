import type { TicketPriority, TicketStatus } from '../../../src/types';
import type { SceneName } from '../images/scenes';
import type { StaffKey } from '../staff';
import type { Timeline } from '../Timeline';
import { PhotoQueue } from './photos';
import { getProject, type DemoProject } from './projects';

interface DemoTicket {
  projectName: string;
  day: number;
  subject: string;
  description: string;
  status: TicketStatus;
  priority?: TicketPriority;
  /** Defaults to sam. */
  assignee?: StaffKey;
  comment?: string;
  sceneName?: SceneName;
  visit?: { technician: StaffKey; day: number };
}

const STATUS_ORDER: TicketStatus[] = [
  'open',
  'in_progress',
  'resolved',
  'closed',
];

const TICKETS: DemoTicket[] = [
  {
    projectName: 'Holloway ranch',
    day: -80,
    subject: 'Monitoring app is offline',
    description: 'No data since the router was replaced.',
    status: 'closed',
    comment: 'Reconnected the inverter to the new Wi-Fi over the phone.',
  },
  {
    projectName: 'Whitfield residence',
    day: -6,
    subject: 'Move inverter to garage',
    description: 'Nora would like it off the patio wall.',
    status: 'resolved',
    assignee: 'priya',
    comment: 'The garage’s north wall works. The layout is updated.',
  },
  {
    projectName: 'Niwot Montessori',
    day: -4,
    subject: 'Copy of the warranty papers',
    description: 'Their insurer asks for the panel serial numbers.',
    status: 'open',
    priority: 'low',
  },
  {
    projectName: 'Summit Auto Care',
    day: -2,
    subject: 'Inverter shows an isolation fault',
    description: 'It trips on wet mornings and restarts around noon.',
    status: 'in_progress',
    priority: 'high',
    assignee: 'priya',
    comment: 'Probably water in a connector. Amara will check it on site.',
    sceneName: 'inverter',
    visit: { technician: 'amara', day: 1 },
  },
  {
    projectName: 'Petrova residence',
    day: -1,
    subject: 'Production lower than quoted',
    description: 'Last month was about 15% under the estimate.',
    assignee: 'maya',
    status: 'open',
    comment: 'Could you ask whether the spruce now shades the east array?',
    sceneName: 'monitoring',
  },
  {
    projectName: 'Bell orchard',
    day: 0,
    subject: 'Wants to add an EV charger',
    description: 'Asked for a price and a date.',
    assignee: 'maya',
    status: 'open',
  },
];

function addTicket(
  timeline: Timeline,
  photos: PhotoQueue,
  project: DemoProject,
  ticket: DemoTicket,
): void {
  const {
    day,
    subject,
    description,
    priority,
    assignee = 'sam',
    visit,
  } = ticket;
  const editor = timeline.editAs('sam', day, '08:40');
  const ticketId = editor.insertRow('tickets', {
    customer_id: project.customerId,
    project_id: project.id,
    assignee_id: timeline.users[assignee].id,
    subject,
    description,
    priority,
  });
  if (ticket.sceneName) {
    photos.addPhoto(
      editor,
      { owner_type: 'ticket', owner_id: ticketId },
      ticket.sceneName,
    );
  }
  const manager = timeline.editAs('priya', day, '09:30');
  if (ticket.comment) {
    manager.insertRow('ticket_comments', {
      ticket_id: ticketId,
      body: ticket.comment,
    });
  }
  if (visit) {
    manager.insertRow('tasks', {
      project_id: project.id,
      ticket_id: ticketId,
      stage: 'commissioning',
      title: subject,
      instructions: description,
      assignee_id: timeline.users[visit.technician].id,
      due_date: timeline.getDate(visit.day),
    });
  }
  STATUS_ORDER.slice(1, STATUS_ORDER.indexOf(ticket.status) + 1).forEach(
    (status, index) =>
      timeline
        .editAs(assignee, day + index, '13:00')
        .updateRow('tickets', ticketId, { status }),
  );
}

export async function seedTickets(
  timeline: Timeline,
  projects: DemoProject[],
): Promise<void> {
  const photos = new PhotoQueue(timeline);
  for (const ticket of TICKETS) {
    addTicket(
      timeline,
      photos,
      getProject(projects, ticket.projectName),
      ticket,
    );
  }
  await timeline.flush();
  await photos.uploadImages();
}
