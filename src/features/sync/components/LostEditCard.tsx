import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { LostEdit } from '../../../services/store/queueSlice';
import { buildUpdate } from '../../../services/sync';
import { isEmptyUpdate } from '../../../services/sync/changeBuilders';
import { Button, Columns, DetailRow } from '../../../shared/components';
import { useRecordDescriber, useSaveChanges } from '../../../shared/hooks';
import { getFieldLabel, joinLabels } from '../../../shared/utils';
import { getTableFields, type Row } from '../../../types';
import { useChangedRow } from '../hooks/useChangedRow';
import { useQueueActions } from '../hooks/useQueueActions';
import { qualifyDescription } from '../utils/changeSummary';
import { IconCard } from './IconCard';

interface LostEditCardProps {
  edit: LostEdit;
}

export const LostEditCard = memo(
  ({ edit: { id, change, field } }: LostEditCardProps) => {
    const { t } = useTranslation();
    const saveChanges = useSaveChanges();
    const { dismissLostEdit } = useQueueActions();
    const { formatValue } = useRecordDescriber(change.table, [field]);
    const { currentRow, description } = useChangedRow(change);
    const describeValue = (value: unknown) =>
      formatValue(getTableFields(change.table)[field], value) ??
      t(
        value === null || Array.isArray(value)
          ? 'sync.lost.blank'
          : 'sync.retry.missingRecord',
      );

    // Queueing a value for the field also removes its lost edit, in the same write.
    const restoreValue = () => {
      const update = buildUpdate(change.table, currentRow as Row, {
        [field]: change.row[field],
      });
      return isEmptyUpdate(update)
        ? dismissLostEdit(id)
        : saveChanges([update], {
            group: change.group,
            successMessage: t('common.saved'),
          });
    };

    return (
      <IconCard
        icon="git-compare-outline"
        tone="warning"
        title={t('sync.lost.title')}
        subtitle={joinLabels(
          qualifyDescription(change, description),
          getFieldLabel(field, t),
        )}
      >
        <DetailRow
          variant="plain"
          label={t('sync.lost.yours')}
          value={describeValue(change.row[field])}
        />
        <DetailRow
          variant="emphasized"
          label={t('sync.lost.kept')}
          value={describeValue(currentRow?.[field])}
        />
        <Columns>
          {currentRow && (
            <Button
              variant="secondary"
              label={t('sync.lost.useMine')}
              onPress={restoreValue}
            />
          )}
          <Button
            variant="secondary"
            label={t('common.ok')}
            onPress={() => dismissLostEdit(id)}
          />
        </Columns>
      </IconCard>
    );
  },
);
