import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/use-required-context';

export interface ToastOptions {
  tone?: 'info' | 'success' | 'warning' | 'error';
  action?: { label: string; onPress: () => void };
}

export type ShowToast = (message: string, options?: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

/** Returns a stable function that shows a toast, replacing the current one. */
export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
