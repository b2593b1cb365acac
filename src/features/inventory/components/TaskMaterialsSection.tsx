import { useTranslation } from 'react-i18next';
import { RowGroup, Section } from '../../../shared/components';
import { usePartitionRows } from '../../../shared/hooks';
import type { Task } from '../../../types';
import { UsageRow } from './UsageRow';

interface TaskMaterialsSectionProps {
  task: Task;
}

/** The materials used on task, or nothing if there are none. The route MaterialUsageForm adds them. */
export function TaskMaterialsSection({ task }: TaskMaterialsSectionProps) {
  const { t } = useTranslation();
  const usages = usePartitionRows('material_usages', task.project_id).filter(
    usage => usage.task_id === task.id,
  );
  if (usages.length === 0) {
    return null;
  }
  return (
    <Section title={t('inventory.usage.title')}>
      <RowGroup>
        {usages.map(usage => (
          <UsageRow key={usage.id} usage={usage} />
        ))}
      </RowGroup>
    </Section>
  );
}
