import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { IconTile } from './IconTile';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

export interface MenuAction extends Required<Action> {
  isDestructive?: boolean;
}

interface ActionSheetProps {
  title: string;
  actions: readonly MenuAction[];
  onClose(): void;
}

export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ScrollView>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            style={styles.action}
            onPress={() => {
              onClose();
              onPress();
            }}
          >
            <IconTile icon={icon} tone={isDestructive ? 'danger' : 'primary'} />
            <AppText
              variant="strong"
              color={isDestructive ? 'danger' : 'text'}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
  },
  label: { flex: 1 },
});
