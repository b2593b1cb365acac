import { buildNaturalId } from '../../../services/sync';
import { useRowLookup } from '../../../shared/hooks';
import type { ProjectMaterial } from '../../../types';

type MaterialLookup = (
  projectId: string | null | undefined,
  itemId: string | null | undefined,
) => ProjectMaterial | undefined;

export function useMaterialLookup(): MaterialLookup {
  const getRow = useRowLookup('project_materials');
  return (projectId, itemId) =>
    projectId && itemId ? getRow(buildNaturalId(projectId, itemId)) : undefined;
}
