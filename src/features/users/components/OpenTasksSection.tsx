import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, Section } from '../../../shared/components';
import type { Task } from '../../../types';
import { TaskRow } from '../../tasks';

const PAGE_SIZE = 10;

interface OpenTasksSectionProps {
  tasks: readonly Task[];
}

export function OpenTasksSection({ tasks }: OpenTasksSectionProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <Section title={`${t('users.openTasks')} · ${tasks.length}`}>
      <RowGroup>
        {tasks.slice(0, visibleCount).map(task => (
          <TaskRow key={task.id} task={task} subtitle="project" />
        ))}
      </RowGroup>
      {tasks.length > visibleCount && (
        <Button
          variant="text"
          label={t('users.moreTasks')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Section>
  );
}
