import type { Project } from '../../../types';
import { useFormatter } from '../../hooks';
import { useAppNavigation } from '../../navigation';
import { hasSizeInName, joinLabels } from '../../utils';
import { ListRow } from './ListRow';

interface ProjectLinkRowProps {
  project: Project;
}

/** Names project with its system, and opens it. */
export function ProjectLinkRow({ project }: ProjectLinkRowProps) {
  const navigation = useAppNavigation();
  const { formatKwp } = useFormatter();
  return (
    <ListRow
      icon="sunny-outline"
      tone="warning"
      title={project.name}
      subtitle={joinLabels(
        !hasSizeInName(project) && formatKwp(project.system_kwp),
        project.inverter_model,
      )}
      onPress={() =>
        navigation.navigate('ProjectDetail', { projectId: project.id })
      }
    />
  );
}
