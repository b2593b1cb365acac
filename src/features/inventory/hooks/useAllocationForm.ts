import Big from 'big.js';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import {
  buildDelete,
  buildInsert,
  buildNaturalId,
  buildUpdate,
} from '../../../services/sync';
import { useAppForm, useRow, useSaveAndClose } from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zPositiveQuantity, zProjectMaterial } from '../../../types';
import { useConfirmRemove } from './useConfirmRemove';
import { useMaterialLookup } from './useMaterialLookup';

const allocationSchema = zProjectMaterial
  .pick({ item_id: true })
  .extend({ allocated_qty: zPositiveQuantity });

export function useAllocationForm({
  projectId,
  itemId,
}: StackParams['AllocationForm']) {
  const { t } = useTranslation();
  const saveAndClose = useSaveAndClose();
  const confirmRemove = useConfirmRemove();
  const getMaterial = useMaterialLookup();
  const form = useAppForm(allocationSchema, {
    item_id: itemId ?? null,
    allocated_qty: getMaterial(projectId, itemId)?.allocated_qty ?? null,
  });
  const item = useRow(
    'items',
    useWatch({ control: form.control, name: 'item_id' }),
  );
  const material = getMaterial(projectId, item?.id);

  const saveAllocation = (values: z.output<typeof allocationSchema>) =>
    saveAndClose([
      material
        ? buildUpdate('project_materials', material, values)
        : buildInsert('project_materials', {
            ...values,
            id: buildNaturalId(projectId, values.item_id),
            project_id: projectId,
          }),
    ]);
  const removeAllocation = async () => {
    const isConfirmed = await confirmRemove(
      item?.name ?? '',
      t('inventory.materials.removeMessage'),
    );
    if (isConfirmed && material) {
      form.reset();
      await saveAndClose([
        Big(material.issued_qty).gt(0)
          ? buildUpdate('project_materials', material, { allocated_qty: '0' })
          : buildDelete('project_materials', material),
      ]);
    }
  };
  return { form, item, material, saveAllocation, removeAllocation };
}
