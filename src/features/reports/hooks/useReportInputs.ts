import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { shallowEqual } from 'react-redux';
import type { DateRange } from '../../../domain/periods';
import { useAppSelector, useSyncClient } from '../../../shared/hooks';
import {
  listInputParts,
  readReportRows,
  type ReportRows,
} from '../utils/reportInputs';
import type { ReportDefinition } from '../utils/reportView';

interface ReportInputs {
  /** Undefined until every input is in memory. */
  rows?: ReportRows;
  /** From 0 to 1. */
  loadedFraction: number;
}

/** Loads the rows that definition needs for range, and then follows their changes. */
export function useReportInputs(
  definition: ReportDefinition,
  range: DateRange,
): ReportInputs {
  const { replica, reader } = useSyncClient();
  const { showBoundary } = useErrorBoundary();
  const [loadedFraction, setLoadedFraction] = useState(0);
  const parts = useMemo(
    () => listInputParts(definition, range),
    [definition, range],
  );
  const rows = useAppSelector(
    () =>
      parts.every(({ table, scope }) => replica.isAvailable(table, scope))
        ? readReportRows(reader, definition.inputTables)
        : undefined,
    shallowEqual,
  );
  const isLoaded = rows !== undefined;

  useEffect(() => {
    if (isLoaded) {
      return;
    }
    const missingParts = parts.filter(
      ({ table, scope }) => !replica.isAvailable(table, scope),
    );
    setLoadedFraction(0);
    missingParts.forEach(({ table, scope }, index) => {
      const reportProgress = (fraction: number) =>
        setLoadedFraction((index + fraction) / missingParts.length);
      replica
        .load(table, scope, reportProgress)
        .then(() => reportProgress(1), showBoundary);
    });
  }, [isLoaded, parts, replica, showBoundary]);

  return { rows, loadedFraction: isLoaded ? 1 : loadedFraction };
}
