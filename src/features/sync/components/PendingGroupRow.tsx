import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PendingGroup } from '../../../services/store/queueSelectors';
import { AppText, ListRow } from '../../../shared/components';
import { useFormatter, useRecordDescription } from '../../../shared/hooks';
import { useChangedRow } from '../hooks/useChangedRow';
import { summarizeGroup } from '../utils/changeSummary';
import { TABLE_ICONS } from '../utils/tableIcons';

interface PendingGroupRowProps {
  group: PendingGroup;
}

export const PendingGroupRow = memo(({ group }: PendingGroupRowProps) =>
  group.changes.length > 0 ? (
    <PendingChangesRow group={group} />
  ) : (
    <PendingUploadsRow group={group} />
  ),
);

function PendingChangesRow({ group }: PendingGroupRowProps) {
  const { formatDateTime } = useFormatter();
  const { description } = useChangedRow(group.changes[0]);
  const { groupName, queued_at } = group.changes[group.changes.length - 1];
  return (
    <GroupRowLayout
      group={group}
      title={groupName ?? description}
      time={formatDateTime(queued_at)}
    />
  );
}

function PendingUploadsRow({ group }: PendingGroupRowProps) {
  const { t } = useTranslation();
  return (
    <GroupRowLayout
      group={group}
      title={useRecordDescription(group) ?? t('enums.TableName.photos')}
    />
  );
}

interface GroupRowLayoutProps extends PendingGroupRowProps {
  title: string;
  time?: string;
}

function GroupRowLayout({ group, title, time }: GroupRowLayoutProps) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={TABLE_ICONS[group.table]}
      title={title}
      subtitle={summarizeGroup(group, group.changes, group.uploads, t)}
      trailing={
        time && (
          <AppText variant="secondary" align="right">
            {time}
          </AppText>
        )
      }
    />
  );
}
