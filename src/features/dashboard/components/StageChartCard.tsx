import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { groupItems } from '../../../domain/collections';
import { sumDecimals } from '../../../domain/decimals';
import { STAGES } from '../../../domain/progress';
import { AppText, Card, Touchable } from '../../../shared/components';
import { useFormatter, useRows } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing, useColors, type ColorName } from '../../../theme';
import type { Stage } from '../../../types';
import { useWidthClass } from '../hooks/useWidthClass';
import { OPEN_PROJECTS } from '../utils/queries';

const MIN_BAR_LENGTH = 4;
const MAX_BAR_LENGTH = 56;

/** Seven labels do not fit side by side in a narrow window, so there the bars are horizontal. */
export function StageChartCard() {
  const { t } = useTranslation();
  const { formatKwp } = useFormatter();
  const isHorizontal = useWidthClass() === 'narrow';
  const projects = useRows('projects', OPEN_PROJECTS);
  if (projects.length === 0) {
    return null;
  }
  const projectsByStage = groupItems(projects, project => project.stage);
  const counts = STAGES.map(stage => projectsByStage.get(stage)?.length ?? 0);
  const totalKwp = sumDecimals(projects, project => project.system_kwp);
  return (
    <Card
      title={t('dashboard.stages')}
      trailing={
        <AppText variant="secondary">{formatKwp(totalKwp.round(1))}</AppText>
      }
    >
      <View style={!isHorizontal && styles.columns}>
        {STAGES.map((stage, index) => (
          <StageBar
            key={stage}
            stage={stage}
            count={counts[index]}
            maxCount={Math.max(...counts)}
            isHorizontal={isHorizontal}
          />
        ))}
      </View>
    </Card>
  );
}

function getBarColor(count: number, maxCount: number): ColorName {
  if (count === 0) {
    return 'neutralTint';
  }
  return count === maxCount ? 'accent' : 'primary';
}

interface StageBarProps {
  stage: Stage;
  count: number;
  maxCount: number;
  isHorizontal: boolean;
}

const StageBar = memo(
  ({ stage, count, maxCount, isHorizontal }: StageBarProps) => {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const backgroundColor = useColors()[getBarColor(count, maxCount)];
    const length = Math.max(
      MIN_BAR_LENGTH,
      (MAX_BAR_LENGTH * count) / maxCount,
    );
    const stageLabel = t(`enums.Stage.${stage}`);
    return (
      <Touchable
        aria-label={t('dashboard.stageCount', { stage: stageLabel, count })}
        style={isHorizontal ? styles.row : styles.column}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Projects', params: { stage } })
        }
      >
        {isHorizontal ? (
          <>
            <AppText style={styles.rowLabel}>{stageLabel}</AppText>
            <AppText variant="amount">{count}</AppText>
            <View style={styles.rowTrack}>
              <View
                style={[
                  styles.rowBar,
                  {
                    backgroundColor,
                    width: `${(100 * length) / MAX_BAR_LENGTH}%`,
                  },
                ]}
              />
            </View>
          </>
        ) : (
          <>
            <AppText variant="amount" style={styles.columnCount}>
              {count}
            </AppText>
            <View
              style={[styles.columnBar, { backgroundColor, height: length }]}
            />
            <AppText
              variant="secondary"
              numberOfLines={1}
              style={styles.columnLabel}
            >
              {t(`reports.projectStatus.axis.${stage}`)}
            </AppText>
          </>
        )}
      </Touchable>
    );
  },
);

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  column: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 3,
  },
  columnCount: { fontSize: 13 },
  columnBar: { width: '64%', borderRadius: 5 },
  columnLabel: { fontSize: 11 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  rowLabel: { flex: 1 },
  rowTrack: { width: '36%' },
  rowBar: { height: 20, borderRadius: 5 },
});
