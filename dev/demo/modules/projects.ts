import type {
  ProjectTemplate,
  Stage,
  TemplateChecklistItem,
  TemplateTask,
} from '../../../src/types';
import type { StaffKey } from '../staff';
import type { Timeline } from '../Timeline';
import { describeSystem } from './catalog';
import type { Deal } from './sales';

export interface DemoTask {
  id: string;
  title: string;
  stage: Stage;
  day: number;
  isDone: boolean;
  /** The assignee, then the crew. */
  members: StaffKey[];
  checklist: (TemplateChecklistItem & { id: string })[];
}

export interface DemoProject extends Deal {
  id: string;
  name: string;
  tasks: DemoTask[];
}

/** The start and end times of the template tasks that technicians do on site. */
export const SITE_HOURS: Partial<Record<string, [string, string]>> = {
  'Roof, shade and electrical survey': ['09:10', '11:05'],
  'Safety check': ['07:35', '08:00'],
  Mounting: ['08:05', '16:20'],
  'Panels and DC wiring': ['07:50', '12:40'],
  'Inverter and AC wiring': ['13:10', '16:00'],
  'Electrical tests': ['16:05', '17:10'],
  'Authority inspection': ['11:30', '12:45'],
  'Monitoring and handover': ['14:00', '15:30'],
};

const STORE_TASK_TITLES = ['Order shortages', 'Pick the job kit'];
const MAX_RESIDENTIAL_PANEL_COUNT = 68;
const WORKING_DAYS_PER_DAY = 5 / 7;

export function getProject(projects: DemoProject[], name: string): DemoProject {
  const project = projects.find(candidate => candidate.name === name);
  if (!project) {
    throw new Error(`No demo project has the name ${name}`);
  }
  return project;
}

export function getTask(project: DemoProject, title: string): DemoTask {
  const task = project.tasks.find(candidate => candidate.title === title);
  if (!task) {
    throw new Error(`No task of ${project.name} has the title ${title}`);
  }
  return task;
}

export function getLastDay(tasks: DemoTask[]): number {
  return Math.max(...tasks.map(task => task.day));
}

function listMembers(
  { title, stage }: TemplateTask,
  crew: StaffKey[],
): StaffKey[] {
  if (SITE_HOURS[title]) {
    return stage === 'installation' ? crew : crew.slice(0, 1);
  }
  return [STORE_TASK_TITLES.includes(title) ? 'omar' : 'priya'];
}

function planTasks(
  timeline: Timeline,
  deal: Deal,
  template: ProjectTemplate,
): DemoTask[] {
  // Lists break ties by ID, so ascending IDs keep the template's order.
  const taskIds = template.tasks.map(() => timeline.createId()).sort();
  return template.tasks.map((task, index) => {
    const day =
      deal.startDay + Math.round(task.due_offset_days * WORKING_DAYS_PER_DAY);
    return {
      id: taskIds[index],
      title: task.title,
      stage: task.stage,
      day,
      isDone: day < (deal.stalledSinceDay ?? 0),
      members: listMembers(task, deal.crew),
      checklist: task.checklist.map(item => ({
        ...item,
        id: timeline.createId(),
      })),
    };
  });
}

function addProject(
  timeline: Timeline,
  deal: Deal,
  template: ProjectTemplate,
): DemoProject {
  const editor = timeline.editAs('priya', deal.startDay);
  const name = deal.projectName ?? deal.customerName;
  const tasks = planTasks(timeline, deal, template);
  const id = editor.insertRow('projects', {
    ...describeSystem(deal),
    name,
    customer_id: deal.customerId,
    quote_id: deal.quoteId,
    manager_id: timeline.users.priya.id,
    budget: String(
      5000 + deal.panelCount * 250 + (deal.batteryCount ?? 0) * 4000,
    ),
    start_date: timeline.getDate(deal.startDay),
    target_date: timeline.getDate(deal.targetDay ?? getLastDay(tasks)),
  });
  for (const task of tasks) {
    const [assigneeId, ...crewIds] = task.members.map(
      key => timeline.users[key].id,
    );
    editor.insertRow('tasks', {
      id: task.id,
      project_id: id,
      title: task.title,
      stage: task.stage,
      due_date: timeline.getDate(task.day),
      assignee_id: assigneeId,
      crew_ids: crewIds,
    });
    task.checklist.forEach((item, index) =>
      editor.insertRow('checklist_items', {
        ...item,
        task_id: task.id,
        sort_index: index,
      }),
    );
  }
  return { ...deal, id, name, tasks };
}

export async function seedProjects(
  timeline: Timeline,
  deals: Deal[],
): Promise<DemoProject[]> {
  const templates = await timeline.users.priya.listRows('project_templates');
  const [residential, commercial] = templates.sort(
    (first, second) => first.tasks.length - second.tasks.length,
  );
  const projects = deals.map(deal =>
    addProject(
      timeline,
      deal,
      deal.panelCount > MAX_RESIDENTIAL_PANEL_COUNT ? commercial : residential,
    ),
  );
  await timeline.flush();
  return projects;
}

/** Completes the projects whose tasks are all done, and puts the held ones on hold. */
export async function updateProjectStatuses(
  timeline: Timeline,
  projects: DemoProject[],
): Promise<void> {
  for (const { id, tasks, isOnHold } of projects) {
    const doneTasks = tasks.filter(task => task.isDone);
    if (isOnHold || doneTasks.length === tasks.length) {
      timeline
        .editAs('priya', getLastDay(doneTasks), '17:30')
        .updateRow('projects', id, {
          status: isOnHold ? 'on_hold' : 'completed',
        });
    }
  }
  await timeline.flush();
}
