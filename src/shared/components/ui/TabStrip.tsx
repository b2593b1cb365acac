import { ScrollView } from 'react-native';
import { createStyles, spacing } from '../../../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChipBar';
import { Touchable } from './Touchable';

/** The underlined tabs of a detail screen. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.tabs}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <AppText
              variant="strong"
              color={isSelected ? 'primary' : 'secondaryText'}
              style={styles.label}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(colors => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  tabs: { flexGrow: 1, paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.primary },
  label: { fontSize: 14 },
}));
