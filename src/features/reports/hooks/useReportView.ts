import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import type { DateRange } from '../../../domain/periods';
import { useFormatter } from '../../../shared/hooks';
import type { ReportId } from '../../../shared/navigation/params/reports';
import { REPORT_DEFINITIONS } from '../definitions';
import type { ReportContext, ReportView } from '../utils/reportView';
import { useReportInputs } from './useReportInputs';

/** After a calculation, changed rows wait this many times its duration, so that a busy company cannot block the JavaScript thread. */
const THROTTLE_RATIO = 4;

export function useReportContext(range: DateRange): ReportContext {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return useMemo(
    () => ({
      range,
      today: formatter.today,
      timeZone: formatter.timeZone,
      t,
      formatter,
    }),
    [formatter, range, t],
  );
}

/**
 * Returns the report over the current rows. It is calculated after the screen is drawn, and view is undefined
 * until the first result for range. A screen that is covered by another calculates when it is back in front.
 */
export function useReportView(
  reportId: ReportId,
  range: DateRange,
): { view?: ReportView; loadedFraction: number } {
  const definition = REPORT_DEFINITIONS[reportId];
  const context = useReportContext(range);
  const { rows, loadedFraction } = useReportInputs(definition, range);
  const isFocused = useIsFocused();
  const { showBoundary } = useErrorBoundary();
  const [result, setResult] = useState<{
    context: ReportContext;
    view: ReportView;
  }>();
  const lastRun = useRef<{
    context: ReportContext;
    rows: object;
    nextRunTime: number;
  }>(null);

  useEffect(() => {
    const previousRun =
      lastRun.current?.context === context ? lastRun.current : null;
    if (!rows || !isFocused || previousRun?.rows === rows) {
      return;
    }
    const calculateView = () => {
      const startTime = performance.now();
      try {
        setResult({ context, view: definition.buildView(rows, context) });
      } catch (error) {
        showBoundary(error);
      }
      const endTime = performance.now();
      lastRun.current = {
        context,
        rows,
        nextRunTime: endTime + (endTime - startTime) * THROTTLE_RATIO,
      };
    };
    const delay = previousRun ? previousRun.nextRunTime - performance.now() : 0;
    const timer = setTimeout(calculateView, Math.max(0, delay));
    return () => clearTimeout(timer);
  }, [context, definition, isFocused, rows, showBoundary]);

  return {
    view: result?.context === context ? result.view : undefined,
    loadedFraction,
  };
}
