import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

export interface ToastOptions {
  /** Defaults to `success`. */
  tone?: 'success' | 'error' | 'warning' | 'info';
  title?: string;
  action?: { label: string; onPress: () => void };
  onPress?: () => void;
}

export interface Toast extends ToastOptions {
  message: string;
}

interface ToastActions {
  showToast: (message: string, options?: ToastOptions) => void;
  hideToast: () => void;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

const toastActions: ToastActions = {
  showToast: (message, options) => {
    useToastStore.setState({ toast: { message, ...options } });
    AccessibilityInfo.announceForAccessibility(message);
  },
  hideToast: () => useToastStore.setState({ toast: null }),
};

export function useToast(): ToastActions {
  return toastActions;
}

export function useCurrentToast(): Toast | null {
  return useToastStore((state) => state.toast);
}
