import { onlineManager } from '@tanstack/react-query';
import { create } from 'zustand';

// "Online" means that our server answers. One bar of signal that carries nothing is offline.

/** Why it does not: no answer at all, a Wi-Fi login page in its place, or a proxy that cannot reach it. */
export type Outage = 'offline' | 'login_page' | 'server_down';

export const useOutage = create<Outage | null>(() => null);

export function setOutage(outage: Outage | null): void {
  useOutage.setState(outage, true);
  onlineManager.setOnline(outage === null);
}

export const setOnline = (reached: boolean): void => setOutage(reached ? null : 'offline');
export const isOnline = (): boolean => onlineManager.isOnline();
export const useOnline = (): boolean => useOutage((outage) => outage === null);

/** Gives the function that unsubscribes. */
export const onOnlineChange = (listener: (online: boolean) => void): (() => void) =>
  onlineManager.subscribe(listener);
