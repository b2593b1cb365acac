import type { ImportedRow } from './importTables';
import { isDuplicateIssue, type ImportIssue } from './issues';
import type { ParseResult } from './parseSheet';

export type IssueGroup = 'invalid' | 'duplicates' | 'warnings' | 'skipped';

export interface IssueEntry {
  id: string;
  group: IssueGroup;
  issue: ImportIssue;
}

export interface RowEntry {
  id: string;
  rowNumber: number;
  row: ImportedRow;
}

export type PreviewEntries = { ready: RowEntry[] } & Record<
  IssueGroup,
  IssueEntry[]
>;

function buildIssueEntries(
  group: IssueGroup,
  issues: ImportIssue[],
): IssueEntry[] {
  return issues.map((issue, index) => ({
    id: `${group}/${index}`,
    group,
    issue,
  }));
}

/** Returns the list entries of each filter of the preview, in the order of the filters. */
export function buildPreviewEntries({
  rows,
  rowNumbers,
  errors,
  warnings,
  skippedRows,
}: ParseResult<ImportedRow>): PreviewEntries {
  return {
    ready: rows.map((row, index) => ({
      id: `ready/${index}`,
      rowNumber: rowNumbers[index],
      row,
    })),
    invalid: buildIssueEntries(
      'invalid',
      errors.filter(error => !isDuplicateIssue(error)),
    ),
    duplicates: buildIssueEntries(
      'duplicates',
      errors.filter(isDuplicateIssue),
    ),
    warnings: buildIssueEntries('warnings', warnings),
    skipped: buildIssueEntries('skipped', skippedRows),
  };
}
