import { useTranslation } from 'react-i18next';
import {
  Button,
  IconTile,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  StepHeading,
} from '../../../shared/components';
import type { ImportTable } from '../utils/importTables';
import type { ImportIssue } from '../utils/issues';
import { describeImportIssue } from '../utils/labels';
import { NoteRow } from './NoteRow';

interface PickStepProps {
  table: ImportTable;
  /** Why the last picked file could not be read. */
  error?: ImportIssue;
  onPickFile(): Promise<void>;
}

export function PickStep({ table, error, onPickFile }: PickStepProps) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t(`imports.${table}.title`)}
      footer={
        <Button
          icon="folder-open-outline"
          label={t(error ? 'imports.pick.another' : 'imports.pick.action')}
          onPress={onPickFile}
        />
      }
    >
      <ScrollBody>
        {error && (
          <Notice tone="danger" message={describeImportIssue(error, t)} />
        )}
        <StepHeading
          icon={table === 'customers' ? 'people-outline' : 'cube-outline'}
          title={t(`imports.${table}.heading`)}
          message={t('imports.pick.message')}
        />
        <RowGroup>
          <NoteRow
            leading={<IconTile icon="swap-horizontal-outline" tone="violet" />}
            title={t('imports.pick.sourcesTitle')}
            message={t(`imports.${table}.sources`)}
          />
          <NoteRow
            leading={<IconTile icon="list-outline" tone="warning" />}
            title={t('imports.pick.columnsTitle')}
            message={t(`imports.${table}.columns`)}
          />
          <NoteRow
            leading={<IconTile icon="document-text-outline" tone="success" />}
            title={t('imports.pick.formatTitle')}
            message={t('imports.pick.format')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}
