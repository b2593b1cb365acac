import { useEffect, type ReactNode } from 'react';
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

interface OverlayProps {
  alignment: 'center' | 'bottom';
  /** Called for a tap outside, Android's back button and the screen reader's escape gesture. */
  onDismiss(): void;
  children: ReactNode;
}

/** The backdrop of sheets and dialogs. It is a portal, because iOS cannot open one native modal while another closes. */
export function Overlay({ alignment, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onDismiss();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onDismiss]);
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
