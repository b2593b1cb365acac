import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText, Icon } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import {
  createStyles,
  radius,
  spacing,
  useColors,
  type ColorName,
} from '../../../theme';
import { useCardMetrics } from '../hooks/useCardMetrics';
import {
  calculateAxisScale,
  calculateBarLayout,
  describeChart,
  formatAxisValue,
} from '../utils/chartLayout';
import type { ChartData } from '../utils/reportView';
import { estimateMaxWidth } from '../utils/textWidths';
import { AXIS_FONT_SIZE, ChartAxisLabels } from './ChartAxisLabels';

const PLOT_HEIGHT = 140;
const SERIES_COLORS: readonly ColorName[] = ['primary', 'accent'];

interface ReportChartProps {
  chart: ChartData;
}

export function ReportChart({ chart }: ReportChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  if (chart.points.every(point => point.values.every(value => value === 0))) {
    return (
      <View style={styles.emptyPlot}>
        <Icon name="bar-chart-outline" size={28} />
        <AppText variant="secondary">{t('reports.chart.empty')}</AppText>
      </View>
    );
  }
  return (
    <View accessible role="img" aria-label={describeChart(chart, formatter, t)}>
      <View aria-hidden>
        <ChartPlot chart={chart} />
        <View style={styles.legend}>
          {chart.seriesLabels.map((label, index) => (
            <View key={label} style={styles.legendEntry}>
              {chart.seriesLabels.length > 1 && (
                <View
                  style={[
                    styles.swatch,
                    { backgroundColor: colors[SERIES_COLORS[index]] },
                  ]}
                />
              )}
              <AppText variant="secondary">{label}</AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

function ChartPlot({ chart }: ReportChartProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { width, fontScale } = useCardMetrics();
  const { stepValue, sectionCountAbove, sectionCountBelow } =
    calculateAxisScale(chart.points.flatMap(point => point.values));
  const sectionCount = sectionCountAbove + sectionCountBelow;
  const stepHeight = PLOT_HEIGHT / sectionCount;
  const formatTick = (value: number | string) =>
    formatAxisValue(Number(value), formatter, t);
  const tickLabels = Array.from({ length: sectionCount + 1 }, (_, index) =>
    formatTick((index - sectionCountBelow) * stepValue),
  );
  const axisWidth =
    estimateMaxWidth(tickLabels, AXIS_FONT_SIZE * fontScale) + spacing.md;
  const plotWidth = width - axisWidth;
  const layout = calculateBarLayout(
    plotWidth,
    chart.points.length,
    chart.seriesLabels.length,
  );
  const bars = chart.points.flatMap(({ values, color }) =>
    values.map((value, index) => ({
      value,
      frontColor: colors[color ?? SERIES_COLORS[index]],
      spacing: index < values.length - 1 ? layout.seriesGap : layout.pointGap,
    })),
  );
  // An empty bar indents the first group. The library puts initialSpacing on two nested views, so its effect depends on the layout engine.
  const indent = {
    value: 0,
    barWidth: layout.pointGap / 4,
    spacing: layout.pointGap / 4,
  };
  return (
    <>
      <BarChart
        data={[indent, ...bars]}
        width={plotWidth}
        height={stepHeight * sectionCountAbove}
        barWidth={layout.barWidth}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        initialSpacing={0}
        endSpacing={0}
        maxValue={stepValue * sectionCountAbove}
        mostNegativeValue={-stepValue * sectionCountBelow}
        stepValue={stepValue}
        stepHeight={stepHeight}
        negativeStepValue={stepValue}
        negativeStepHeight={stepHeight}
        noOfSections={sectionCountAbove}
        noOfSectionsBelowXAxis={sectionCountBelow}
        formatYLabel={formatTick}
        yAxisLabelWidth={axisWidth}
        yAxisTextStyle={styles.tickLabel}
        yAxisThickness={0}
        yAxisExtraHeight={spacing.sm}
        xAxisColor={colors.inputOutline}
        xAxisLabelsHeight={0}
        rulesType="solid"
        rulesColor={colors.border}
        disablePress
        disableScroll
      />
      <View style={{ marginLeft: axisWidth }}>
        <ChartAxisLabels
          chart={chart}
          slotWidth={layout.slotWidth}
          fontScale={fontScale}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  emptyPlot: {
    minHeight: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  tickLabel: { fontSize: AXIS_FONT_SIZE, color: colors.secondaryText },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
    marginTop: spacing.sm,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 9, height: 9, borderRadius: 3 },
}));
