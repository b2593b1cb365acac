import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  contentColumn,
  createStyles,
  darkColors,
  spacing,
  useColors,
} from '../../../theme';
import { useAppNavigation } from '../../navigation';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

export interface ScreenHeaderProps {
  /** A tab with no title has no title bar. */
  title?: string;
  /** IconButtons, an ActionMenu or a Badge, at the right of the title. */
  actions?: ReactNode;
  /** Makes the header navy, with this content below the title bar. */
  brandContent?: ReactNode;
  /** A SearchBar, ChipBar or TabStrip at the bottom of the header. */
  headerContent?: ReactNode;
}

export function ScreenHeader({
  title,
  actions,
  brandContent,
  headerContent,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isFocused = useIsFocused();
  const isDark = useColors() === darkColors;
  const isBranded = brandContent !== undefined;
  const color = isBranded ? 'onHeader' : 'text';
  return (
    <View style={styles.header}>
      {isFocused && (
        <StatusBar
          barStyle={isBranded || isDark ? 'light-content' : 'dark-content'}
        />
      )}
      <View
        style={[
          { paddingTop: useSafeAreaInsets().top },
          isBranded && styles.branded,
        ]}
      >
        {(title !== undefined || !isTab) && (
          <View style={[styles.titleBar, isTab && styles.tabTitleBar]}>
            {!isTab && (
              <IconButton
                icon="chevron-back"
                color={color}
                label={t('common.back')}
                onPress={navigation.goBack}
              />
            )}
            <AppText
              role={title ? 'heading' : undefined}
              variant={isTab ? 'tabTitle' : 'title'}
              color={color}
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </AppText>
            {actions}
          </View>
        )}
        {isBranded && (
          <View style={[styles.content, styles.brandContent]}>
            {brandContent}
          </View>
        )}
      </View>
      {headerContent ? (
        <View style={styles.content}>{headerContent}</View>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  header: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  branded: { backgroundColor: colors.header },
  titleBar: {
    ...contentColumn,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: spacing.xs,
  },
  tabTitleBar: { paddingLeft: spacing.lg },
  title: { flex: 1, paddingRight: spacing.sm, paddingVertical: spacing.xs },
  content: { ...contentColumn, paddingHorizontal: spacing.lg },
  brandContent: { gap: spacing.md, paddingBottom: spacing.lg },
}));
