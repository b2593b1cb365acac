import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { countDaysLate, isActiveProject } from '../../../domain/projects';
import {
  AppText,
  Avatar,
  Card,
  Icon,
  PendingMark,
  ProgressBar,
  StatusBadge,
  type IconName,
} from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { spacing, type ColorName } from '../../../theme';
import type { Project } from '../../../types';
import { useSystemSummary } from '../hooks/useSystemSummary';

interface DateNote {
  text: string;
  icon: IconName;
  color?: ColorName;
}

function useDateNote(project: Project): DateNote {
  const { t } = useTranslation();
  const { formatDate, formatLocalDate, today, timeZone } = useFormatter();
  if (project.completed_at) {
    const date = formatLocalDate(project.completed_at);
    return {
      text: t('projects.completedOn', { date }),
      icon: 'checkmark-circle-outline',
    };
  }
  const lateDayCount = countDaysLate(project, today, timeZone);
  if (lateDayCount > 0) {
    return {
      text: t('projects.daysLate', { count: lateDayCount }),
      icon: 'alert-circle-outline',
      color: 'danger',
    };
  }
  return {
    text: project.target_date
      ? t('projects.target', { date: formatDate(project.target_date) })
      : t('projects.noTarget'),
    icon: 'calendar-outline',
  };
}

interface ProjectCardProps {
  project: Project;
}

export const ProjectCard = memo(({ project }: ProjectCardProps) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatPercent } = useFormatter();
  const manager = useRow('users', project.manager_id);
  const systemSummary = useSystemSummary(project);
  const dateNote = useDateNote(project);
  return (
    <Card
      style={styles.card}
      onPress={() =>
        navigation.navigate('ProjectDetail', { projectId: project.id })
      }
    >
      <View style={styles.row}>
        <View style={styles.fill}>
          <View style={styles.row}>
            <AppText variant="strong" numberOfLines={2} style={styles.name}>
              {project.name}
            </AppText>
            <PendingMark recordId={project.id} />
          </View>
          {systemSummary !== '' && (
            <AppText variant="secondary">{systemSummary}</AppText>
          )}
        </View>
        {isActiveProject(project) ? (
          <StatusBadge enumName="Stage" value={project.stage} tone="primary" />
        ) : (
          <StatusBadge enumName="ProjectStatus" value={project.status} />
        )}
      </View>
      <View style={styles.row}>
        <ProgressBar
          percent={project.progress_pct}
          label={t('projects.progress')}
          color={project.status === 'completed' ? 'success' : 'primary'}
        />
        <AppText variant="amount" align="right" style={styles.percent}>
          {formatPercent(project.progress_pct)}
        </AppText>
      </View>
      <View style={styles.row}>
        <Icon name={dateNote.icon} size={16} color={dateNote.color} />
        <AppText variant="secondary" color={dateNote.color} style={styles.fill}>
          {dateNote.text}
        </AppText>
        {manager && <Avatar name={manager.name} size={28} tone="neutral" />}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  fill: { flex: 1 },
  name: { flexShrink: 1 },
  percent: { minWidth: 32, fontSize: 13 },
});
