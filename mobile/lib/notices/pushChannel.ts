import type { RouteNotice } from '@sentier/core/api/notices';

/** How notices reach the app. A push service would be another implementation. */
export interface PushChannel {
  /** Gives the token by which a sender addresses this device. */
  register(): Promise<string>;
  /** Gives the function that unsubscribes. */
  onMessage(listener: (notice: RouteNotice) => void): () => void;
}

const listeners = new Set<(notice: RouteNotice) => void>();

/** A channel with no service behind it. It delivers what the app itself fires: collected notices, and test ones. */
export const localChannel: PushChannel & { fire(notice: RouteNotice): void } = {
  register: () => Promise.resolve('local'),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  fire: (notice) => listeners.forEach((listener) => listener(notice)),
};
