import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  countSerials,
  isInService,
  parseSerialNumber,
  type SerialCount,
} from '../../../domain/equipment';
import { buildInsert } from '../../../services/sync';
import {
  useAppForm,
  useFormatter,
  useSaveChanges,
} from '../../../shared/hooks';
import type { StackParams } from '../../../shared/navigation';
import { zEquipment } from '../../../types';
import { getTaskGroup } from '../utils/getTaskGroup';
import { useDuplicateCheck } from './useDuplicateCheck';
import { useProjectEquipment } from './useProjectEquipment';

export interface CaptureOutcome {
  isAdded: boolean;
  message: string;
}

export type AddSerial = (text: string) => Promise<CaptureOutcome>;

const itemSchema = zEquipment.pick({ item_id: true });

const isIncomplete = (count: SerialCount) =>
  count.recordedCount < count.allocatedCount;

export function useSerialCapture({
  projectId,
  taskId,
  itemId: initialItemId,
}: StackParams['SerialCapture']) {
  const { t } = useTranslation();
  const { today } = useFormatter();
  const saveChanges = useSaveChanges();
  const describeDuplicate = useDuplicateCheck();
  const { units, materials, serialCounts, getItem } =
    useProjectEquipment(projectId);
  const incompleteItemId = serialCounts.find(isIncomplete)?.itemId;
  const form = useAppForm(itemSchema, {
    item_id: initialItemId ?? incompleteItemId ?? units.at(-1)?.item_id ?? null,
  });
  const item = getItem(useWatch({ control: form.control, name: 'item_id' }));
  if (!item) {
    return { form, selection: null };
  }

  const addSerial: AddSerial = async text => {
    const serial = parseSerialNumber(text);
    if (!serial) {
      return { isAdded: false, message: t('commissioning.capture.invalid') };
    }
    const unit = {
      project_id: projectId,
      item_id: item.id,
      serial_number: serial,
      installed_on: today,
    };
    const duplicateWarning = describeDuplicate(unit);
    if (duplicateWarning) {
      return { isAdded: false, message: duplicateWarning };
    }
    const isAdded = await saveChanges([buildInsert('equipment', unit)], {
      group: getTaskGroup(taskId),
    });
    return {
      isAdded,
      message: isAdded
        ? t('commissioning.capture.added', { serial })
        : t('common.saveFailed'),
    };
  };

  const count = countSerials(item.id, units, materials);
  return {
    form,
    selection: {
      item,
      count,
      units: units
        .filter(unit => unit.item_id === item.id && isInService(unit))
        .reverse(),
      // The user moves on by choice: switching by itself would file a surplus panel as an inverter.
      nextItem: isIncomplete(count) ? undefined : getItem(incompleteItemId),
      addSerial,
    },
  };
}
