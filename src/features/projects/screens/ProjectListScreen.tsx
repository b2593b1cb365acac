import { useTranslation } from 'react-i18next';
import {
  Fab,
  RecordList,
  Screen,
  type Action,
} from '../../../shared/components';
import { useAllowedRoutes, type ScreenProps } from '../../../shared/navigation';
import { SerialMatchesSection } from '../../commissioning';
import { ProjectCard } from '../components/ProjectCard';
import { ProjectFilterBar } from '../components/ProjectFilterBar';
import { ProjectListActions } from '../components/ProjectListActions';
import { useProjectList } from '../hooks/useProjectList';

export function ProjectListScreen({
  route,
  navigation,
}: ScreenProps<'Projects'>) {
  const { t } = useTranslation();
  const list = useProjectList(route.params);
  const projects = list.listProjects(list.stage);
  const canAdd = useAllowedRoutes().has('ProjectForm');
  const addAction: Action = {
    label: t('projects.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ProjectForm'),
  };
  return (
    <Screen
      title={t('common.tabs.projects')}
      actions={<ProjectListActions list={list} />}
      headerContent={list.hasProjects && <ProjectFilterBar list={list} />}
    >
      <RecordList
        layout="cards"
        items={projects}
        renderItem={project => <ProjectCard project={project} />}
        header={
          list.query !== '' &&
          projects.length > 0 && <SerialMatchesSection query={list.query} />
        }
        renderNoMatches={state => (
          <SerialMatchesSection query={list.query} fallback={state} />
        )}
        onClearFilters={list.hasProjects ? list.clearFilters : undefined}
        emptyState={{
          icon: 'sunny-outline',
          title: t(canAdd ? 'projects.empty.title' : 'projects.none.title'),
          message: t(
            canAdd ? 'projects.empty.message' : 'projects.none.message',
          ),
          action: canAdd ? addAction : undefined,
        }}
      />
      {canAdd && list.hasProjects && <Fab {...addAction} />}
    </Screen>
  );
}
