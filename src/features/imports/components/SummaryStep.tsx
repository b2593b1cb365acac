import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  selectPendingGroups,
  selectSyncErrors,
} from '../../../services/store/queueSelectors';
import {
  Button,
  DetailRow,
  Notice,
  RecordList,
  RowGroup,
  Screen,
  StepHeading,
} from '../../../shared/components';
import { useAppSelector, useFormatter } from '../../../shared/hooks';
import type { ImportRun } from '../hooks/useImportRun';
import type { ImportTable } from '../utils/importTables';
import { IssueRow } from './IssueRow';

interface SummaryHeaderProps {
  table: ImportTable;
  run: ImportRun;
}

interface SummaryStepProps extends SummaryHeaderProps {
  onClose(): void;
}

export function SummaryStep({ table, run, onClose }: SummaryStepProps) {
  const { t } = useTranslation();
  const { invalid, duplicates } = run.entries;
  const omittedEntries = useMemo(
    () => invalid.concat(duplicates),
    [invalid, duplicates],
  );
  return (
    <Screen
      title={t(`imports.${table}.title`)}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <RecordList
        items={omittedEntries}
        renderItem={entry => <IssueRow entry={entry} />}
        getSectionTitle={() => t('imports.summary.leftOut')}
        header={<SummaryHeader table={table} run={run} />}
      />
    </Screen>
  );
}

function SummaryHeader({
  table,
  run: { status, savedCount, entries },
}: SummaryHeaderProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const pendingCount = useAppSelector(
    state => selectPendingGroups(state).length,
  );
  const hasSyncErrors = useAppSelector(
    state => selectSyncErrors(state).length > 0,
  );
  const isCompleted = status === 'completed';
  const formatCount = (count: number) =>
    count > 0 ? formatNumber(count) : null;
  return (
    <>
      <StepHeading
        icon={isCompleted ? 'checkmark' : 'pause'}
        tone={isCompleted ? 'success' : 'warning'}
        title={t(`imports.${table}.imported`, {
          count: savedCount,
          amount: formatNumber(savedCount),
        })}
        message={
          pendingCount > 0
            ? t('imports.summary.syncing', {
                amount: formatNumber(pendingCount),
              })
            : t(
                hasSyncErrors
                  ? 'imports.summary.rejected'
                  : 'imports.summary.synced',
              )
        }
      />
      {status === 'failed' && (
        <Notice tone="danger" message={t('common.saveFailed')} />
      )}
      {!isCompleted && <Notice message={t('imports.summary.stopped')} />}
      <RowGroup>
        <DetailRow
          label={t('imports.summary.added')}
          value={formatNumber(savedCount)}
        />
        <DetailRow
          label={t('imports.summary.remaining')}
          value={formatCount(entries.ready.length - savedCount)}
        />
        <DetailRow
          label={t('imports.groups.invalid')}
          value={formatCount(entries.invalid.length)}
        />
        <DetailRow
          label={t('imports.groups.duplicates')}
          value={formatCount(entries.duplicates.length)}
        />
      </RowGroup>
    </>
  );
}
