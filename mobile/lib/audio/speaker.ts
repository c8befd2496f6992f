import { Asset } from 'expo-asset';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import type { Speaker } from './speakerTypes';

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
    const player = createAudioPlayer(asset);
    const subscription = player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
      if (didJustFinish || error) onEnd();
    });
    const stop = (): void => {
      subscription.remove();
      // Pausing gives the audio focus back, so that music returns to its volume.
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
