import { groupItems } from '../../../domain/collections';
import { addDays, getInstant } from '../../../domain/dates';
import { compareText } from '../../../domain/ordering';
import { isOpenTask, isOverdueTask } from '../../../domain/tasks';
import type { RowLookup } from '../../../shared/hooks';
import type { LocalDate, Project, Task } from '../../../types';

export const RECENT_DAY_COUNT = 7;

const SECTION_NAMES = [
  'overdue',
  'today',
  'upcoming',
  'undated',
  'onHold',
  'recentlyDone',
] as const;

type TaskSectionName = (typeof SECTION_NAMES)[number];

export interface SectionedTask {
  id: string;
  task: Task;
  section: TaskSectionName;
}

interface Calendar {
  today: LocalDate;
  timeZone: string;
}

function getOpenTaskSection(
  task: Task,
  project: Project,
  today: LocalDate,
): TaskSectionName | undefined {
  if (project.status === 'cancelled') {
    return undefined;
  }
  if (isOverdueTask(task, project, today)) {
    return 'overdue';
  }
  if (project.status === 'on_hold' && task.status !== 'in_progress') {
    return 'onHold';
  }
  if (task.due_date === today || task.status !== 'todo') {
    return 'today';
  }
  return task.due_date ? 'upcoming' : 'undated';
}

/** Returns the open and recently done ones of tasks, which are ordered by due date, section by section. */
export function sectionTasks(
  tasks: readonly Task[],
  getProject: RowLookup<'projects'>,
  { today, timeZone }: Calendar,
): SectionedTask[] {
  const recentStart = getInstant(
    addDays(today, -RECENT_DAY_COUNT),
    '00:00',
    timeZone,
  );
  const sections = groupItems(tasks, task => {
    const project = getProject(task.project_id);
    if (project && isOpenTask(task)) {
      return getOpenTaskSection(task, project, today);
    }
    return task.completed_at && task.completed_at >= recentStart
      ? 'recentlyDone'
      : undefined;
  });
  sections
    .get('recentlyDone')
    ?.sort((first, second) =>
      compareText(second.completed_at, first.completed_at),
    );
  return SECTION_NAMES.flatMap(section =>
    (sections.get(section) ?? []).map(task => ({ id: task.id, task, section })),
  );
}
