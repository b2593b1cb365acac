import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '../../../shared/components';
import { usePartitionRows } from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { Stage, Task } from '../../../types';

const TESTED_STAGES: Stage[] = ['installation', 'inspection', 'commissioning'];

interface StringTestsCardProps {
  task: Task;
}

/** Opens the project's string tests from a task at which an array exists to be tested. */
export function StringTestsCard({ task }: StringTestsCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAllowed = useAllowedRoutes().has('StringTests');
  const count = usePartitionRows('string_tests', task.project_id).length;
  if (!isAllowed || !(task.ticket_id || TESTED_STAGES.includes(task.stage))) {
    return null;
  }
  return (
    <RowGroup>
      <ListRow
        icon="pulse-outline"
        tone="violet"
        title={t('tasks.stringTests.title')}
        subtitle={
          count > 0
            ? t('tasks.stringTests.recorded', { count })
            : t('tasks.stringTests.none')
        }
        onPress={() =>
          navigation.navigate('StringTests', {
            projectId: task.project_id,
            taskId: task.id,
          })
        }
      />
    </RowGroup>
  );
}
