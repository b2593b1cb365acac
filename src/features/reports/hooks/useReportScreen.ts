import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../shared/hooks';
import type { ReportId } from '../../../shared/navigation/params/reports';
import { isReportAllowed, REPORT_DEFINITIONS } from '../definitions';
import { buildReportFile } from '../utils/reportFiles';
import { readTableRows } from '../utils/tableRows';
import { useRangeSelection } from './useRangeSelection';
import { useReportContext } from './useReportView';
import { useShareCsv } from './useShareCsv';

/** Loads no input table, so that the screen's header is drawn at once. */
export function useReportScreen(reportId: ReportId) {
  const { t } = useTranslation();
  const { defaultPreset, inputTables, buildView } =
    REPORT_DEFINITIONS[reportId];
  const selection = useRangeSelection(defaultPreset);
  const context = useReportContext(selection.range);
  const shareCsv = useShareCsv();
  const title = t(`reports.${reportId}.title`);
  return {
    title,
    selection,
    isAllowed: isReportAllowed(usePermissions(), reportId),
    shareReport: () =>
      shareCsv({
        title,
        range: selection.range,
        tables: inputTables,
        buildFile: reader =>
          buildReportFile(
            buildView(readTableRows(reader, inputTables), context),
          ),
      }),
  };
}
