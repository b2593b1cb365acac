import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  /** Follows the label, as a chevron does on a chip that opens a sheet. */
  icon?: IconName;
  onPress(): void;
}

export function Chip({ label, isSelected, icon, onPress }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'neutral';
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        <AppText variant="label" color={color}>
          {label}
        </AppText>
        {icon && <Icon name={icon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: radius.pill,
    backgroundColor: colors.neutralTint,
  },
  selected: { backgroundColor: colors.primary },
}));
