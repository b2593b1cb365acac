import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isOpenTask } from '../../../domain/tasks';
import {
  ActionMenu,
  AppText,
  Card,
  RecordGate,
  Screen,
  ScrollBody,
  Section,
  StatusBadge,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import type { Task } from '../../../types';
import { TaskMaterialsSection } from '../../inventory';
import { getTaskPhotoOwner, PhotoSection } from '../../photos';
import { CaptureTiles } from '../components/CaptureTiles';
import { CheckInsSection } from '../components/CheckInsSection';
import { ChecklistSection } from '../components/ChecklistSection';
import { NotesSection } from '../components/NotesSection';
import { SiteCard } from '../components/SiteCard';
import { StringTestsCard } from '../components/StringTestsCard';
import { TaskFactsSection } from '../components/TaskFactsSection';
import { TaskNotices } from '../components/TaskNotices';
import { TimeSection } from '../components/TimeSection';
import { WorkButtons } from '../components/WorkButtons';
import { useTaskAccess } from '../hooks/useTaskAccess';
import { useTaskMenu } from '../hooks/useTaskMenu';

export function TaskDetailScreen({ route }: ScreenProps<'TaskDetail'>) {
  return (
    <RecordGate table="tasks" id={route.params.taskId}>
      {task => <TaskDetail task={task} />}
    </RecordGate>
  );
}

interface TaskDetailProps {
  task: Task;
}

function TaskDetail({ task }: TaskDetailProps) {
  const { t } = useTranslation();
  const { canManage, canWork } = useTaskAccess(task);
  const menuActions = useTaskMenu(task);
  const isOpen = isOpenTask(task);
  return (
    <Screen
      title={task.title}
      actions={
        <>
          <View style={!canManage && styles.lastAction}>
            <StatusBadge enumName="TaskStatus" value={task.status} />
          </View>
          {canManage && <ActionMenu title={task.title} actions={menuActions} />}
        </>
      }
      footer={canWork && isOpen && <WorkButtons task={task} />}
    >
      <ScrollBody isRefreshable>
        {isOpen && <TaskNotices task={task} />}
        <SiteCard task={task} />
        {canWork && <CaptureTiles task={task} />}
        {task.instructions ? (
          <Section title={t('fields.instructions')}>
            <Card>
              <AppText selectable>{task.instructions}</AppText>
            </Card>
          </Section>
        ) : null}
        <ChecklistSection task={task} />
        <TaskMaterialsSection task={task} />
        {canWork && isOpen && <StringTestsCard task={task} />}
        <PhotoSection owner={getTaskPhotoOwner(task)} canAdd={false} />
        <NotesSection task={task} />
        <TimeSection task={task} />
        <CheckInsSection task={task} />
        <TaskFactsSection task={task} />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ lastAction: { marginRight: spacing.md } });
