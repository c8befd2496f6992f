import NetInfo from '@react-native-community/netinfo';
import { getHealth } from '@sentier/core/api/health';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { callApi } from '../session/callApi';
import { isOnline, setOnline } from '../api/online';

const PROBE_EVERY_MS = 3_000;

/** Notices when the network goes, and asks the server until it is back. Gives the function that stops. */
export function watchNetwork(): () => void {
  let probing = false;
  async function probe(): Promise<void> {
    if (probing || isOnline() || AppState.currentState !== 'active') return;
    probing = true;
    // `callApi` notes the outcome.
    await callApi(getHealth, {}).catch(() => undefined);
    probing = false;
  }

  // Left to itself, NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setOnline(false) : void probe(),
  );
  const appState = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const timer = setInterval(probe, PROBE_EVERY_MS);
  return () => {
    stopNetInfo();
    appState.remove();
    clearInterval(timer);
  };
}
