import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const VISIBLE_MS = 5000;

interface ToastOptions {
  body?: string;
  type?: 'info' | 'error';
  onPress?: () => void;
}

export function showToast(
  title: string,
  { body, type = 'info', onPress }: ToastOptions = {},
): void {
  AccessibilityInfo.announceForAccessibility([title, body].join(' '));
  Toast.show({
    type,
    text1: title,
    text2: body,
    visibilityTime: VISIBLE_MS,
    onPress() {
      Toast.hide();
      onPress?.();
    },
  });
}
