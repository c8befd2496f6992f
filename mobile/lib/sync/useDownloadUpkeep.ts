import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useFavoriteRoutes } from '../favorites/useFavoriteRoutes';
import { useOnline } from '../api/online';
import { useUser } from '../session/store';
import { cacheAppFiles } from '../downloads/cacheAppFiles';
import { useStoredRoutes } from '../downloads/store';
import { retryFailedDownloads } from '../downloads/transfers';
import { checkDownloads, dropUnwanted, measureOldPacks, storeFavorites } from './downloadUpkeep';

/** A download can fail with the app still online, as when a server restarts. */
const RETRY_MS = 30_000;

/** Each task runs again at the next change, so a failure needs no handling. */
const ignoreFailure = (): void => undefined;

/** Keeps the phone's routes in step with the server and the favorites, for as long as the app is open. */
export function useDownloadUpkeep(): void {
  const isOnline = useOnline();
  const isGuest = !useUser();
  const { routes: favorites, sync } = useFavoriteRoutes();
  const areFavoritesKnown = isGuest || sync.isSuccess;
  const spareCount = useStoredRoutes(
    ({ byId }) => Object.values(byId).filter((stored) => !stored?.download).length,
  );

  useEffect(cacheAppFiles, []);
  useEffect(() => void measureOldPacks().catch(ignoreFailure), []);

  useEffect(() => {
    if (!isOnline) return;
    const control = new AbortController();
    const check = (): void => {
      void retryFailedDownloads();
      checkDownloads(control.signal).catch(ignoreFailure);
    };
    const timer = setInterval(retryFailedDownloads, RETRY_MS);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && check());
    check();
    return () => {
      clearInterval(timer);
      appState.remove();
      control.abort();
    };
  }, [isOnline]);

  useEffect(() => {
    const control = new AbortController();
    storeFavorites(favorites, control.signal).catch(ignoreFailure);
    return () => control.abort();
  }, [favorites, isOnline]);

  useEffect(() => {
    if (areFavoritesKnown && spareCount > 0) dropUnwanted(favorites).catch(ignoreFailure);
  }, [favorites, areFavoritesKnown, spareCount]);
}
