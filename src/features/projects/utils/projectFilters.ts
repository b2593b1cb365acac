import { compareNewestFirst, compareText } from '../../../domain/ordering';
import { isOpenProject } from '../../../domain/projects';
import type { Project, ProjectStatus, Stage } from '../../../types';

export type StatusFilter = ProjectStatus | 'all';
export type StageFilter = Stage | 'all';

/** Orders open projects by target date, before closed ones with the newest first. */
export function compareProjects(first: Project, second: Project): number {
  if (isOpenProject(first) !== isOpenProject(second)) {
    return isOpenProject(first) ? -1 : 1;
  }
  const targetOrder = isOpenProject(first)
    ? compareText(first.target_date, second.target_date)
    : 0;
  return targetOrder || compareNewestFirst(first, second);
}

/** Returns the stage chip that project counts toward. A closed project has none unless status asks for it. */
export function getFilterStage(
  project: Project,
  status: StatusFilter,
): Stage | null {
  return isOpenProject(project) || status !== 'all' ? project.stage : null;
}
