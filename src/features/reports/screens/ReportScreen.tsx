import { useTranslation } from 'react-i18next';
import {
  IconButton,
  Screen,
  UnavailableScreen,
} from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { RangeChips } from '../components/RangeChips';
import { ReportBody } from '../components/ReportBody';
import { useReportScreen } from '../hooks/useReportScreen';

const PRESETS = ['thisMonth', 'sixMonths', 'thisYear'] as const;

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const { title, selection, isAllowed, shareReport } =
    useReportScreen(reportId);
  if (!isAllowed) {
    return <UnavailableScreen title={title} reason="forbidden" />;
  }
  return (
    <Screen
      title={title}
      actions={
        <IconButton
          icon="share-outline"
          label={t('reports.shareCsv')}
          onPress={shareReport}
        />
      }
      headerContent={<RangeChips presets={PRESETS} selection={selection} />}
    >
      <ReportBody key={reportId} reportId={reportId} range={selection.range} />
    </Screen>
  );
}
