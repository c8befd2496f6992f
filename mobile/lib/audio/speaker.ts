import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Speaker } from './speakerTypes';

/** Left to itself, expo-audio ends iOS's session 100 ms after a clip, even while the next is still loading. */
const QUIET_MS = 200;
/**
 * When a phone call that interrupted a clip is over, both systems hand the audio back to the app and tell it nothing,
 * so music would stay low. After an unfinished clip, the audio is released this often, for as long as a long call.
 */
const RELEASE_AGAIN_MS = 5000;
const MAX_RELEASES = 720;

/** A development build would otherwise fetch each clip from the bundler at the moment it is played. */
const localUris = new Map<number, string | null>();
/** A release pauses every player, so no clip may start during one. */
const oneAtATime = pLimit(1);
let releaseTimer: ReturnType<typeof setTimeout> | undefined;

/** Lets other apps' sound return to its volume. */
async function releaseAudio(): Promise<void> {
  await setIsAudioActiveAsync(false).catch(() => undefined);
  // iOS activates its session for the next clip. Android would refuse to play it.
  if (Platform.OS === 'android') await setIsAudioActiveAsync(true).catch(() => undefined);
}

function releaseAfter(delayMs: number, times: number): void {
  clearTimeout(releaseTimer);
  releaseTimer = setTimeout(() => {
    void oneAtATime(releaseAudio);
    if (times > 1) releaseAfter(RELEASE_AGAIN_MS, times - 1);
  }, delayMs);
}

export const speaker: Speaker = {
  async prepare(assets) {
    const [loaded] = await Promise.all([
      Asset.loadAsync(assets),
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      }),
    ]);
    loaded.forEach(({ localUri }, i) => localUris.set(assets[i], localUri));
  },

  // A player for each clip: none is left at its end, or paused by a phone call to speak a stale cue later.
  play(asset, onEnd) {
    const player = createAudioPlayer(localUris.get(asset) ?? asset, { keepAudioSessionActive: true });
    let isStopped = false;
    let didFinish = false;
    clearTimeout(releaseTimer);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      didFinish ||= didJustFinish;
      if (didJustFinish || error) onEnd(didFinish);
    });
    oneAtATime(() => isStopped || player.play()).catch(() => onEnd(false));
    return () => {
      isStopped = true;
      subscription.remove();
      releaseAfter(QUIET_MS, didFinish ? 1 : MAX_RELEASES);
      player.pause();
      player.remove();
      player.release();
    };
  },
};
