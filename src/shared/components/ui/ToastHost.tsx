import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { createStyles, radius, spacing } from '../../../theme';
import type { ToastType } from '../../utils/toasts';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Clears the tab bar and a form's footer. */
const BOTTOM_OFFSET = 88;

const ICONS: Record<ToastType, IconName> = {
  success: 'checkmark-circle',
  info: 'information-circle',
  error: 'alert-circle',
};

type ToastCardProps = ToastConfigParams<{ onPress?(): void }>;

function ToastCard({ type, text1, isVisible, props, hide }: ToastCardProps) {
  const styles = useStyles();
  if (!isVisible) {
    return null;
  }
  const card = (
    <View
      accessible
      role="alert"
      aria-live="polite"
      style={[styles.card, type === 'error' && styles.error]}
    >
      <Icon name={ICONS[type as ToastType]} color="surface" />
      <AppText variant="strong" color="surface" style={styles.message}>
        {text1}
      </AppText>
    </View>
  );
  return props.onPress ? (
    <Touchable
      aria-label={text1}
      onPress={() => {
        hide();
        props.onPress?.();
      }}
    >
      {card}
    </Touchable>
  ) : (
    card
  );
}

const renderToast = (params: ToastCardProps) => <ToastCard {...params} />;
const config = { success: renderToast, info: renderToast, error: renderToast };

/** The library avoids the keyboard on iOS only, and Android does not resize an edge-to-edge window. */
export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[StyleSheet.absoluteFill, styles.area]}
    >
      <View style={[styles.area, { marginBottom: bottom + BOTTOM_OFFSET }]}>
        <Toast
          config={config}
          position="bottom"
          bottomOffset={0}
          avoidKeyboard={false}
        />
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colors => ({
  // Clipping keeps a toast that slides in from passing over the footer and taking its tap.
  area: { flex: 1, overflow: 'hidden', pointerEvents: 'box-none' },
  card: {
    pointerEvents: 'none',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: 300,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
