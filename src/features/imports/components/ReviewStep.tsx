import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  IconButton,
  Screen,
  TabStrip,
} from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import type { ImportFile } from '../hooks/useImportFile';
import {
  useImportPreview,
  type ImportPreview,
} from '../hooks/useImportPreview';
import { IMPORT_TABLES, type ImportTable } from '../utils/importTables';
import { findMappingError } from '../utils/parseSheet';
import type { PreviewEntries } from '../utils/previewEntries';
import { ColumnsTab } from './ColumnsTab';
import { PreviewTab } from './PreviewTab';

const TABS = ['columns', 'preview'] as const;

type ReviewTab = (typeof TABS)[number];

interface ReviewStepProps {
  table: ImportTable;
  file: ImportFile;
  onPickFile(): Promise<void>;
  onSubmit(entries: PreviewEntries): Promise<void>;
}

export function ReviewStep({
  table,
  file,
  onPickFile,
  onSubmit,
}: ReviewStepProps) {
  const { t } = useTranslation();
  const [tab, setTab] = useState<ReviewTab>('columns');
  const { choices, updateChoices, preview } = useImportPreview(
    table,
    file.sheet,
  );
  const mappingError = findMappingError(
    file.sheet,
    IMPORT_TABLES[table],
    choices.mapping,
  );
  return (
    <Screen
      title={t(`imports.${table}.title`)}
      actions={
        <IconButton
          icon="folder-open-outline"
          label={t('imports.pick.another')}
          onPress={onPickFile}
        />
      }
      headerContent={
        <TabStrip<ReviewTab>
          options={TABS.map(value => ({
            value,
            label: t(`imports.${value}.tab`),
          }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={
        tab === 'columns' ? (
          <Button
            label={t('imports.columns.next')}
            disabled={mappingError !== undefined}
            onPress={() => setTab('preview')}
          />
        ) : (
          !preview?.fileError && (
            <SubmitButton table={table} preview={preview} onSubmit={onSubmit} />
          )
        )
      }
    >
      {tab === 'columns' ? (
        <ColumnsTab
          table={table}
          file={file}
          choices={choices}
          error={mappingError ?? preview?.fileError}
          onChange={updateChoices}
        />
      ) : (
        <PreviewTab preview={preview} onChange={updateChoices} />
      )}
    </Screen>
  );
}

interface SubmitButtonProps extends Pick<
  ReviewStepProps,
  'table' | 'onSubmit'
> {
  preview?: ImportPreview;
}

function SubmitButton({ table, preview, onSubmit }: SubmitButtonProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const count = preview?.entries.ready.length ?? 0;
  const getBlockingLabel = () => {
    if (!preview) {
      return t('imports.preview.checking');
    }
    if (preview.ambiguousNumber && !preview.choices.decimalSeparator) {
      return t('imports.preview.separatorRequired');
    }
    return count === 0 ? t('imports.preview.nothingNew') : undefined;
  };
  const blockingLabel = getBlockingLabel();
  return (
    <Button
      label={
        blockingLabel ??
        t(`imports.${table}.submit`, { count, amount: formatNumber(count) })
      }
      disabled={blockingLabel !== undefined}
      onPress={() => preview && onSubmit(preview.entries)}
    />
  );
}
