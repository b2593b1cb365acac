import { useTranslation } from 'react-i18next';
import { getOverallResult } from '../../../domain/stringTests';
import { ListRow } from '../../../shared/components';
import { usePartitionRows, usePermissions } from '../../../shared/hooks';
import { useAppNavigation } from '../../../shared/navigation';
import type { Project } from '../../../types';
import { useOwnProjectTasks } from '../hooks/useFieldAccess';
import { useProjectEquipment } from '../hooks/useProjectEquipment';
import { describeSerialCounts } from '../utils/descriptions';
import { ResultBadge } from './ResultBadge';

interface ProjectEquipmentRowsProps {
  project: Pick<Project, 'id'>;
}

/** The rows of a RowGroup that open project's equipment and string tests. A user who cannot read them gets none. */
export function ProjectEquipmentRows({
  project: { id: projectId },
}: ProjectEquipmentRowsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const permissions = usePermissions();
  const ownTasks = useOwnProjectTasks(projectId);
  const { serialCounts } = useProjectEquipment(projectId);
  const tests = usePartitionRows('string_tests', projectId);
  const hasTests = tests.length > 0;
  if (!permissions.canAll('read', 'equipment') && ownTasks.length === 0) {
    return null;
  }
  return (
    <>
      <ListRow
        icon="barcode-outline"
        tone="violet"
        title={t('commissioning.equipment.title')}
        subtitle={describeSerialCounts(serialCounts, t)}
        onPress={() => navigation.navigate('ProjectEquipment', { projectId })}
      />
      <ListRow
        icon="pulse-outline"
        tone="success"
        title={t('commissioning.tests.title')}
        subtitle={
          hasTests
            ? t('commissioning.tests.count', { count: tests.length })
            : t('commissioning.tests.none')
        }
        trailing={hasTests && <ResultBadge result={getOverallResult(tests)} />}
        onPress={() => navigation.navigate('StringTests', { projectId })}
      />
    </>
  );
}
