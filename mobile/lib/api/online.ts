import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

// "Online" means that the server answers. One bar of signal that carries nothing is offline.

export const setOnline = (reached: boolean): void => onlineManager.setOnline(reached);
export const isOnline = (): boolean => onlineManager.isOnline();

/** Gives the function that unsubscribes. */
export const onOnlineChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}
