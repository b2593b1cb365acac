import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { isPartitioned } from '../../../services/store/buckets';
import {
  selectSyncErrors,
  type SyncError,
} from '../../../services/store/queueSelectors';
import {
  AppText,
  FormScreen,
  Notice,
  UnavailableScreen,
} from '../../../shared/components';
import { useLoadedTables, useSyncClient } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { RetryEntryCard } from '../components/RetryEntryCard';
import { TaskMoveCard } from '../components/TaskMoveCard';
import { TotalReviewSection } from '../components/TotalReviewSection';
import { useRetryForm } from '../hooks/useRetryForm';
import { getErrorMessage } from '../utils/errorMessage';

export function RetryScreen({ route }: ScreenProps<'SyncRetry'>) {
  const { t } = useTranslation();
  const { store } = useSyncClient();
  // A snapshot keeps the form on screen while it slides away after its retry.
  const [error] = useState(() =>
    selectSyncErrors(store.getState()).find(
      ({ group }) => group.id === route.params.groupId,
    ),
  );
  const updates =
    error?.rejectedChanges.filter(({ change }) => change.op === 'update') ?? [];
  useLoadedTables(
    updates
      .map(({ change }) => change.table)
      .filter(table => !isPartitioned(table)),
  );
  const title = t('sync.error.editAndRetry');
  return error ? (
    <RetryForm title={title} error={error} />
  ) : (
    <UnavailableScreen title={title} />
  );
}

interface RetryFormProps {
  title: string;
  error: SyncError;
}

function RetryForm({ title, error }: RetryFormProps) {
  const { t } = useTranslation();
  const {
    form,
    entries,
    dependentCount,
    needsTask,
    totalReview,
    omittedIds,
    canOmit,
    toggleOmitted,
    submitRetry,
  } = useRetryForm(error);
  // The field names come from the OpenAPI schemas at run time.
  const control = form.control as unknown as Control;
  return (
    <FormScreen
      hidesSyncBanner
      title={title}
      form={form}
      submitLabel={t('common.retry')}
      onSubmit={submitRetry}
    >
      <Notice tone="danger" message={getErrorMessage(error.code, t)} />
      {totalReview && <TotalReviewSection review={totalReview} />}
      {needsTask && (
        <TaskMoveCard
          control={control}
          deletedTitle={entries[0].change.groupName}
        />
      )}
      {entries.map(entry => {
        const isOmitted = omittedIds.includes(entry.change.id);
        return (
          <RetryEntryCard
            key={entry.change.id}
            control={control}
            entry={entry}
            showsReason={entry.code !== error.code}
            isOmitted={isOmitted}
            onToggle={
              canOmit || isOmitted
                ? () => toggleOmitted(entry.change.id)
                : undefined
            }
          />
        );
      })}
      {dependentCount > 0 && (
        <AppText variant="secondary" align="center">
          {t('sync.retry.related', { count: dependentCount })}
        </AppText>
      )}
    </FormScreen>
  );
}
