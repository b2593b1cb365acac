import { useTranslation } from 'react-i18next';
import { sumStageCounts } from '../../../domain/progress';
import { isOpenProject } from '../../../domain/projects';
import { Button, Card, Icon, Notice } from '../../../shared/components';
import { usePermissions } from '../../../shared/hooks';
import type { Project } from '../../../types';
import { useProjectActions } from '../hooks/useProjectActions';

interface CompletionNoticeProps {
  project: Project;
}

/** Shows the reason of an override, or offers to complete a project whose tasks are all done. */
export function CompletionNotice({ project }: CompletionNoticeProps) {
  const { t } = useTranslation();
  const canManage = usePermissions().can('update', 'projects');
  const { completeProject } = useProjectActions(project);
  const { done, total } = sumStageCounts(project.stage_counts);
  if (project.override_reason) {
    return (
      <Notice
        message={t('projects.override.notice', {
          reason: project.override_reason,
        })}
      />
    );
  }
  if (!canManage || !isOpenProject(project) || total === 0 || done < total) {
    return null;
  }
  return (
    <Card
      title={t('projects.allTasksDone')}
      trailing={<Icon name="checkmark-circle" size={24} color="success" />}
    >
      <Button
        label={t('projects.actions.complete')}
        onPress={completeProject}
      />
    </Card>
  );
}
