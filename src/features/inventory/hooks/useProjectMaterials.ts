import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import { isOpenProject } from '../../../domain/projects';
import {
  getKitQuantity,
  getShortage,
  getUnissuedQuantity,
} from '../../../domain/stockLevels';
import { buildInsert } from '../../../services/sync';
import {
  useConfirm,
  usePermissions,
  useRowLookup,
  useRowsBy,
  useSaveChanges,
} from '../../../shared/hooks';
import type { Item, Project, ProjectMaterial } from '../../../types';
import { listEnteredLines } from '../utils/formValidation';
import { useStockCommitments } from './useStockCommitments';

export interface MaterialEntry {
  material: ProjectMaterial;
  item: Item;
  shortage: Big;
  /** The store holds enough for this project, but not for every project that needs the item. */
  isOverallocated: boolean;
  onOrder: Big;
}

export function useProjectMaterials(project: Project) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const saveChanges = useSaveChanges();
  const permissions = usePermissions();
  const getItem = useRowLookup('items');
  const { getCommitments } = useStockCommitments();
  const isOpen = isOpenProject(project);

  const entries = useRowsBy('project_materials', 'project_id', project.id)
    .flatMap((material): MaterialEntry[] => {
      const item = getItem(material.item_id);
      if (
        !item ||
        Big(material.allocated_qty).plus(material.issued_qty).eq(0)
      ) {
        return [];
      }
      const { allocated, onOrder } = getCommitments(item.id);
      const isOutstanding = isOpen && getUnissuedQuantity(material).gt(0);
      const shortage = isOutstanding ? getShortage(material, item) : Big(0);
      return [
        {
          material,
          item,
          shortage,
          onOrder,
          isOverallocated:
            isOutstanding && shortage.eq(0) && allocated.gt(item.on_hand),
        },
      ];
    })
    .sort((first, second) => compareByName(first.item, second.item));
  const shortageCount = entries.filter(entry => entry.shortage.gt(0)).length;
  const kitLines = listEnteredLines({
    lines: entries.map(({ material, item }) => ({
      item_id: item.id,
      qty: getKitQuantity(material, item).toFixed(),
    })),
  });

  const issueKit = async () => {
    const isConfirmed = await confirm({
      title: t('inventory.materials.kitTitle', { name: project.name }),
      message: t(
        shortageCount > 0
          ? 'inventory.materials.partialKitMessage'
          : 'inventory.materials.kitMessage',
      ),
      icon: 'cube-outline',
      confirmLabel: t('inventory.materials.issueKit'),
    });
    if (isConfirmed) {
      await saveChanges(
        kitLines.map(line =>
          buildInsert('stock_movements', {
            ...line,
            type: 'issue',
            project_id: project.id,
          }),
        ),
        {
          group: { table: 'projects', id: project.id },
          successMessage: t('inventory.movement.saved'),
        },
      );
    }
  };
  return {
    entries,
    shortageCount,
    canAllocate: permissions.can('insert', 'project_materials'),
    canIssueKit:
      isOpen &&
      kitLines.length > 0 &&
      permissions.can('insert', 'stock_movements'),
    issueKit,
  };
}
