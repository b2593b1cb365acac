import { useMemo } from 'react';
import { listSerialCounts } from '../../../domain/equipment';
import {
  usePartitionRows,
  useRowLookup,
  useRowsBy,
} from '../../../shared/hooks';

/** Returns a project's units, its materials, and how many serial numbers each item has and expects. */
export function useProjectEquipment(projectId: string) {
  const units = usePartitionRows('equipment', projectId);
  const materials = useRowsBy('project_materials', 'project_id', projectId);
  const getItem = useRowLookup('items');
  const serialCounts = useMemo(
    () => listSerialCounts(units, materials, getItem),
    [units, materials, getItem],
  );
  return { units, materials, serialCounts, getItem };
}
