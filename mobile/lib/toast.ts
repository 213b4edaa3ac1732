import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { getErrorMessage } from './i18n/errorMessages';

export type ToastType = 'success' | 'info' | 'error';

const VISIBILITY_MS: Record<ToastType, number> = { success: 3000, info: 4000, error: 6000 };

export function showToast(type: ToastType, title: string, message?: string): void {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('. '));
}

export function showErrorToast(error: unknown): void {
  showToast('error', getErrorMessage(error));
}
