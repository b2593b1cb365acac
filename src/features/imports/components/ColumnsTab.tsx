import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Badge,
  ListRow,
  Notice,
  RowGroup,
  ScrollBody,
  Section,
  Segments,
} from '../../../shared/components';
import { useEnumOptions, useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import type { ImportFile } from '../hooks/useImportFile';
import type { ImportChoices } from '../hooks/useImportPreview';
import { listMappedIndexes, type FieldDefinition } from '../utils/columns';
import { IMPORT_TABLES, type ImportTable } from '../utils/importTables';
import type { ImportIssue } from '../utils/issues';
import {
  describeImportIssue,
  describeSamples,
  getColumnLabel,
  getImportFieldLabel,
} from '../utils/labels';
import { ColumnSheet } from './ColumnSheet';

interface ColumnsTabProps {
  table: ImportTable;
  file: ImportFile;
  choices: ImportChoices;
  error?: ImportIssue;
  onChange(values: Partial<ImportChoices>): void;
}

export function ColumnsTab({
  table,
  file: { name, sheet },
  choices: { mapping, customerType },
  error,
  onChange,
}: ColumnsTabProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const typeOptions = useEnumOptions('CustomerType');
  const [editedField, setEditedField] = useState<FieldDefinition>();
  const { fields } = IMPORT_TABLES[table];
  const count = sheet.records.length;
  const mappedIndexes = listMappedIndexes(mapping, fields);
  const unusedHeadings = sheet.headings.filter(
    (heading, index) => heading !== '' && !mappedIndexes.includes(index),
  );

  const renderField = (definition: FieldDefinition) => {
    const indexes = mapping[definition.field] ?? [];
    const suffix = indexes.length > 1 ? ` +${indexes.length - 1}` : '';
    return (
      <ListRow
        key={definition.field}
        title={getImportFieldLabel(definition.field, t)}
        subtitle={
          indexes.length > 0 ? describeSamples(sheet, indexes, t) : null
        }
        trailing={
          indexes.length > 0 && (
            <Badge
              tone="primary"
              label={getColumnLabel(sheet, indexes[0], t) + suffix}
            />
          )
        }
        onPress={() => setEditedField(definition)}
      />
    );
  };
  const renderSection = (title: string, definitions: FieldDefinition[]) =>
    definitions.length > 0 && (
      <Section title={title}>
        <RowGroup>{definitions.map(renderField)}</RowGroup>
      </Section>
    );

  return (
    <ScrollBody>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          tone="success"
          title={name}
          subtitle={joinLabels(
            t('imports.columns.rowCount', {
              count,
              amount: formatNumber(count),
            }),
            t('imports.columns.headerRow', {
              rowNumber: sheet.headerRowNumber,
            }),
          )}
        />
      </RowGroup>
      {error && (
        <Notice tone="danger" message={describeImportIssue(error, t)} />
      )}
      {renderSection(
        t('imports.columns.matched'),
        fields.filter(({ field }) => mapping[field]?.length),
      )}
      {table === 'customers' && (
        <Section title={t('imports.columns.defaultType')}>
          <Segments
            label={t('imports.columns.defaultType')}
            options={typeOptions}
            value={customerType}
            onChange={value => onChange({ customerType: value })}
          />
        </Section>
      )}
      {renderSection(
        t('imports.columns.unmatched'),
        fields.filter(({ field }) => !mapping[field]?.length),
      )}
      {unusedHeadings.length > 0 && (
        <AppText variant="secondary">
          {t('imports.columns.unused', { columns: unusedHeadings.join(', ') })}
        </AppText>
      )}
      {editedField && (
        <ColumnSheet
          sheet={sheet}
          definition={editedField}
          mapping={mapping}
          onChange={value => onChange({ mapping: value })}
          onClose={() => setEditedField(undefined)}
        />
      )}
    </ScrollBody>
  );
}
