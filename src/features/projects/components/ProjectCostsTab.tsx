import { ScrollBody } from '../../../shared/components';
import { ProjectCostsSection } from '../../accounting';
import { ProjectMilestonesSection } from '../../quotes';
import type { ProjectTabProps } from '../utils/projectTabs';

export function ProjectCostsTab({ project }: ProjectTabProps) {
  return (
    <ScrollBody isRefreshable>
      <ProjectCostsSection project={project} />
      <ProjectMilestonesSection project={project} />
    </ScrollBody>
  );
}
