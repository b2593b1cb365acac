import { createStyles, spacing } from '../../../theme';
import { useBottomInset } from '../../hooks/useBottomInset';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export const FAB_SIZE = 56;

/** The add button. It floats over the end of its Screen's content. */
export function Fab({ label, icon = 'add', onPress }: Action) {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[useStyles().button, { bottom: spacing.lg + useBottomInset() }]}
    >
      <Icon name={icon} size={28} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: FAB_SIZE,
    height: FAB_SIZE,
    alignItems: 'center',
    borderRadius: 16,
    backgroundColor: colors.accent,
  },
}));
