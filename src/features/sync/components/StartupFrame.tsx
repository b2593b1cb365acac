import type { ReactNode } from 'react';
import { ScrollView, StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText, BrandMark } from '../../../shared/components';
import { contentColumn, createStyles, radius, spacing } from '../../../theme';

interface StartupFrameProps {
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

/** The layout of the screens that come between the launch screen and the navigator. */
export function StartupFrame({
  title,
  message,
  footer,
  children,
}: StartupFrameProps) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top }]}>
      <StatusBar barStyle="light-content" />
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <View style={styles.brand}>
          <BrandMark />
        </View>
        <View style={[styles.sheet, { paddingBottom: bottom }]}>
          <View style={styles.column}>
            <AppText role="heading" variant="tabTitle">
              {title}
            </AppText>
            <AppText color="secondaryText">{message}</AppText>
            {children}
            <View style={styles.footer}>{footer}</View>
          </View>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  brand: { alignItems: 'center', paddingVertical: 2 * spacing.xxxl },
  sheet: {
    flexGrow: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  column: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.md,
    padding: spacing.xxl,
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
}));
