import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { SyncError } from '../../../services/store/queueSelectors';
import type { QueuedChange } from '../../../services/store/queueSlice';
import {
  useAppForm,
  useCloseScreen,
  useAppSelector,
  useSyncClient,
} from '../../../shared/hooks';
import { getErrorMessage } from '../utils/errorMessage';
import {
  applyEditedValues,
  listRetryEntries,
  removeOmittedChanges,
  type RetryEntry,
  type Values,
} from '../utils/retryPlan';
import {
  buildRetrySchema,
  getTypedValues,
  needsNewSignature,
  type RetryValues,
} from '../utils/retrySchema';
import {
  buildTotalReview,
  hasTotalPrecondition,
  refreshTotalPrecondition,
} from '../utils/totalPrecondition';
import { useQueueActions } from './useQueueActions';
import { useTaskMove } from './useTaskMove';

function mapByChangeId(
  entries: RetryEntry[],
  getValues: (entry: RetryEntry) => Values,
): Record<string, Values> {
  return Object.fromEntries(
    entries.map(entry => [entry.change.id, getValues(entry)]),
  );
}

/** The rows of error's changes must be in memory. */
export function useRetryForm(error: SyncError) {
  const { t } = useTranslation();
  const { reader } = useSyncClient();
  const closeScreen = useCloseScreen();
  const { retryErrors } = useQueueActions();
  const { needsTask, loadTaskMove } = useTaskMove(error);
  const getCurrentRow = ({ table, row, bucketKey }: QueuedChange) =>
    reader.getRow(table, row.id, bucketKey);

  const [allEntries] = useState(() => listRetryEntries(error));
  const [entries] = useState(
    allEntries.filter(({ change }) => !needsTask || change.table !== 'tasks'),
  );
  const [typedValues] = useState(() =>
    mapByChangeId(entries, entry =>
      getTypedValues(entry, getCurrentRow(entry.change)),
    ),
  );
  const [omittedIds, setOmittedIds] = useState<string[]>([]);
  const includedEntries = entries.filter(
    ({ change }) => !omittedIds.includes(change.id),
  );
  const form = useAppForm(buildRetrySchema(includedEntries, needsTask), {
    taskId: null,
    changes: mapByChangeId(entries, entry => ({
      ...typedValues[entry.change.id],
      ...(needsNewSignature(entry) && { signature: null }),
    })),
  });

  const { setError } = form;
  useEffect(() => {
    for (const { change, code, field, editableFields } of entries) {
      if (field && editableFields.includes(field.split('.')[0])) {
        const message =
          code === 'validation_failed'
            ? t('validation.invalid')
            : getErrorMessage(code, t);
        setError(`changes.${change.id}.${field}`, { message });
      }
    }
  }, [entries, setError, t]);

  const editedValues = useWatch({ control: form.control, name: 'changes' });
  const applyForm = (changes: QueuedChange[]) =>
    removeOmittedChanges(changes, omittedIds).map(change =>
      applyEditedValues(
        change,
        typedValues[change.id],
        editedValues?.[change.id] ?? {},
      ),
    );
  const editedChanges = applyForm(
    error.rejectedChanges.map(({ change }) => change),
  );
  const reviewedChange = editedChanges.find(hasTotalPrecondition);
  const reviewedRow = useAppSelector(
    () => reviewedChange && getCurrentRow(reviewedChange),
  );
  const totalReview = buildTotalReview(editedChanges, reviewedRow);

  const submitRetry = async ({ taskId }: RetryValues) => {
    const moveChanges = await loadTaskMove(taskId);
    // The queue passes its current rejections, which include any that arrived while the form was open.
    const isStored = await retryErrors([error.group.id], rejectedChanges => {
      const changes = applyForm(rejectedChanges);
      return moveChanges(
        totalReview
          ? refreshTotalPrecondition(changes, totalReview.total)
          : changes,
      );
    });
    if (isStored) {
      closeScreen();
    }
  };

  return {
    form,
    entries,
    dependentCount: error.rejectedChanges.length - allEntries.length,
    needsTask,
    totalReview,
    omittedIds,
    canOmit: includedEntries.length > 1,
    toggleOmitted: (changeId: string) =>
      setOmittedIds(ids =>
        ids.includes(changeId)
          ? ids.filter(id => id !== changeId)
          : [...ids, changeId],
      ),
    submitRetry,
  };
}
