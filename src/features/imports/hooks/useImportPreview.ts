import { useEffect, useState } from 'react';
import { useFormatter, useLoadedTables } from '../../../shared/hooks';
import { runInTimeSlices } from '../utils/chunkedTasks';
import { matchColumns } from '../utils/columns';
import { IMPORT_TABLES, type ImportTable } from '../utils/importTables';
import type { ImportIssue } from '../utils/issues';
import { parseSheet } from '../utils/parseSheet';
import {
  buildPreviewEntries,
  type PreviewEntries,
} from '../utils/previewEntries';
import type { ReadSettings } from '../utils/RecordReader';
import type { Sheet } from '../utils/sheet';

export type ImportChoices = Pick<
  ReadSettings,
  'mapping' | 'decimalSeparator' | 'customerType'
>;

export interface ImportPreview {
  choices: ImportChoices;
  entries: PreviewEntries;
  /** Why no row of the file can be read. */
  fileError?: ImportIssue;
  ambiguousNumber?: string;
}

/** Parses sheet with the user's choices. preview is undefined until the latest choices have been applied. */
export function useImportPreview(table: ImportTable, sheet: Sheet) {
  const reader = useLoadedTables([table]);
  const { currency, timeZone, today } = useFormatter();
  const [preview, setPreview] = useState<ImportPreview>();
  const [choices, setChoices] = useState<ImportChoices>(() => ({
    mapping: matchColumns(sheet.headings, IMPORT_TABLES[table].fields),
    customerType: 'customer',
  }));

  useEffect(() => {
    const controller = new AbortController();
    const task = parseSheet(sheet, IMPORT_TABLES[table], {
      ...choices,
      currency,
      timeZone,
      defaultArchiveDate: today,
      existingRows: reader.listRows(table),
    });
    runInTimeSlices(task, controller.signal).then(result => {
      if (result) {
        setPreview({
          choices,
          entries: buildPreviewEntries(result),
          fileError: result.isRefused ? result.errors[0] : undefined,
          ambiguousNumber: result.ambiguousNumber,
        });
      }
    });
    return () => controller.abort();
  }, [choices, currency, reader, sheet, table, timeZone, today]);

  return {
    choices,
    updateChoices: (values: Partial<ImportChoices>) =>
      setChoices({ ...choices, ...values }),
    preview: preview?.choices === choices ? preview : undefined,
  };
}
