import { View } from 'react-native';
import { createStyles, radius, spacing } from '../../../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChipBar';
import { Touchable } from './Touchable';

interface SegmentsProps<Value extends string> extends ChoiceProps<Value> {
  label: string;
}

export function Segments<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'neutral'}
              align="center"
              maxFontSizeMultiplier={1.3}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: radius.sheet,
    backgroundColor: colors.neutralTint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderWidth: spacing.xs,
    borderColor: colors.neutralTint,
    borderRadius: radius.sheet,
  },
  selected: { backgroundColor: colors.surface },
}));
