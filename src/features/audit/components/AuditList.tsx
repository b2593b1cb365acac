import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { getLocalDate } from '../../../domain/dates';
import {
  EmptyState,
  FailureState,
  Notice,
  RecordList,
  ScrollBody,
  Skeleton,
} from '../../../shared/components';
import { useBottomInset, useFormatter } from '../../../shared/hooks';
import { spacing, useColors } from '../../../theme';
import type { AuditLog, ErrorCode } from '../../../types';
import { useAuditEntries, type AuditFilter } from '../hooks/useAuditEntries';
import { AuditRow } from './AuditRow';

interface AuditListProps {
  filter: AuditFilter;
  onClearFilters?(): void;
}

export function AuditList({ filter, onClearFilters }: AuditListProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const { formatDate, timeZone, today } = useFormatter();
  const { entries, isLoading, errorCode, retryRequest, loadNextPage } =
    useAuditEntries(filter);
  const getDayTitle = (entry: AuditLog) => {
    const date = getLocalDate(entry.at, timeZone);
    return date === today ? t('common.today') : formatDate(date);
  };
  if (entries.length === 0 && isLoading) {
    return (
      <ScrollBody>
        <Skeleton />
      </ScrollBody>
    );
  }
  if (entries.length === 0 && errorCode) {
    return <FirstPageFailure errorCode={errorCode} onRetry={retryRequest} />;
  }
  return (
    <>
      <RecordList
        items={entries}
        renderItem={entry => <AuditRow entry={entry} />}
        getSectionTitle={getDayTitle}
        emptyState={{
          icon: 'shield-checkmark-outline',
          title: t('audit.empty.title'),
          message: t('audit.empty.message'),
        }}
        onClearFilters={onClearFilters}
        onEndReached={loadNextPage}
      />
      {(isLoading || errorCode) && (
        <View style={{ padding: spacing.lg, marginBottom: bottomInset }}>
          {isLoading ? (
            <ActivityIndicator
              accessible
              accessibilityLabel={t('common.loading')}
              color={colors.primary}
            />
          ) : (
            <Notice
              tone="danger"
              message={t('audit.pageFailed')}
              action={{ label: t('common.retry'), onPress: retryRequest }}
            />
          )}
        </View>
      )}
    </>
  );
}

interface FirstPageFailureProps {
  errorCode: ErrorCode;
  onRetry(): void;
}

function FirstPageFailure({ errorCode, onRetry }: FirstPageFailureProps) {
  const { t } = useTranslation();
  return errorCode === 'unavailable' ? (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title={t('audit.offline.title')}
      message={t('audit.offline.message')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  ) : (
    <FailureState
      message={
        errorCode === 'internal_error' ? undefined : t(`errors.${errorCode}`)
      }
      onRetry={onRetry}
    />
  );
}
