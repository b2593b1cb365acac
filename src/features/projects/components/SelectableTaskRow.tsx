import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { useFormatter, useRow } from '../../../shared/hooks';
import { createStyles, spacing } from '../../../theme';
import type { Task } from '../../../types';

interface SelectableTaskRowProps {
  task: Task;
  isSelected: boolean;
  onPress(): void;
}

export function SelectableTaskRow({
  task,
  isSelected,
  onPress,
}: SelectableTaskRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const assignee = useRow('users', task.assignee_id);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.row}
    >
      <Icon
        name={isSelected ? 'checkbox' : 'square-outline'}
        size={24}
        color={isSelected ? 'primary' : 'inputOutline'}
      />
      <View style={styles.text}>
        <AppText variant="strong" numberOfLines={2}>
          {task.title}
        </AppText>
        <AppText variant="secondary" color={assignee ? undefined : 'warning'}>
          {assignee?.name ?? t('tasks.unassigned')}
        </AppText>
      </View>
      {task.due_date && (
        <AppText variant="secondary">
          {formatDate(task.due_date, 'withWeekday')}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  text: { flex: 1 },
}));
