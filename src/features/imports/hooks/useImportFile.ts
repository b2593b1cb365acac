import { useState } from 'react';
import type { DocumentService } from '../../../services/device';
import { createId } from '../../../services/sync';
import { useDeviceServices } from '../../../shared/hooks';
import { IMPORT_TABLES, type ImportTable } from '../utils/importTables';
import { createIssue, type ImportIssue } from '../utils/issues';
import { MAX_BYTE_COUNT, readSheet, type Sheet } from '../utils/sheet';

export interface ImportFile {
  /** Differs for each pick, also of the same file. */
  id: string;
  name: string;
  sheet: Sheet;
}

interface PickOutcome {
  file?: ImportFile;
  error?: ImportIssue;
}

/** Resolves to null if the user cancels. */
async function pickSheet(
  documents: DocumentService,
  table: ImportTable,
): Promise<PickOutcome | null> {
  const result = await documents
    .pickCsvFile(MAX_BYTE_COUNT)
    .catch(() => undefined);
  if (result?.status === 'cancelled') {
    return null;
  }
  if (result?.status !== 'success') {
    return {
      error: createIssue(result ? 'file_too_large' : 'unreadable_file'),
    };
  }
  const sheet = readSheet(result.bytes, IMPORT_TABLES[table].fields);
  return 'code' in sheet
    ? { error: sheet }
    : { file: { id: createId(), name: result.fileName, sheet } };
}

export function useImportFile(table: ImportTable) {
  const { documents } = useDeviceServices();
  const [outcome, setOutcome] = useState<PickOutcome>({});
  const pickFile = async () => {
    const nextOutcome = await pickSheet(documents, table);
    if (nextOutcome) {
      setOutcome(nextOutcome);
    }
  };
  return { ...outcome, pickFile };
}
