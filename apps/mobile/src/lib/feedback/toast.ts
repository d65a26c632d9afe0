import { create } from 'zustand';

import { announceMessage } from '@/lib/platform/announce';

export type ToastAction = { label: string; onPress: () => void };
export type Toast = { message: string; actions?: ToastAction[]; isError?: boolean };

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast. */
export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  announceMessage(toast.message);
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
