import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  calculatePercent,
  getStageCount,
  STAGES,
} from '../../../domain/progress';
import { isOpenProject } from '../../../domain/projects';
import { AppText, Card, Icon, ProgressBar } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { spacing } from '../../../theme';
import type { Project, Stage } from '../../../types';

const LABEL_WIDTH = 130;
const PERCENT_WIDTH = 46;

const MARKERS = {
  finished: { name: 'checkmark-circle', color: 'success' },
  current: { name: 'radio-button-on', color: 'primary' },
  upcoming: { name: 'ellipse-outline', color: 'inputOutline' },
} as const;

function getStageState(project: Project, stage: Stage): keyof typeof MARKERS {
  const { done, total } = getStageCount(project.stage_counts, stage);
  if (total > 0 && done === total) {
    return 'finished';
  }
  return isOpenProject(project) && project.stage === stage
    ? 'current'
    : 'upcoming';
}

interface StagesCardProps {
  project: Project;
}

export function StagesCard({ project }: StagesCardProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { fontScale } = useWindowDimensions();
  return (
    <Card title={t('projects.stages')} style={styles.card}>
      {STAGES.map(stage => {
        const label = t(`enums.Stage.${stage}`);
        const state = getStageState(project, stage);
        const percent = calculatePercent(
          getStageCount(project.stage_counts, stage),
        );
        return (
          <View key={stage} style={styles.row}>
            <Icon {...MARKERS[state]} />
            <AppText
              variant={state === 'current' ? 'amount' : 'body'}
              maxFontSizeMultiplier={1.3}
              style={[styles.label, { width: LABEL_WIDTH * fontScale }]}
            >
              {label}
            </AppText>
            <View style={styles.bar}>
              <ProgressBar
                percent={percent}
                label={label}
                color={state === 'finished' ? 'success' : 'primary'}
              />
              <AppText
                variant="secondary"
                align="right"
                style={[styles.percent, { width: PERCENT_WIDTH * fontScale }]}
              >
                {formatPercent(percent)}
              </AppText>
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 9 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
  bar: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
  percent: { fontVariant: ['tabular-nums'] },
});
