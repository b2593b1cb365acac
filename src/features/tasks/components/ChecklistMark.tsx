import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isFailedItem, isOutOfRange } from '../../../domain/checklists';
import { Icon, type IconName } from '../../../shared/components';
import type { ColorName } from '../../../theme';
import type { ChecklistItem } from '../../../types';

export const CHECKLIST_MARK_SIZE = 24;

const MARKS = {
  unanswered: { icon: 'ellipse-outline', color: 'inputOutline' },
  answered: { icon: 'checkmark-circle', color: 'success' },
  skipped: { icon: 'remove-circle', color: 'warning' },
  outOfRange: { icon: 'alert-circle', color: 'warning' },
  failed: { icon: 'close-circle', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName }>;

function getItemState(item: ChecklistItem): keyof typeof MARKS {
  if (item.answer === null) {
    return item.skip_reason === null ? 'unanswered' : 'skipped';
  }
  if (isFailedItem(item)) {
    return 'failed';
  }
  return isOutOfRange(item) ? 'outOfRange' : 'answered';
}

interface ChecklistMarkProps {
  item: ChecklistItem;
}

export function ChecklistMark({ item }: ChecklistMarkProps) {
  const { t } = useTranslation();
  const state = getItemState(item);
  return (
    <View accessible role="img" aria-label={t(`tasks.checklist.${state}`)}>
      <Icon
        name={MARKS[state].icon}
        color={MARKS[state].color}
        size={CHECKLIST_MARK_SIZE}
      />
    </View>
  );
}
