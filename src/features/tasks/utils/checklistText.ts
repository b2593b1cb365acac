import type { TFunction } from 'i18next';
import { isOutOfRange } from '../../../domain/checklists';
import type { IconName } from '../../../shared/components';
import { Formatter, joinLabels } from '../../../shared/utils';
import type { ChecklistKind, TemplateChecklistItem } from '../../../types';
import type { ChecklistEntry } from '../hooks/useChecklist';

export const CHECKLIST_ICONS: Record<ChecklistKind, IconName> = {
  check: 'checkmark-outline',
  pass_fail: 'shield-checkmark-outline',
  photo: 'camera-outline',
  number: 'speedometer-outline',
  text: 'text-outline',
  signature: 'pencil-outline',
};

export function formatMeasurement(
  value: string,
  { unit }: TemplateChecklistItem,
  formatter: Formatter,
): string {
  return unit
    ? formatter.formatQuantity(value, unit)
    : formatter.formatNumber(value);
}

/** Returns the allowed values of a number step, such as "Allowed 14–18 Nm". */
export function describeRange(
  step: TemplateChecklistItem,
  formatter: Formatter,
  t: TFunction,
): string | undefined {
  const { min_value: minValue, max_value: maxValue } = step;
  if (maxValue) {
    const max = formatMeasurement(maxValue, step, formatter);
    return minValue
      ? t('tasks.checklist.range', {
          min: formatter.formatNumber(minValue),
          max,
        })
      : t('tasks.checklist.maximum', { max });
  }
  return minValue
    ? t('tasks.checklist.minimum', {
        min: formatMeasurement(minValue, step, formatter),
      })
    : undefined;
}

/** Returns the line under item's label: its state, or what it still needs. */
export function describeItemState(
  { item, photos }: ChecklistEntry,
  formatter: Formatter,
  t: TFunction,
): string {
  const range = describeRange(item, formatter, t);
  if (item.answer !== null) {
    return joinLabels(
      photos.some(photo => !photo.uploaded) &&
        t('tasks.checklist.photoPending'),
      isOutOfRange(item) && t('tasks.checklist.outOfRange'),
      range,
    );
  }
  if (item.skip_reason !== null) {
    return t('tasks.checklist.skipped');
  }
  return joinLabels(
    item.required
      ? t(`tasks.checklist.required.${item.kind}`)
      : t('tasks.checklist.optional'),
    range,
  );
}
