import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isPartitioned } from '../../../services/store/buckets';
import {
  AppText,
  IconTile,
  LoadingBoundary,
  Touchable,
  type IconName,
} from '../../../shared/components';
import {
  useFormatter,
  useOpenRecord,
  useRecordDescription,
  useRow,
} from '../../../shared/hooks';
import { getFieldLabel } from '../../../shared/utils';
import { createStyles, spacing, type Tone } from '../../../theme';
import type { AuditAction, AuditLog } from '../../../types';

const ACTION_TILES: Record<AuditAction, { icon: IconName; tone: Tone }> = {
  insert: { icon: 'add', tone: 'success' },
  update: { icon: 'create-outline', tone: 'primary' },
  delete: { icon: 'trash-outline', tone: 'danger' },
  override: { icon: 'warning-outline', tone: 'warning' },
  lock_books: { icon: 'lock-closed-outline', tone: 'violet' },
};

interface EntryProps {
  entry: AuditLog;
}

/** One entry as a sentence. Unlike a ListRow, it never truncates its text. */
export const AuditRow = memo(({ entry }: EntryProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const openRecord = useOpenRecord();
  const user = useRow('users', entry.user_id);
  const { action, entity } = entry;
  const content = (
    <>
      <IconTile {...ACTION_TILES[action]} />
      <View style={styles.text}>
        <AppText variant="strong">
          {t(`audit.actions.${action}`, {
            user: user?.name ?? t('audit.unknownUser'),
            record: t(`audit.records.${entity}`),
          })}
        </AppText>
        <LoadingBoundary fallback={false}>
          {action !== 'delete' && <RecordDescription entry={entry} />}
          {action === 'override' && <OverrideReason entry={entry} />}
        </LoadingBoundary>
        <AppText variant="secondary">
          {formatTime(entry.at)}
          {action === 'update' &&
            ` · ${entry.fields.map(field => getFieldLabel(field, t)).join(', ')}`}
        </AppText>
      </View>
    </>
  );
  // An ID alone does not locate a row of a partitioned table.
  return action === 'delete' || isPartitioned(entity) ? (
    <View style={styles.row}>{content}</View>
  ) : (
    <Touchable
      style={styles.row}
      onPress={() => openRecord({ table: entity, id: entry.entity_id })}
    >
      {content}
    </Touchable>
  );
});

function RecordDescription({ entry }: EntryProps) {
  const description = useRecordDescription({
    table: entry.entity,
    id: entry.entity_id,
  });
  return description ? (
    <AppText variant="secondary" color="text">
      {description}
    </AppText>
  ) : null;
}

/** Audit rows hold no values, so the reason is the one that the project holds now. */
function OverrideReason({ entry }: EntryProps) {
  const { t } = useTranslation();
  const reason = useRow('projects', entry.entity_id)?.override_reason;
  return reason ? (
    <AppText variant="secondary" color="warning">
      {t('audit.reason', { reason })}
    </AppText>
  ) : null;
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
