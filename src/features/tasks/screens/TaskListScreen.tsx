import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { foldText, searchRows } from '../../../domain/search';
import { listMemberIds } from '../../../domain/tasks';
import { RecordList, Screen, SearchBar } from '../../../shared/components';
import { useRowLookup } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { TaskRow } from '../components/TaskRow';
import { useOverdueTasks } from '../hooks/useOverdueTasks';
import { MyTasksScreen } from './MyTasksScreen';

export function TaskListScreen({ route }: ScreenProps<'TaskList'>) {
  return route.params.filter === 'mine' ? (
    <MyTasksScreen />
  ) : (
    <OverdueTasksScreen />
  );
}

function OverdueTasksScreen() {
  const { t } = useTranslation();
  const overdueTasks = useOverdueTasks();
  const getProject = useRowLookup('projects');
  const getUser = useRowLookup('users');
  const [query, setQuery] = useState('');
  const tasks = searchRows(overdueTasks, query, task =>
    foldText(
      joinLabels(
        task.title,
        getProject(task.project_id)?.name,
        ...listMemberIds(task).map(id => getUser(id)?.name),
      ),
    ),
  );
  const hasTasks = overdueTasks.length > 0;
  return (
    <Screen
      title={t('tasks.overdue.title')}
      headerContent={
        hasTasks && (
          <SearchBar
            isStandalone
            placeholder={t('tasks.overdue.search')}
            value={query}
            onChange={setQuery}
          />
        )
      }
    >
      <RecordList
        items={tasks}
        getSectionTitle={() =>
          t('tasks.overdue.count', { count: tasks.length })
        }
        renderItem={task => <TaskRow task={task} subtitle="both" />}
        onClearFilters={hasTasks ? () => setQuery('') : undefined}
        emptyState={{
          icon: 'checkmark-done-outline',
          tone: 'success',
          title: t('tasks.overdue.emptyTitle'),
          message: t('tasks.overdue.emptyMessage'),
        }}
      />
    </Screen>
  );
}
