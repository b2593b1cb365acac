import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../../domain/periods';
import {
  AppText,
  EmptyState,
  SyncRefreshControl,
} from '../../../shared/components';
import {
  useBottomInset,
  useFormatter,
  useOpenRecord,
} from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { ReportId } from '../../../shared/navigation/params/reports';
import { spacing, typography } from '../../../theme';
import { useCardMetrics } from '../hooks/useCardMetrics';
import { useReportView } from '../hooks/useReportView';
import type { ReportLine, ReportTable } from '../utils/reportView';
import { listTableItems } from '../utils/tableLayout';
import { CalculationProgress } from './CalculationProgress';
import { FigureCard } from './FigureCard';
import { HeadlineCard } from './HeadlineCard';
import { TableRow } from './TableRow';

/** The figures follow tables of up to this many rows, and precede longer ones, where they would be out of reach. */
const MAX_ROW_COUNT_ABOVE_FIGURES = 14;

interface ReportBodyProps {
  reportId: ReportId;
  range: DateRange;
}

export function ReportBody({ reportId, range }: ReportBodyProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openRecord = useOpenRecord();
  const formatter = useFormatter();
  const { width, fontScale } = useCardMetrics();
  const paddingBottom = useBottomInset() + spacing.xxl;
  const { view, loadedFraction } = useReportView(reportId, range);
  const fontSize = typography.label.fontSize * fontScale;
  const items = useMemo(
    () => listTableItems(view?.tables ?? [], { width, fontSize, formatter }),
    [fontSize, formatter, view, width],
  );
  const openLine = useCallback(
    ({ recordTable }: ReportTable, { id }: ReportLine) =>
      recordTable
        ? openRecord({ table: recordTable, id })
        : navigation.navigate('ReportLine', { reportId, range, lineId: id }),
    [navigation, openRecord, range, reportId],
  );
  if (!view) {
    return <CalculationProgress loadedFraction={loadedFraction} />;
  }

  const figureCard = items.length > 0 && <FigureCard figures={view.figures} />;
  const hasLongTables = items.length > MAX_ROW_COUNT_ABOVE_FIGURES;
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      getItemType={item => item.type}
      renderItem={({ item }) => <TableRow item={item} onOpenLine={openLine} />}
      ListHeaderComponent={
        <View style={styles.cards}>
          <HeadlineCard view={view} range={range} />
          {hasLongTables && figureCard}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="calendar-outline"
          tone="neutral"
          title={t('reports.empty.title')}
          message={t('reports.empty.message')}
        />
      }
      ListFooterComponent={
        <View style={styles.cards}>
          {!hasLongTables && figureCard}
          <AppText variant="secondary" style={styles.note}>
            {t(`reports.${reportId}.note`)}
          </AppText>
        </View>
      }
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={<SyncRefreshControl />}
    />
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, paddingBottom: spacing.md },
  note: { paddingHorizontal: spacing.xs },
});
