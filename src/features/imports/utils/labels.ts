import type { TFunction } from 'i18next';
import { getFieldLabel, joinLabels } from '../../../shared/utils';
import { cleanCell } from './cells';
import type { ImportField } from './columns';
import type { ImportIssue } from './issues';
import type { Sheet } from './sheet';

const SAMPLED_RECORD_COUNT = 20;
const SAMPLE_COUNT = 2;
const MAX_SAMPLE_LENGTH = 100;

export function describeCause(
  { code, parameters }: ImportIssue,
  t: TFunction,
): string {
  return t(`imports.issues.${code}`, parameters);
}

export function describeImportIssue(issue: ImportIssue, t: TFunction): string {
  const { rowNumber } = issue;
  const cause = describeCause(issue, t);
  return rowNumber === null
    ? cause
    : t('imports.preview.rowIssue', { rowNumber, cause });
}

export function getImportFieldLabel(field: ImportField, t: TFunction): string {
  switch (field) {
    case 'first_name':
    case 'last_name':
    case 'company':
      return t(`imports.fields.${field}`);
    case 'opening_stock':
      return t('inventory.fields.openingStock');
    default:
      return getFieldLabel(field, t);
  }
}

export function getColumnLabel(
  sheet: Sheet,
  index: number,
  t: TFunction,
): string {
  return (
    sheet.headings[index] ||
    t('imports.columns.unnamed', { position: index + 1 })
  );
}

/** Returns the first values of the columns at indexes, as one line. */
export function describeSamples(
  sheet: Sheet,
  indexes: readonly number[],
  t: TFunction,
): string {
  const values = sheet.records.slice(0, SAMPLED_RECORD_COUNT).map(({ cells }) =>
    indexes
      .map(index => cleanCell((cells[index] ?? '').slice(0, MAX_SAMPLE_LENGTH)))
      .filter(Boolean)
      .join(', ')
      .replace(/\n/g, ', '),
  );
  const samples = [...new Set(values)].filter(Boolean).slice(0, SAMPLE_COUNT);
  return joinLabels(...samples) || t('imports.columns.noValues');
}
