import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { parseSerialNumber } from '../../../domain/equipment';
import { buildInsert, buildUpdate, createId } from '../../../services/sync';
import {
  useAppForm,
  useCloseScreen,
  useFormatter,
  useSaveChanges,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zEquipment, type Equipment } from '../../../types';
import { getTaskGroup } from '../utils/getTaskGroup';
import { useDuplicateCheck } from './useDuplicateCheck';

const unitSchema = zEquipment.pick({
  item_id: true,
  serial_number: true,
  installed_on: true,
});

export function useEquipmentForm(
  unit: Equipment,
  { mode, projectId, taskId }: StackParams['EquipmentForm'],
) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { today } = useFormatter();
  const saveChanges = useSaveChanges();
  const describeDuplicate = useDuplicateCheck();
  const isReplacement = mode === 'replace';
  const form = useAppForm(
    unitSchema,
    isReplacement
      ? { item_id: unit.item_id, serial_number: null, installed_on: today }
      : unit,
  );

  const fillSerialNumber = (scannedText: string) => {
    const serialNumber = parseSerialNumber(scannedText);
    if (serialNumber) {
      form.setValue('serial_number', serialNumber, {
        shouldDirty: true,
        shouldValidate: true,
      });
    } else {
      form.setError('serial_number', {
        message: t('commissioning.capture.invalid'),
      });
    }
  };

  const saveUnit = async (values: z.output<typeof unitSchema>) => {
    const id = isReplacement ? createId() : unit.id;
    const row = { ...values, id, project_id: projectId };
    const duplicateWarning = describeDuplicate(row);
    if (duplicateWarning) {
      form.setError('serial_number', { message: duplicateWarning });
      return;
    }
    const changes = isReplacement
      ? [
          buildInsert('equipment', { ...row, warranty_end: unit.warranty_end }),
          buildUpdate('equipment', unit, { replaced_by_id: id }),
        ]
      : [buildUpdate('equipment', unit, values)];
    if (
      await saveChanges(changes, {
        group: getTaskGroup(taskId),
        successMessage: t('common.saved'),
      })
    ) {
      closeScreen(
        {
          name: 'EquipmentDetail',
          params: { projectId, taskId, equipmentId: id },
        },
        'popTo',
      );
    }
  };
  return { form, fillSerialNumber, saveUnit };
}
