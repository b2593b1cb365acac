import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../shared/components';
import type { ChartData } from '../utils/reportView';
import { estimateMaxWidth } from '../utils/textWidths';

export const AXIS_FONT_SIZE = 11;

const LINE_HEIGHT = 16;
const TIME_LABEL_GAP = 8;
const MAX_STAGGERED_LINE_COUNT = 3;

interface ChartAxisLabelsProps {
  chart: ChartData;
  slotWidth: number;
  fontScale: number;
}

/** Centres a label below each group of bars. The chart library labels single bars, and truncates to their width. */
export function ChartAxisLabels({
  chart: { points, isTimeSeries },
  slotWidth,
  fontScale,
}: ChartAxisLabelsProps) {
  const labels = points.map(point => point.axisLabel);
  const labelWidth = estimateMaxWidth(labels, AXIS_FONT_SIZE * fontScale);
  const stride = isTimeSeries
    ? Math.ceil((labelWidth + TIME_LABEL_GAP) / slotWidth)
    : Math.min(Math.ceil(labelWidth / slotWidth), MAX_STAGGERED_LINE_COUNT);
  const lineCount = isTimeSeries ? 1 : stride;
  const lineHeight = LINE_HEIGHT * fontScale;
  const width = stride * slotWidth;
  return (
    <View style={{ height: lineCount * lineHeight }}>
      {labels.map((label, index) => {
        const lineIndex = index % stride;
        const frame = {
          width,
          left: (index + 0.5) * slotWidth - width / 2,
          top: lineIndex * lineHeight,
        };
        return (
          lineIndex < lineCount && (
            <AppText
              key={index}
              variant="secondary"
              align="center"
              numberOfLines={1}
              style={[styles.label, frame]}
            >
              {label}
            </AppText>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    fontSize: AXIS_FONT_SIZE,
    lineHeight: LINE_HEIGHT,
  },
});
