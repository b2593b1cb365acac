import { useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { contentColumn, createStyles, spacing } from '../../../theme';
import { SyncClientContext } from '../../hooks/contexts';
import { useBottomInset } from '../../hooks/useBottomInset';
import { LoadingBoundary } from './LoadingBoundary';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { SyncBanner } from './SyncBanner';

export interface ScreenLayoutProps extends ScreenHeaderProps {
  /** The main action, fixed above the keyboard and the home bar. */
  footer?: ReactNode;
  hidesSyncBanner?: boolean;
  /** Usually a ScrollBody or a RecordList, and a Fab. */
  children: ReactNode;
}

export function Screen({
  footer,
  hidesSyncBanner,
  children,
  ...headerProps
}: ScreenLayoutProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const isSignedIn = useContext(SyncClientContext) !== null;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <ScreenHeader {...headerProps} />
      {isSignedIn && !hidesSyncBanner && <SyncBanner />}
      <View style={styles.body}>
        <LoadingBoundary Frame={ScrollBody}>{children}</LoadingBoundary>
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { ...contentColumn, flex: 1 },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  footerContent: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
}));
