import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { SyncError } from '../../../services/store/queueSelectors';
import {
  AppText,
  Button,
  Columns,
  type Action,
} from '../../../shared/components';
import { useFormatter, useRecordDescription } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { joinLabels } from '../../../shared/utils';
import { useChangedRow } from '../hooks/useChangedRow';
import { useQueueActions } from '../hooks/useQueueActions';
import { useStockMessage } from '../hooks/useStockMessage';
import {
  qualifyDescription,
  summarizeChange,
  summarizeGroup,
} from '../utils/changeSummary';
import { getErrorMessage } from '../utils/errorMessage';
import { IconCard } from './IconCard';
import { PendingPhotos } from './PendingPhotos';

interface SyncErrorCardProps {
  error: SyncError;
}

export const SyncErrorCard = memo(({ error }: SyncErrorCardProps) =>
  error.rejectedChanges.length > 0 ? (
    <RejectedChangesCard error={error} />
  ) : (
    <RefusedUploadsCard error={error} />
  ),
);

function RejectedChangesCard({ error }: SyncErrorCardProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useAppNavigation();
  const changes = error.rejectedChanges.map(({ change }) => change);
  const [firstChange] = changes;
  const { description } = useChangedRow(firstChange);
  const stockMessage = useStockMessage(error.rejectedChanges[0]);
  const name = firstChange.groupName ?? description;
  const isAboutOneRow = changes.length === 1 || stockMessage !== undefined;
  const subtitle = isAboutOneRow
    ? joinLabels(
        qualifyDescription(firstChange, description),
        !stockMessage && summarizeChange(firstChange, t),
      )
    : joinLabels(name, summarizeGroup(error.group, changes, [], t));
  const message = t('sync.error.notApplied', {
    time: formatDateTime(firstChange.queued_at),
  });
  return (
    <ErrorCardLayout
      error={error}
      name={name}
      subtitle={subtitle}
      message={stockMessage ? `${stockMessage} ${message}` : message}
      retryAction={{
        label: t('sync.error.editAndRetry'),
        onPress: () =>
          navigation.navigate('SyncRetry', { groupId: error.group.id }),
      }}
    />
  );
}

function RefusedUploadsCard({ error }: SyncErrorCardProps) {
  const { t } = useTranslation();
  const { retryErrors } = useQueueActions();
  const name =
    useRecordDescription(error.group) ??
    t(`enums.TableName.${error.group.table}`);
  return (
    <ErrorCardLayout
      error={error}
      name={name}
      subtitle={name}
      message={t('sync.error.photos', { count: error.refusedUploads.length })}
      retryAction={{
        label: t('common.retry'),
        onPress: () => retryErrors([error.group.id]),
      }}
    />
  );
}

interface ErrorCardLayoutProps extends SyncErrorCardProps {
  /** Names the record in the confirmation of Discard. */
  name: string;
  subtitle: string;
  message: string;
  retryAction: Action;
}

function ErrorCardLayout({
  error,
  name,
  subtitle,
  message,
  retryAction,
}: ErrorCardLayoutProps) {
  const { t } = useTranslation();
  const { discardErrors } = useQueueActions();
  return (
    <IconCard
      icon="alert-circle-outline"
      tone="danger"
      title={getErrorMessage(error.code, t)}
      subtitle={subtitle}
    >
      <AppText color="secondaryText">{message}</AppText>
      <PendingPhotos uploads={error.refusedUploads} />
      <Columns>
        <Button
          variant="secondary"
          label={t('common.discard')}
          onPress={() =>
            discardErrors([error.group.id], t('sync.discard.title', { name }))
          }
        />
        <Button {...retryAction} />
      </Columns>
    </IconCard>
  );
}
