import { ScrollBody } from '../../../shared/components';
import { ProjectMaterialsSection } from '../../inventory';
import type { ProjectTabProps } from '../utils/projectTabs';

export function ProjectMaterialsTab({ project }: ProjectTabProps) {
  return (
    <ScrollBody isRefreshable>
      <ProjectMaterialsSection project={project} />
    </ScrollBody>
  );
}
