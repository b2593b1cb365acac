import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import { isOpenProject } from '../../../domain/projects';
import { getUnissuedQuantity } from '../../../domain/stockLevels';
import { getReturnableQuantity } from '../../../domain/stockMovements';
import type { RowQuery } from '../../../services/sync';
import type { SheetOption } from '../../../shared/components';
import { useFormatter, useRows, useRowsBy } from '../../../shared/hooks';
import type { MovementType } from '../../../types';

const PROJECTS_BY_NAME: RowQuery<'projects'> = { compare: compareByName };

/**
 * Returns the projects for an issue of an item, those that still need it first. For a return,
 * it returns the projects that hold some unused, cancelled ones included.
 */
export function useProjectOptions(
  itemId: string | undefined,
  type: MovementType,
): SheetOption[] {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const projects = useRows('projects', PROJECTS_BY_NAME);
  const materials = useRowsBy('project_materials', 'item_id', itemId);
  return useMemo(() => {
    const isReturn = type === 'return';
    const getQuantity = isReturn ? getReturnableQuantity : getUnissuedQuantity;
    const quantities = new Map(
      materials.map(material => [material.project_id, getQuantity(material)]),
    );
    const relevantOptions: SheetOption[] = [];
    const otherOptions: SheetOption[] = [];
    for (const project of projects) {
      const option = { value: project.id, label: project.name };
      const qty = quantities.get(project.id);
      if (qty?.gt(0) && (isReturn || isOpenProject(project))) {
        const description = t(
          isReturn
            ? 'inventory.movement.returnable'
            : 'inventory.movement.unissued',
          { quantity: formatNumber(qty) },
        );
        relevantOptions.push({ ...option, description });
      } else if (!isReturn && project.status !== 'cancelled') {
        otherOptions.push({ ...option, description: project.site_address });
      }
    }
    return [...relevantOptions, ...otherOptions];
  }, [projects, materials, type, formatNumber, t]);
}
