import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastType = 'success' | 'info' | 'error';

const VISIBLE_DURATION_MS: Record<ToastType, number> = {
  success: 2000,
  info: 4000,
  error: 5000,
};

export function showToast(
  type: ToastType,
  message: string,
  onPress?: () => void,
): void {
  Toast.show({
    type,
    text1: message,
    visibilityTime: VISIBLE_DURATION_MS[type],
    props: { onPress },
  });
  // iOS has no live regions.
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibility(message);
  }
}
