import { useTranslation } from 'react-i18next';
import { compareByName } from '../../../domain/ordering';
import {
  exceedsStock,
  getReturnableQuantity,
  predictUsage,
} from '../../../domain/stockMovements';
import { buildInsert } from '../../../services/sync';
import {
  useAppForm,
  useFormatter,
  useRowLookup,
  useRowsBy,
  useSaveAndClose,
} from '../../../shared/hooks';
import type { Item, Task } from '../../../types';
import {
  buildQuantityLinesSchema,
  listEnteredLines,
  type QuantityLines,
} from '../utils/formValidation';
import { useMaterialLookup } from './useMaterialLookup';

export function useMaterialUsageForm(task: Task) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const saveAndClose = useSaveAndClose();
  const getItem = useRowLookup('items');
  const getMaterial = useMaterialLookup();
  const { project_id } = task;
  const projectItems = useRowsBy('project_materials', 'project_id', project_id)
    .flatMap(material => getItem(material.item_id) ?? [])
    .sort(compareByName);

  const findLineError = (itemId: string, qty: string) => {
    const item = getItem(itemId);
    return item &&
      exceedsStock(item, predictUsage(qty, getMaterial(project_id, itemId)))
      ? 'insufficient_stock'
      : undefined;
  };
  const form = useAppForm(buildQuantityLinesSchema(t, findLineError), {
    lines: projectItems.map(item => ({ item_id: item.id, qty: null })),
  });

  const getHint = (item: Item) => {
    const material = getMaterial(project_id, item.id);
    return (
      material &&
      t('inventory.usage.hint', {
        allocated: formatNumber(material.allocated_qty),
        used: formatNumber(material.used_qty),
      })
    );
  };
  const getUnusedQuantity = (itemId: string | null) =>
    getReturnableQuantity(getMaterial(project_id, itemId));
  const fillIssuedQuantities = () =>
    form.getValues('lines').forEach(({ item_id, qty }, index) => {
      const unusedQty = getUnusedQuantity(item_id);
      if (qty === null && unusedQty.gt(0)) {
        form.setValue(`lines.${index}.qty`, unusedQty.toFixed(), {
          shouldDirty: true,
        });
        form.clearErrors('lines');
      }
    });
  const saveUsages = async (values: QuantityLines) => {
    const changes = listEnteredLines(values).map(line =>
      buildInsert('material_usages', { ...line, task_id: task.id, project_id }),
    );
    await saveAndClose(changes, { group: { table: 'tasks', id: task.id } });
  };
  return {
    form,
    getHint,
    hasUnusedIssues: projectItems.some(item =>
      getUnusedQuantity(item.id).gt(0),
    ),
    fillIssuedQuantities,
    saveUsages,
  };
}
