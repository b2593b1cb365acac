import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon, Touchable } from '../../shared/components';
import type { TabParams } from '../../shared/navigation';
import { contentColumn, createStyles } from '../../theme';

/** In display order. */
export const TABS = {
  Dashboard: { labelKey: 'dashboard', icon: 'grid' },
  MyTasks: { labelKey: 'myTasks', icon: 'checkbox' },
  Projects: { labelKey: 'projects', icon: 'sunny' },
  Customers: { labelKey: 'customers', icon: 'people' },
  Inventory: { labelKey: 'inventory', icon: 'cube' },
  More: { labelKey: 'more', icon: 'ellipsis-horizontal-circle' },
} as const satisfies Record<keyof TabParams, object>;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { labelKey, icon } = TABS[route.name as keyof TabParams];
          const label = t(`common.tabs.${labelKey}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'secondaryText';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name, route.params)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? icon : `${icon}-outline`}
                size={24}
                color={color}
              />
              <AppText
                variant="caption"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.1}
                style={[styles.label, isSelected && styles.selectedLabel]}
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: { ...contentColumn, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', minHeight: 58 },
  label: { fontSize: 11 },
  selectedLabel: { fontWeight: '700' },
}));
