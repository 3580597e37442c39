import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): void;
}

const MESSAGE_DURATION_MS = 3500;
const ACTION_DURATION_MS = 7000;

/** Confirms a change on a caregiver screen. An open BottomSheet covers the toast. */
export function showToast(message: string, ...actions: ToastAction[]): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'info',
    text1: message,
    props: { actions },
    visibilityTime:
      actions.length > 0 ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
}

export function hideToast(): void {
  Toast.hide();
}
