import { useTranslation } from 'react-i18next';
import { isOpenProject } from '../../../domain/projects';
import { isOpenTask } from '../../../domain/tasks';
import { buildDelete, buildUpdate } from '../../../services/sync';
import {
  useConfirm,
  useDeleteAndClose,
  useSaveChanges,
  useSyncClient,
} from '../../../shared/hooks';
import { useAllowedRoutes, useAppNavigation } from '../../../shared/navigation';
import type { Project, ProjectStatus } from '../../../types';
import { isProjectInUse } from '../utils/projectUsage';
import { useProjectTasks } from './useProjectTasks';

export function useProjectActions(project: Project) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const client = useSyncClient();
  const saveChanges = useSaveChanges();
  const confirm = useConfirm();
  const deleteAndClose = useDeleteAndClose();
  const canOverride = useAllowedRoutes().has('ProjectOverride');
  const openTaskCount = useProjectTasks(project.id).filter(isOpenTask).length;

  const setStatus = (status: Exclude<ProjectStatus, 'planned'>) =>
    saveChanges([buildUpdate('projects', project, { status })], {
      successMessage: t(`projects.statusChanged.${status}`),
    });

  const completeProject = async () => {
    if (openTaskCount === 0) {
      await setStatus('completed');
      return;
    }
    const requestsOverride = await confirm({
      title: t('projects.openTasks.title', { count: openTaskCount }),
      message: t(
        canOverride
          ? 'projects.openTasks.adminMessage'
          : 'projects.openTasks.message',
      ),
      icon: 'alert-circle-outline',
      tone: 'warning',
      confirmLabel: canOverride ? t('projects.override.action') : undefined,
    });
    if (requestsOverride) {
      navigation.navigate('ProjectOverride', { projectId: project.id });
    }
  };

  const cancelProject = async () => {
    const isConfirmed = await confirm({
      title: t('projects.cancel.title', { name: project.name }),
      message:
        openTaskCount > 0
          ? t('projects.cancel.withTasks', { count: openTaskCount })
          : t('projects.cancel.message'),
      icon: 'close-circle-outline',
      tone: 'danger',
      confirmLabel: t('projects.actions.cancel'),
      cancelLabel: t('projects.cancel.keep'),
    });
    if (isConfirmed) {
      await setStatus('cancelled');
    }
  };

  const refuseDelete = async () => {
    const requestsCancel = await confirm({
      title: t('projects.delete.refusedTitle', { name: project.name }),
      message: t('projects.delete.refusedMessage'),
      icon: 'lock-closed-outline',
      tone: 'warning',
      ...(isOpenProject(project) && {
        confirmLabel: t('projects.actions.cancel'),
        cancelLabel: t('projects.cancel.keep'),
      }),
    });
    if (requestsCancel) {
      await cancelProject();
    }
  };

  const deleteProject = async () => {
    if (await isProjectInUse(client, project.id)) {
      await refuseDelete();
      return;
    }
    await deleteAndClose(
      buildDelete('projects', project),
      project.name,
      t('projects.delete.message'),
    );
  };

  return { setStatus, completeProject, cancelProject, deleteProject };
}
