import { create } from 'zustand';

export interface ToastMessage {
  text: string;
  danger?: boolean;
  onPress?: () => void;
}

/** Shown one at a time, oldest first. */
export const useToasts = create<{ waiting: ToastMessage[] }>(() => ({ waiting: [] }));

/** Set by a screen whose top must never be covered: how far down toasts show, in points. */
export const useToastTop = create<number | null>(() => null);

/** Shows a line at the top of whichever screen is open. */
export function showToast(message: ToastMessage): void {
  useToasts.setState(({ waiting }) => ({ waiting: [...waiting, message] }));
}

export function dismissToast(message: ToastMessage): void {
  useToasts.setState(({ waiting }) => ({ waiting: waiting.filter((other) => other !== message) }));
}
