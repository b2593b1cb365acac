import { useTranslation } from 'react-i18next';
import {
  Button,
  FormScreen,
  UnavailableScreen,
} from '../../../shared/components';
import { useRowSnapshot } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import type { Task } from '../../../types';
import { QuantityLinesCard } from '../components/QuantityLinesCard';
import { useMaterialUsageForm } from '../hooks/useMaterialUsageForm';

export function MaterialUsageFormScreen({
  route,
}: ScreenProps<'MaterialUsageForm'>) {
  const { t } = useTranslation();
  // A snapshot keeps the form open for a technician who is taken off the task meanwhile.
  const task = useRowSnapshot('tasks', route.params.taskId);
  return task ? (
    <MaterialUsageForm task={task} />
  ) : (
    <UnavailableScreen title={t('inventory.usage.title')} />
  );
}

interface MaterialUsageFormProps {
  task: Task;
}

function MaterialUsageForm({ task }: MaterialUsageFormProps) {
  const { t } = useTranslation();
  const { form, getHint, hasUnusedIssues, fillIssuedQuantities, saveUsages } =
    useMaterialUsageForm(task);
  return (
    <FormScreen
      title={t('inventory.usage.title')}
      form={form}
      onSubmit={saveUsages}
    >
      {hasUnusedIssues && (
        <Button
          variant="secondary"
          icon="checkmark-done-outline"
          label={t('inventory.usage.fillIssued')}
          onPress={fillIssuedQuantities}
        />
      )}
      <QuantityLinesCard
        canAddItems
        form={form}
        description={t('inventory.usage.description', { task: task.title })}
        getHint={getHint}
      />
    </FormScreen>
  );
}
