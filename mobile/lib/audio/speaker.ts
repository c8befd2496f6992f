import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { Platform } from 'react-native';
import type { Speaker } from './speakerTypes';

const QUIET_MS = 200;

let quietTimer: ReturnType<typeof setTimeout> | undefined;

/**
 * Lets other apps' sound return to its volume, unless another clip follows. Left to itself, expo-audio ends iOS's
 * session 100 ms after a clip, even while the next is still loading, which silences that one.
 */
function endSessionWhenQuiet(): void {
  if (Platform.OS !== 'ios') return;
  quietTimer = setTimeout(() => setIsAudioActiveAsync(false).catch(() => undefined), QUIET_MS);
}

export const speaker: Speaker = {
  async prepare(assets) {
    await Promise.all([
      setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      }),
      // A development build would otherwise fetch each clip from the bundler at the moment it is played.
      Asset.loadAsync(assets),
    ]);
  },

  // A player for each clip: none is left at its end, or paused by a phone call to speak a stale cue later.
  play(asset, onEnd) {
    const player = createAudioPlayer(asset, { keepAudioSessionActive: true });
    clearTimeout(quietTimer);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (didJustFinish || error) onEnd();
    });
    const stop = (): void => {
      subscription.remove();
      endSessionWhenQuiet();
      // On Android, pausing gives the audio focus back.
      player.pause();
      player.remove();
      player.release();
    };
    try {
      player.play();
    } catch (error) {
      stop();
      throw error;
    }
    return stop;
  },
};
