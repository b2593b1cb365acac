import type { TFunction } from 'i18next';
import type { Formatter } from '../../../shared/utils';
import { formatFigure } from './cellFormats';
import type { ChartData } from './reportView';

const TARGET_SECTION_COUNT = 4;
const STEP_MULTIPLIERS = [1, 2, 5, 10];
const MAX_BAR_WIDTH = 36;
/** The share of a point's slot that its bars and the gaps between them fill. */
const BAR_FILL_RATIO = 0.7;

const AXIS_UNITS = [
  { size: 1e9, key: 'billions' },
  { size: 1e6, key: 'millions' },
  { size: 1e3, key: 'thousands' },
] as const;

export interface AxisScale {
  stepValue: number;
  sectionCountAbove: number;
  sectionCountBelow: number;
}

/** Returns an axis that includes 0 and values, in whole steps of 1, 2 or 5 times a power of ten. */
export function calculateAxisScale(values: readonly number[]): AxisScale {
  const maxValue = Math.max(0, ...values);
  const minValue = Math.min(0, ...values);
  const minStep = Math.max(1, (maxValue - minValue) / TARGET_SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const [stepValue] = STEP_MULTIPLIERS.map(
    multiplier => multiplier * magnitude,
  ).filter(step => step >= minStep);
  return {
    stepValue,
    sectionCountAbove: Math.max(1, Math.ceil(maxValue / stepValue)),
    sectionCountBelow: Math.ceil(Math.abs(minValue) / stepValue),
  };
}

/** Divides plotWidth into one slot per point, with that point's bars in its middle. */
export function calculateBarLayout(
  plotWidth: number,
  pointCount: number,
  seriesCount: number,
) {
  const slotWidth = plotWidth / pointCount;
  const seriesGap = Math.min(2, slotWidth / 20);
  const gapTotal = seriesGap * (seriesCount - 1);
  const barWidth = Math.min(
    MAX_BAR_WIDTH,
    (slotWidth * BAR_FILL_RATIO - gapTotal) / seriesCount,
  );
  return {
    slotWidth,
    barWidth,
    seriesGap,
    pointGap: slotWidth - barWidth * seriesCount - gapTotal,
  };
}

/** Formats 150000 as 150k. Hermes lacks Intl's compact notation. */
export function formatAxisValue(
  value: number,
  { formatNumber }: Formatter,
  t: TFunction,
): string {
  const unit = AXIS_UNITS.find(({ size }) => Math.abs(value) >= size);
  return unit
    ? t(`reports.chart.${unit.key}`, { value: formatNumber(value / unit.size) })
    : formatNumber(value);
}

/** Returns every value of chart as text, for screen readers. */
export function describeChart(
  { kind, seriesLabels, points }: ChartData,
  formatter: Formatter,
  t: TFunction,
): string {
  const descriptions = points.map(point => {
    const values = point.values.map(
      (value, index) =>
        `${seriesLabels[index]} ${formatFigure({ kind, value }, formatter)}`,
    );
    return `${point.label}: ${values.join(', ')}`;
  });
  return t('reports.chart.summary', { values: descriptions.join('. ') });
}
