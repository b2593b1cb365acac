import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Notice,
  Section,
  type Action,
} from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import type { Project } from '../../../types';
import { useProjectMaterials } from '../hooks/useProjectMaterials';
import { MaterialCard } from './MaterialCard';

interface ProjectMaterialsSectionProps {
  project: Project;
}

/** Cards for the column of a ScrollBody. */
export function ProjectMaterialsSection({
  project,
}: ProjectMaterialsSectionProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { entries, shortageCount, canAllocate, canIssueKit, issueKit } =
    useProjectMaterials(project);
  const allocateAction: Action | undefined = canAllocate
    ? {
        label: t('inventory.materials.allocate'),
        icon: 'add',
        onPress: () =>
          navigation.navigate('AllocationForm', { projectId: project.id }),
      }
    : undefined;
  if (entries.length === 0) {
    return (
      <EmptyState
        icon="cube-outline"
        title={t('inventory.materials.emptyTitle')}
        message={t('inventory.materials.emptyMessage')}
        action={allocateAction}
      />
    );
  }
  return (
    <>
      {shortageCount > 0 && (
        <Notice
          message={t('inventory.materials.shortageCount', {
            count: shortageCount,
          })}
        />
      )}
      {canIssueKit && (
        <Button
          icon="arrow-up-outline"
          label={t('inventory.materials.issueKit')}
          onPress={issueKit}
        />
      )}
      <Section
        title={t('inventory.orders.itemCount', { count: entries.length })}
        action={allocateAction}
      >
        {entries.map(entry => (
          <MaterialCard key={entry.material.id} entry={entry} />
        ))}
      </Section>
    </>
  );
}
