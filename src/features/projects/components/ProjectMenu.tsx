import { useTranslation } from 'react-i18next';
import { isOpenProject } from '../../../domain/projects';
import { ActionMenu, type MenuAction } from '../../../shared/components';
import { usePermissions, useSharePdf } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import { showToast } from '../../../shared/utils';
import type { Project } from '../../../types';
import { useProjectActions } from '../hooks/useProjectActions';

interface ProjectMenuProps {
  project: Project;
}

export function ProjectMenu({ project }: ProjectMenuProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const permissions = usePermissions();
  const sharePdf = useSharePdf();
  const { setStatus, completeProject, cancelProject, deleteProject } =
    useProjectActions(project);
  const { id: projectId, customer_id: customerId, status } = project;
  const canManage = permissions.can('update', 'projects');
  const isOpen = isOpenProject(project);

  const shareHandoverPack = () => {
    showToast('info', t('projects.handover.preparing'));
    return sharePdf(
      `/projects/${projectId}/handover`,
      t('projects.handover.fileName', { name: project.name }),
    );
  };
  const recordActions: (MenuAction | false)[] = [
    canManage && {
      label: t('projects.actions.edit'),
      icon: 'create-outline',
      onPress: () => navigation.navigate('ProjectForm', { projectId }),
    },
    canManage && {
      label: t('projects.actions.handover'),
      icon: 'share-outline',
      onPress: shareHandoverPack,
    },
    permissions.can('insert', 'quotes') &&
      status !== 'cancelled' && {
        label: t('projects.actions.variation'),
        icon: 'document-text-outline',
        onPress: () =>
          navigation.navigate('QuoteForm', { projectId, customerId }),
      },
    permissions.can('insert', 'tickets') && {
      label: t('projects.actions.ticket'),
      icon: 'chatbubbles-outline',
      onPress: () =>
        navigation.navigate('TicketForm', { projectId, customerId }),
    },
  ];
  const statusActions: (MenuAction | false)[] = [
    status !== 'active' && {
      label: t(`projects.actions.activate.${status}`),
      icon: 'play-outline',
      onPress: () => setStatus('active'),
    },
    isOpen &&
      status !== 'on_hold' && {
        label: t('projects.actions.hold'),
        icon: 'pause-outline',
        onPress: () => setStatus('on_hold'),
      },
    isOpen && {
      label: t('projects.actions.complete'),
      icon: 'checkmark-circle-outline',
      onPress: completeProject,
    },
    isOpen && {
      label: t('projects.actions.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      onPress: cancelProject,
    },
    {
      label: t('projects.actions.delete'),
      icon: 'trash-outline',
      isDestructive: true,
      onPress: deleteProject,
    },
  ];
  return (
    <ActionMenu
      title={project.name}
      color="onHeader"
      actions={canManage ? [...recordActions, ...statusActions] : recordActions}
    />
  );
}
