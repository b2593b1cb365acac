import { useTranslation } from 'react-i18next';
import { usePermissions } from '../../../shared/hooks';
import type { ReportId } from '../../../shared/navigation/params/reports';
import { isReportAllowed, REPORT_DEFINITIONS } from '../definitions';
import { buildReportFile } from '../utils/reportFiles';
import { listInputParts, readReportRows } from '../utils/reportInputs';
import { useRangeSelection } from './useRangeSelection';
import { useReportContext } from './useReportView';
import { useShareCsv } from './useShareCsv';

/** Loads no input table, so that the screen's header is drawn at once. */
export function useReportScreen(reportId: ReportId) {
  const { t } = useTranslation();
  const definition = REPORT_DEFINITIONS[reportId];
  const { defaultPreset, inputTables, buildView } = definition;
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
        parts: listInputParts(definition, selection.range),
        buildFile: reader =>
          buildReportFile(
            buildView(readReportRows(reader, inputTables), context),
          ),
      }),
  };
}
