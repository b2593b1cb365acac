import { ActivityIndicator, StyleSheet } from 'react-native';
import { useColors, type ColorName } from '../../../theme';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Required<Action> {
  color?: ColorName;
  size?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  size = 24,
  disabled,
}: IconButtonProps) {
  const colors = useColors();
  const { run, isRunning } = useSingleFlight(onPress);
  return (
    <Touchable
      aria-label={label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={run}
      style={styles.button}
    >
      {isRunning ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon name={icon} size={size} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
