import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, type IconName } from '../../../shared/components';
import { joinLabels } from '../../../shared/utils';
import type { Tone } from '../../../theme';
import { describeCause } from '../utils/labels';
import type { IssueEntry, IssueGroup } from '../utils/previewEntries';
import { NoteRow } from './NoteRow';

const GROUP_STYLES: Record<IssueGroup, { icon: IconName; tone: Tone }> = {
  invalid: { icon: 'close-circle-outline', tone: 'danger' },
  duplicates: { icon: 'copy-outline', tone: 'violet' },
  warnings: { icon: 'information-circle-outline', tone: 'warning' },
  skipped: { icon: 'remove-circle-outline', tone: 'neutral' },
};

interface IssueRowProps {
  entry: IssueEntry;
}

export const IssueRow = memo(({ entry: { group, issue } }: IssueRowProps) => {
  const { t } = useTranslation();
  return (
    <NoteRow
      leading={<IconTile {...GROUP_STYLES[group]} />}
      title={joinLabels(
        t('imports.preview.row', { rowNumber: issue.rowNumber }),
        issue.recordName,
      )}
      message={describeCause(issue, t)}
    />
  );
});
