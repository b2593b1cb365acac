import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Screen,
  TabStrip,
  UnavailableScreen,
} from '../../../shared/components';
import {
  useCurrentUser,
  useParamState,
  usePermissions,
  useRow,
} from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { ProjectCostsTab } from '../components/ProjectCostsTab';
import { ProjectHeading } from '../components/ProjectHeading';
import { ProjectMaterialsTab } from '../components/ProjectMaterialsTab';
import { ProjectMenu } from '../components/ProjectMenu';
import { ProjectOverviewTab } from '../components/ProjectOverviewTab';
import { ProjectPhotosTab } from '../components/ProjectPhotosTab';
import { ProjectTasksTab } from '../components/ProjectTasksTab';
import { useHasOwnTask } from '../hooks/useProjectTasks';
import {
  listProjectTabs,
  type ProjectTab,
  type ProjectTabProps,
} from '../utils/projectTabs';

const TAB_COMPONENTS: Record<ProjectTab, ComponentType<ProjectTabProps>> = {
  overview: ProjectOverviewTab,
  tasks: ProjectTasksTab,
  materials: ProjectMaterialsTab,
  costs: ProjectCostsTab,
  photos: ProjectPhotosTab,
};

export function ProjectDetailScreen({
  route: { params },
}: ScreenProps<'ProjectDetail'>) {
  const { t } = useTranslation();
  const project = useRow('projects', params.projectId);
  const tabs = listProjectTabs(
    usePermissions(),
    useHasOwnTask(params.projectId),
  );
  const defaultTab =
    useCurrentUser().role === 'store' ? 'materials' : 'overview';
  const [chosenTab, setTab] = useParamState(params, params.tab ?? defaultTab);
  if (!project) {
    return <UnavailableScreen title={t('enums.TableName.projects')} />;
  }
  const tab = tabs.includes(chosenTab) ? chosenTab : 'overview';
  const TabComponent = TAB_COMPONENTS[tab];
  return (
    <Screen
      actions={<ProjectMenu project={project} />}
      brandContent={<ProjectHeading project={project} />}
      headerContent={
        <TabStrip
          options={tabs.map(value => ({
            value,
            label: t(`projects.tabs.${value}`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
    >
      <TabComponent project={project} />
    </Screen>
  );
}
