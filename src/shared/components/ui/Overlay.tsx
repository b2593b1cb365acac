import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  StyleSheet,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { createStyles } from '../../../theme';
import { OverlayCountContext } from './OverlayHost';

interface OverlayProps {
  alignment: 'center' | 'bottom';
  /** Called for a tap outside, Android's back button and the screen reader's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** The backdrop of sheets and dialogs. It is a portal, because iOS cannot open one native modal while another closes. */
export function Overlay({ alignment, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  const addToCount = useContext(OverlayCountContext);
  const dismissOverlay = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    addToCount(1);
    return () => addToCount(-1);
  }, [addToCount]);

  // The latest subscriber handles the back button first, so subscribing once keeps the overlays' order.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        dismissOverlay();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);
  return (
    <Portal>
      <KeyboardAvoidingView
        behavior="padding"
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={[styles.backdrop, styles[alignment]]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles(colors => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
}));
