import { StyleSheet, View } from 'react-native';
import type { DateRange } from '../../../domain/periods';
import { AppText, Badge, Card } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import { spacing } from '../../../theme';
import {
  formatFigure,
  formatRange,
  isNegativeAmount,
} from '../utils/cellFormats';
import type { ReportView } from '../utils/reportView';
import { ReportChart } from './ReportChart';

interface HeadlineCardProps {
  view: ReportView;
  range: DateRange;
}

export function HeadlineCard({
  view: { headline, chart },
  range,
}: HeadlineCardProps) {
  const formatter = useFormatter();
  const caption = joinLabels(
    headline.label,
    headline.date
      ? formatter.formatDate(headline.date)
      : formatRange(range, formatter),
  );
  return (
    <Card>
      <View>
        <AppText variant="secondary">{caption}</AppText>
        <View style={styles.figureLine}>
          <AppText
            role="heading"
            variant="tabTitle"
            color={isNegativeAmount(headline) ? 'danger' : 'text'}
          >
            {formatFigure(headline, formatter)}
          </AppText>
          {headline.badge && <Badge {...headline.badge} />}
        </View>
      </View>
      <ReportChart chart={chart} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figureLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 2,
  },
});
