import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { translateError } from './api/app-error';

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), 'error');
}
