import { Asset } from 'expo-asset';
import type { Speaker } from './speakerTypes';

/** Each element holds its whole clip, so that it still plays once the network is gone. */
const elements = new Map<number, HTMLAudioElement>();

function elementFor(asset: number): HTMLAudioElement {
  const known = elements.get(asset);
  if (known && !known.error) return known;
  const element = new Audio(Asset.fromModule(asset).uri);
  elements.set(asset, element);
  return element;
}

export const speaker: Speaker = {
  async prepare(assets) {
    assets.forEach(elementFor);
  },

  play(asset, onEnd) {
    const element = elementFor(asset);
    element.onended = () => onEnd(true);
    element.currentTime = 0;
    element.play().catch(() => onEnd(false));
    return () => {
      element.onended = null;
      element.pause();
    };
  },
};
