import { buildProjectName } from '../../domain/projects';
import type { Project } from '../../types';

/** Joins the labels that are present into one line, such as a row's subtitle. */
export function joinLabels(
  ...labels: (string | null | undefined | false)[]
): string {
  return labels.filter(Boolean).join(' · ');
}

/** True if the name of project ends with its current size, as a default name does. */
export function hasSizeInName({ name, system_kwp }: Project): boolean {
  return name.endsWith(buildProjectName('', system_kwp));
}
