import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  contentColumn,
  createStyles,
  MIN_TARGET_SIZE,
  spacing,
} from '../../../theme';
import { AppText } from '../ui/AppText';
import { BrandMark } from '../ui/BrandMark';

interface BrandedScreenProps {
  title: string;
  /** A control at the top right of the navy area. */
  action?: ReactNode;
  /** Sits at the bottom of the screen, or after children if they are taller. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sign-in or start-up screen, under the app's mark and name, which scroll away when the keyboard needs the room. */
export function BrandedScreen({
  title,
  action,
  footer,
  children,
}: BrandedScreenProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <View style={[styles.brand, { height: top }]} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom }]}
      >
        <View style={styles.brand}>
          <View style={styles.brandContent}>
            <View style={styles.action}>{action}</View>
            <BrandMark />
            <AppText variant="display" color="onHeader" style={styles.name}>
              {t('auth.appName')}
            </AppText>
            <AppText color="headerSecondaryText">{t('auth.tagline')}</AppText>
          </View>
        </View>
        <View style={styles.body}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          {children}
          <View style={styles.footer}>{footer}</View>
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: { flexGrow: 1 },
  brand: { backgroundColor: colors.header },
  brandContent: {
    ...contentColumn,
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingBottom: 40,
  },
  action: { alignItems: 'flex-end', minHeight: MIN_TARGET_SIZE },
  name: { marginTop: spacing.xl },
  body: {
    ...contentColumn,
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: spacing.sm },
}));
