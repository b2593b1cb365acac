import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DetailRow,
  FieldError,
  IconButton,
} from '../../../shared/components';
import { useAppSelector, useRecordDescriber } from '../../../shared/hooks';
import { getFieldLabel } from '../../../shared/utils';
import { getTableFields } from '../../../types';
import { useChangedRow } from '../hooks/useChangedRow';
import { useStockMessage } from '../hooks/useStockMessage';
import { summarizeChange } from '../utils/changeSummary';
import { getErrorMessage } from '../utils/errorMessage';
import type { RetryEntry } from '../utils/retryPlan';
import { needsNewSignature } from '../utils/retrySchema';
import { TABLE_ICONS } from '../utils/tableIcons';
import { IconCard } from './IconCard';
import { PendingPhotos } from './PendingPhotos';
import { SchemaField } from './SchemaField';

interface EntryFieldsProps {
  control: Control;
  entry: RetryEntry;
  /** True if the entry was refused for another reason than the one at the top of the screen. */
  showsReason: boolean;
}

interface RetryEntryCardProps extends EntryFieldsProps {
  isOmitted: boolean;
  /** Leaves the change out of the retry, or puts it back. */
  onToggle?(): void;
}

/** One rejected change, with the values that the user gave it. */
export function RetryEntryCard({
  isOmitted,
  onToggle,
  ...fieldsProps
}: RetryEntryCardProps) {
  const { t } = useTranslation();
  const { change } = fieldsProps.entry;
  const { description } = useChangedRow(change);
  return (
    <IconCard
      icon={TABLE_ICONS[change.table]}
      tone={isOmitted ? 'neutral' : 'primary'}
      title={description}
      subtitle={
        isOmitted ? t('sync.retry.leftOut') : summarizeChange(change, t)
      }
      action={
        onToggle && (
          <IconButton
            icon={isOmitted ? 'arrow-undo-outline' : 'trash-outline'}
            size={20}
            color={isOmitted ? 'primary' : 'secondaryText'}
            label={t(isOmitted ? 'sync.retry.putBack' : 'sync.retry.leaveOut', {
              name: description,
            })}
            onPress={onToggle}
          />
        )
      }
    >
      {!isOmitted && <EntryFields {...fieldsProps} />}
    </IconCard>
  );
}

function EntryFields({ control, entry, showsReason }: EntryFieldsProps) {
  const { t } = useTranslation();
  const { change, code, fixedFields, editableFields } = entry;
  const { formatValue } = useRecordDescriber(change.table, fixedFields);
  const stockMessage = useStockMessage(entry);
  const uploads = useAppSelector(state => state.queue.uploads);
  const schemas = getTableFields(change.table);
  const advice = needsNewSignature(entry)
    ? t('sync.retry.signAgain')
    : stockMessage;
  return (
    <>
      {showsReason && <FieldError message={getErrorMessage(code, t)} />}
      {advice && (
        <AppText variant="strong" color="warning">
          {advice}
        </AppText>
      )}
      <PendingPhotos
        uploads={uploads.filter(({ photo }) => photo.id === change.row.id)}
      />
      {fixedFields.map(field => (
        <DetailRow
          key={field}
          variant="plain"
          label={getFieldLabel(field, t)}
          value={formatValue(schemas[field], change.row[field])}
        />
      ))}
      {editableFields.map(field => (
        <SchemaField
          key={field}
          control={control}
          name={`changes.${change.id}.${field}`}
          label={getFieldLabel(field, t)}
          schema={schemas[field]}
        />
      ))}
    </>
  );
}
