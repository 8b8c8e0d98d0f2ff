import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastOptions {
  message: string;
  tone?: 'success' | 'danger';
  action?: { label: string; onPress: () => void };
}

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 7_000;

/** An open sheet covers the toast, so a sheet shows its own errors inline. */
export function showToast({ message, tone = 'success', action }: ToastOptions): void {
  Toast.show({
    type: tone,
    text1: message,
    props: { action },
    visibilityTime: action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showUndoToast(message: string, onUndo: () => void): void {
  showToast({ message, action: { label: 'Undo', onPress: onUndo } });
}
