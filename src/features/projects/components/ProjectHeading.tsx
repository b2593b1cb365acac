import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysLate, isOpenProject } from '../../../domain/projects';
import { AppText, Badge, StatusBadge } from '../../../shared/components';
import { useFormatter } from '../../../shared/hooks';
import { joinLabels } from '../../../shared/utils';
import { spacing } from '../../../theme';
import type { Project } from '../../../types';
import { useSystemSummary } from '../hooks/useSystemSummary';
import { ProgressRing } from './ProgressRing';

interface ProjectHeadingProps {
  project: Project;
}

export function ProjectHeading({ project }: ProjectHeadingProps) {
  const { t } = useTranslation();
  const { formatDate, today, timeZone } = useFormatter();
  const systemSummary = useSystemSummary(project);
  const lateDayCount = countDaysLate(project, today, timeZone);
  const target =
    project.target_date &&
    t('projects.target', { date: formatDate(project.target_date) });
  const subtitle = joinLabels(systemSummary, target);
  return (
    <View style={styles.heading}>
      <View style={styles.text}>
        <AppText
          role="heading"
          variant="figure"
          color="onHeader"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
        >
          {project.name}
        </AppText>
        {subtitle !== '' && (
          <AppText variant="secondary" color="headerSecondaryText">
            {subtitle}
          </AppText>
        )}
        <View style={styles.badges}>
          <StatusBadge enumName="ProjectStatus" value={project.status} />
          {isOpenProject(project) && lateDayCount > 0 && (
            <Badge
              tone="danger"
              label={t('projects.daysLate', { count: lateDayCount })}
            />
          )}
        </View>
      </View>
      <ProgressRing percent={project.progress_pct} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 6 },
});
