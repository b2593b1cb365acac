import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { createStyles, spacing } from '../../../theme';
import { AppText } from './AppText';
import type { ChoiceProps } from './ChipBar';
import { Touchable } from './Touchable';

/** How much of the previous tab stays visible when the strip scrolls to a tab. */
const SCROLL_MARGIN = 64;

/** The underlined tabs of a detail screen. */
export function TabStrip<Value extends string>({
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const tabOffsets = useRef(new Map<Value, number>());
  const scrollToTab = (tab: Value) =>
    scrollRef.current?.scrollTo({
      x: Math.max(0, (tabOffsets.current.get(tab) ?? 0) - SCROLL_MARGIN),
      animated: tab !== value,
    });
  return (
    <ScrollView
      ref={scrollRef}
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
            onLayout={({ nativeEvent }) => {
              tabOffsets.current.set(option.value, nativeEvent.layout.x);
              if (isSelected) {
                scrollToTab(option.value);
              }
            }}
            onPress={() => {
              scrollToTab(option.value);
              onChange(option.value);
            }}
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
