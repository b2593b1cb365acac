import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { splitIntoChunks } from '../../../domain/collections';
import { useSyncClient } from '../../../shared/hooks';
import { runInTimeSlices, yieldToEventLoop } from '../utils/chunkedTasks';
import { buildImportEdit, createRowIds } from '../utils/importTables';
import type { PreviewEntries } from '../utils/previewEntries';

const ROWS_PER_WRITE = 500;

export interface ImportRun {
  status: 'running' | 'completed' | 'stopped' | 'failed';
  entries: PreviewEntries;
  /** The rows that are queued on disk. */
  savedCount: number;
}

/** Queues rows a chunk at a time. Leaving the screen stops it after the current chunk. */
export function useImportRun() {
  const { t } = useTranslation();
  const client = useSyncClient();
  const [run, setRun] = useState<ImportRun>();
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  const startImport = async (entries: PreviewEntries) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const receiptNote = t('inventory.fields.openingStock');
    let savedCount = 0;
    const reportStatus = (status: ImportRun['status']) =>
      setRun({ status, entries, savedCount });
    reportStatus('running');
    const ids = await runInTimeSlices(createRowIds(entries.ready), signal);
    for (const chunk of splitIntoChunks(entries.ready, ROWS_PER_WRITE)) {
      await yieldToEventLoop();
      if (!ids || signal.aborted) {
        return reportStatus('stopped');
      }
      const chunkIds = ids.slice(savedCount, savedCount + chunk.length);
      try {
        await client.saveEdits(
          chunk.map(({ row }, index) =>
            buildImportEdit(row, chunkIds[index], receiptNote),
          ),
        );
      } catch {
        return reportStatus('failed');
      }
      savedCount += chunk.length;
      reportStatus('running');
    }
    return reportStatus('completed');
  };

  return { run, startImport, stopImport: () => controllerRef.current?.abort() };
}
