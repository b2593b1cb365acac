import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useFormatter,
  usePermissions,
  useRows,
  useSyncClient,
} from '../../../shared/hooks';
import type { ExportTable } from '../../../shared/navigation/params/reports';
import type { ExportContext } from '../utils/exportColumns';
import { EXPORT_DEFINITIONS } from '../utils/exportDefinitions';
import { buildExportFile, filterExportRows } from '../utils/exportFiles';
import { canReadWholeTable } from '../utils/tableRows';
import { useRangeSelection } from './useRangeSelection';
import { useShareCsv } from './useShareCsv';

export function useExportScreen(table: ExportTable) {
  const { t } = useTranslation();
  const { timeZone } = useFormatter();
  const { reader } = useSyncClient();
  const selection = useRangeSelection('allTime');
  const { range } = selection;
  const shareCsv = useShareCsv();
  const allRows = useRows(table);
  const rows = useMemo(
    () => filterExportRows(table, allRows, range, timeZone),
    [allRows, range, table, timeZone],
  );
  const { encodeRows, joinedTables } = EXPORT_DEFINITIONS[table];
  const context: ExportContext = {
    t,
    timeZone,
    getRow: (joinedTable, id) => reader.getRow(joinedTable, id),
  };
  const [columnLabels] = encodeRows([], context);
  const title = t(`reports.tables.${table}`);
  return {
    title,
    selection,
    columnLabels,
    rowCount: rows.length,
    isAllowed: canReadWholeTable(usePermissions(), table),
    shareExport: () =>
      shareCsv({
        title,
        range,
        parts: joinedTables.map(joinedTable => ({ table: joinedTable })),
        buildFile: () => buildExportFile(table, rows, context),
      }),
  };
}
