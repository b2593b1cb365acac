import { useMemo } from 'react';
import { isStoppedProject } from '../../../domain/projects';
import type { RowQuery } from '../../../services/sync';
import { useRows } from '../../../shared/hooks';

const STOPPED_PROJECTS: RowQuery<'projects'> = { filter: isStoppedProject };

/** Unlike a lookup of all projects, it does not change with the progress of a running one. */
export function useStoppedProjectIds(): ReadonlySet<string> {
  const projects = useRows('projects', STOPPED_PROJECTS);
  return useMemo(() => new Set(projects.map(({ id }) => id)), [projects]);
}
