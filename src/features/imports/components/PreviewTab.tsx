import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  ChipBar,
  EmptyState,
  Notice,
  RecordList,
  ScrollBody,
  Skeleton,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { ImportChoices, ImportPreview } from '../hooks/useImportPreview';
import { describeImportIssue } from '../utils/labels';
import type {
  IssueEntry,
  PreviewEntries,
  RowEntry,
} from '../utils/previewEntries';
import { IssueRow } from './IssueRow';
import { PreviewRow } from './PreviewRow';
import { SeparatorCard } from './SeparatorCard';

type PreviewGroup = keyof PreviewEntries;

interface PreviewTabProps {
  preview?: ImportPreview;
  onChange(values: Partial<ImportChoices>): void;
}

function renderEntry(entry: RowEntry | IssueEntry) {
  return 'issue' in entry ? (
    <IssueRow entry={entry} />
  ) : (
    <PreviewRow entry={entry} />
  );
}

export function PreviewTab({ preview, onChange }: PreviewTabProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const [selectedGroup, setSelectedGroup] = useState<PreviewGroup>('ready');
  if (!preview) {
    return (
      <ScrollBody>
        <Skeleton />
      </ScrollBody>
    );
  }
  const { entries, fileError, ambiguousNumber, choices } = preview;
  if (fileError) {
    return (
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          tone="danger"
          title={t('imports.preview.refused')}
          message={describeImportIssue(fileError, t)}
        />
      </ScrollBody>
    );
  }
  const groups = (Object.keys(entries) as PreviewGroup[]).filter(
    name => entries[name].length > 0,
  );
  const group = groups.includes(selectedGroup) ? selectedGroup : groups[0];
  const invalidCount = entries.invalid.length;
  const header = (
    <>
      {ambiguousNumber !== undefined && (
        <SeparatorCard
          text={ambiguousNumber}
          value={choices.decimalSeparator ?? null}
          onChange={decimalSeparator => onChange({ decimalSeparator })}
        />
      )}
      <ChipBar<PreviewGroup>
        options={groups.map(value => ({
          value,
          label: `${t(`imports.groups.${value}`)} ${formatNumber(entries[value].length)}`,
        }))}
        value={group}
        onChange={setSelectedGroup}
      />
      {group !== 'ready' && (
        <AppText variant="secondary">
          {t(`imports.groupHints.${group}`)}
        </AppText>
      )}
      {group === 'ready' && invalidCount > 0 && (
        <Notice
          message={t('imports.preview.invalidNotice', {
            count: invalidCount,
            amount: formatNumber(invalidCount),
          })}
          action={{
            label: t('imports.preview.review'),
            onPress: () => setSelectedGroup('invalid'),
          }}
        />
      )}
    </>
  );
  return (
    <RecordList<RowEntry | IssueEntry>
      items={entries[group]}
      renderItem={renderEntry}
      header={header}
    />
  );
}
