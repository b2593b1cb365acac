import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { groupItems } from '../../../domain/collections';
import {
  Button,
  Chip,
  ChipBar,
  Columns,
  RecordList,
  Screen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import type { Task } from '../../../types';
import { AssigneeSheet } from '../../tasks';
import { RescheduleSheet } from '../components/RescheduleSheet';
import { SelectableTaskRow } from '../components/SelectableTaskRow';
import { useTaskPlanning } from '../hooks/useTaskPlanning';
import { findEarliestDueDate } from '../utils/taskPlanning';

/** Assigns or reschedules several open tasks of a project at once. */
export function TaskPlanningScreen({ route }: ScreenProps<'TaskPlanning'>) {
  const { t } = useTranslation();
  const { tasks, selectedTasks, isSelected, toggleSelection, ...planning } =
    useTaskPlanning(route.params.projectId);
  const [sheet, setSheet] = useState<'assign' | 'reschedule' | null>(null);
  const closeSheet = () => setSheet(null);
  const count = selectedTasks.length;

  const getSectionTitle = (task: Task): string =>
    t(task.ticket_id ? 'projects.tasks.service' : `enums.Stage.${task.stage}`);
  const subsets = new Map([
    [t('common.all'), tasks],
    ...groupItems(tasks, getSectionTitle),
  ]);
  const subsetChips = (
    <ChipBar options={[]} value={null} onChange={() => undefined}>
      {[...subsets].map(([label, subset]) => (
        <Chip
          key={label}
          label={label}
          isSelected={isSelected(subset)}
          onPress={() => toggleSelection(subset)}
        />
      ))}
    </ChipBar>
  );
  const buttons = (
    <Columns>
      <Button
        variant="secondary"
        icon="calendar-outline"
        label={t('projects.planning.reschedule')}
        disabled={count === 0}
        onPress={() => setSheet('reschedule')}
      />
      <Button
        icon="person-add-outline"
        label={t('projects.planning.assign')}
        disabled={count === 0}
        onPress={() => setSheet('assign')}
      />
    </Columns>
  );
  return (
    <Screen
      title={
        count > 0
          ? t('projects.planning.selected', { count })
          : t('projects.planning.title')
      }
      headerContent={tasks.length > 0 && subsetChips}
      footer={tasks.length > 0 && buttons}
    >
      <RecordList
        items={tasks}
        getSectionTitle={getSectionTitle}
        renderItem={task => (
          <SelectableTaskRow
            task={task}
            isSelected={isSelected([task])}
            onPress={() => toggleSelection([task])}
          />
        )}
        emptyState={{
          icon: 'checkmark-done-outline',
          title: t('projects.planning.emptyTitle'),
          message: t('projects.planning.emptyMessage'),
        }}
      />
      {sheet === 'assign' && (
        <AssigneeSheet
          date={findEarliestDueDate(selectedTasks)}
          onSelect={userId => {
            closeSheet();
            planning.assignTasks(userId);
          }}
          onClose={closeSheet}
        />
      )}
      {sheet === 'reschedule' && (
        <RescheduleSheet
          tasks={selectedTasks}
          onReschedule={planning.rescheduleTasks}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
