import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, LoadingBoundary } from '../../../shared/components';
import {
  useFormatter,
  useOpenRecord,
  useRecordDescription,
  useRow,
} from '../../../shared/hooks';
import { TaskRow } from '../../tasks';
import type { SourceRecord } from '../utils/reportView';

interface SourceRowProps {
  source: SourceRecord;
}

/** A description can need a table that is not in memory. Its own boundary keeps the list in place meanwhile. */
export const SourceRow = memo(function SourceRowView({
  source,
}: SourceRowProps) {
  const { t } = useTranslation();
  return (
    <LoadingBoundary fallback={<ListRow title={t('common.loading')} />}>
      {source.table === 'tasks' ? (
        <TaskSourceRow source={source} />
      ) : (
        <DescribedRow source={source} />
      )}
    </LoadingBoundary>
  );
});

function TaskSourceRow({ source }: SourceRowProps) {
  const task = useRow('tasks', source.id);
  return task && <TaskRow task={task} subtitle="project" />;
}

function DescribedRow({ source }: SourceRowProps) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormatter();
  const openRecord = useOpenRecord();
  return (
    <ListRow
      title={
        useRecordDescription(source) ?? t(`enums.TableName.${source.table}`)
      }
      subtitle={source.date && formatDate(source.date)}
      value={
        source.amount === undefined ? undefined : formatMoney(source.amount)
      }
      recordId={source.id}
      onPress={() => openRecord(source)}
    />
  );
}
