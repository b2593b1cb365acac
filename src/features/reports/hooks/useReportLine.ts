import { useMemo } from 'react';
import { compareText } from '../../../domain/ordering';
import { useFormatter } from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import type { Formatter } from '../../../shared/utils';
import { formatCell } from '../utils/cellFormats';
import {
  SOURCE_TABLES,
  type Figure,
  type ReportView,
  type SourceRecord,
} from '../utils/reportView';
import { useReportView } from './useReportView';

interface LineDetails {
  title: string;
  figures: Figure[];
  /** Grouped by table, newest first. */
  sources: SourceRecord[];
}

function compareSources(first: SourceRecord, second: SourceRecord): number {
  return (
    SOURCE_TABLES.indexOf(first.table) - SOURCE_TABLES.indexOf(second.table) ||
    compareText(second.date ?? null, first.date ?? null)
  );
}

function findLineDetails(
  view: ReportView,
  lineId: string,
  formatter: Formatter,
): LineDetails | undefined {
  for (const { lines, labelColumn, columns, listSources } of view.tables) {
    const line = lines.find(({ id }) => id === lineId);
    if (line) {
      return {
        title: formatCell(
          labelColumn.kind,
          labelColumn.getValue(line),
          formatter,
        ),
        figures: columns.map(({ label, kind, getValue }) => ({
          label,
          kind,
          value: getValue(line),
        })),
        sources: listSources?.(line).sort(compareSources) ?? [],
      };
    }
  }
  return undefined;
}

/** details is undefined while isCalculating, and after a change has removed the line from the report. */
export function useReportLine({
  reportId,
  range,
  lineId,
}: StackParams['ReportLine']) {
  const formatter = useFormatter();
  const { view, loadedFraction } = useReportView(reportId, range);
  const details = useMemo(
    () => view && findLineDetails(view, lineId, formatter),
    [formatter, lineId, view],
  );
  return { isCalculating: view === undefined, loadedFraction, details };
}
