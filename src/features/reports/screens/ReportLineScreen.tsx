import { useTranslation } from 'react-i18next';
import {
  RecordList,
  Screen,
  Section,
  UnavailableScreen,
} from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation';
import { CalculationProgress } from '../components/CalculationProgress';
import { FigureCard } from '../components/FigureCard';
import { SourceRow } from '../components/SourceRow';
import { isReportAllowed } from '../definitions';
import { useReportLine } from '../hooks/useReportLine';

export function ReportLineScreen({ route }: ScreenProps<'ReportLine'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const permissions = usePermissions();
  const { isCalculating, loadedFraction, details } = useReportLine(
    route.params,
  );
  const reportTitle = t(`reports.${reportId}.title`);
  if (!isReportAllowed(permissions, reportId)) {
    return <UnavailableScreen title={reportTitle} reason="forbidden" />;
  }
  return (
    <Screen title={details?.title ?? reportTitle}>
      {isCalculating ? (
        <CalculationProgress loadedFraction={loadedFraction} />
      ) : (
        <RecordList
          items={details?.sources ?? []}
          header={
            details && (
              <Section title={reportTitle}>
                <FigureCard figures={details.figures} />
              </Section>
            )
          }
          getSectionTitle={source => t(`reports.tables.${source.table}`)}
          renderItem={source => <SourceRow source={source} />}
          emptyState={{
            icon: 'file-tray-outline',
            tone: 'neutral',
            title: t('reports.empty.title'),
            message: t('reports.noRecords'),
          }}
        />
      )}
    </Screen>
  );
}
