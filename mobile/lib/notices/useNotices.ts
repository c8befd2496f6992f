import type { RouteNotice } from '@sentier/core/api/notices';
import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { queryClient } from '../api/queryClient';
import { refreshMyRoutes } from '../drafts/myRoutes';
import { i18n } from '../i18n';
import { useOnline } from '../api/online';
import { dismissToast, showToast, useToasts, type ToastMessage } from '../prompts/toast';
import { useUser } from '../session/store';
import { collectNotice } from './collect';
import { localChannel, type PushChannel } from './pushChannel';

const COLLECT_EVERY_MS = 15_000;
/** The whole reason is one tap away. */
const REASON_PREVIEW_CHARS = 160;

const channel: PushChannel = localChannel;

function toastOf({ kind, routeId, routeTitle, reason }: RouteNotice): ToastMessage {
  const letters = [...(reason ?? '').replace(/\s+/g, ' ')];
  const preview =
    letters.slice(0, REASON_PREVIEW_CHARS).join('') + (letters.length > REASON_PREVIEW_CHARS ? '…' : '');
  const path = kind === 'route_approved' ? `/route/${routeId}` : `/my-routes/${routeId}`;
  return {
    text: i18n.t(`create.notice.${kind}`, { title: routeTitle, reason: preview }),
    onPress: () => router.navigate(routeId ? path : '/my-routes'),
  };
}

/** Shows what the push channel delivers, and takes it off the screen at sign-out. */
function useNoticeToasts(userId: string | undefined): void {
  useEffect(() => {
    if (!userId) return;
    const shown: ToastMessage[] = [];
    void channel.register();
    const unsubscribe = channel.onMessage((notice) => {
      refreshMyRoutes();
      void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.includes(notice.routeId) });
      const toast = toastOf(notice);
      shown.push(toast);
      showToast(toast);
    });
    return () => {
      unsubscribe();
      shown.forEach(dismissToast);
    };
  }, [userId]);
}

/** Collects the server's notices while the app is open, and a notice would neither be hidden nor hide a turn. */
export function useNotices(): void {
  const userId = useUser()?.id;
  const online = useOnline();
  const isGuiding = usePathname().startsWith('/guidance');
  const hasToast = useToasts(({ waiting }) => waiting.length > 0);
  useNoticeToasts(userId);

  useEffect(() => {
    if (!userId || !online || isGuiding || hasToast) return;
    let stopped = false;
    let collecting = false;
    const canShow = (): boolean => !stopped && AppState.currentState === 'active';
    const collect = async (): Promise<void> => {
      if (collecting || !canShow()) return;
      collecting = true;
      // The server keeps the notice for the next attempt.
      await collectNotice(userId, canShow).catch(() => undefined);
      collecting = false;
    };
    void collect();
    const timer = setInterval(collect, COLLECT_EVERY_MS);
    const appState = AppState.addEventListener('change', collect);
    return () => {
      stopped = true;
      clearInterval(timer);
      appState.remove();
    };
  }, [userId, online, isGuiding, hasToast]);
}
