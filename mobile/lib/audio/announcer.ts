import type { Speaker } from './speakerTypes';

/** No clip is this long. One that has not ended by then never will, as when a phone call has paused it. */
const LONGEST_CLIP_MS = 7000;

const RANKS = { low: 0, normal: 1, high: 2 };

/** Something to say: clips that play one after the other. */
export interface Announcement {
  /** A newer announcement on a topic replaces the one that is waiting. */
  topic: string;
  assets: number[];
  /** A higher one goes first, and cuts a lower one short. A `low` one that was cut short is said again afterwards. */
  priority: keyof typeof RANKS;
  /** Asked when its turn comes, since the walker has moved on meanwhile. */
  stillTrue: () => boolean;
}

interface Announcer {
  announce(announcements: Announcement[]): void;
  stop(): void;
}

const outranks = (a: Announcement, b: Announcement): boolean => RANKS[a.priority] > RANKS[b.priority];

/** Speaks one clip at a time. A clip that fails is passed over, after a call of `onFailure`: nothing here ever throws. */
export function createAnnouncer(speaker: Pick<Speaker, 'play'>, onFailure: () => void): Announcer {
  let waiting: Announcement[] = [];
  let speaking: { announcement: Announcement; sinceMs: number; stop: () => void } | null = null;

  function stopSpeaking(): void {
    const stop = speaking?.stop;
    speaking = null;
    try {
      stop?.();
    } catch {
      // The player is gone already.
    }
  }

  function speak(announcement: Announcement, [asset, ...rest]: number[]): void {
    const clip = { announcement, sinceMs: performance.now(), stop: () => clearTimeout(watchdog) };
    const moveOn = (didFinish: boolean): void => {
      if (speaking !== clip) return;
      stopSpeaking();
      if (!didFinish) onFailure();
      if (rest.length > 0) speak(announcement, rest);
      else speakNext();
    };
    const watchdog = setTimeout(() => moveOn(false), LONGEST_CLIP_MS);
    speaking = clip;
    try {
      const stopClip = speaker.play(asset, moveOn);
      clip.stop = () => {
        clearTimeout(watchdog);
        stopClip();
      };
    } catch {
      moveOn(false);
    }
  }

  function speakNext(): void {
    waiting = waiting.filter((announcement) => announcement.stillTrue());
    if (waiting.length === 0) return;
    const next = waiting.reduce((first, other) => (outranks(other, first) ? other : first));
    waiting = waiting.filter((announcement) => announcement !== next);
    speak(next, next.assets);
  }

  return {
    announce(announcements) {
      const fresh = announcements.filter((announcement) => announcement.stillTrue());
      for (const announcement of fresh)
        waiting = [...waiting.filter(({ topic }) => topic !== announcement.topic), announcement];
      if (speaking) {
        const { announcement: current, sinceMs } = speaking;
        // The watchdog is a timer, and Android stops timers in the background.
        if (performance.now() - sinceMs > LONGEST_CLIP_MS) onFailure();
        else if (!fresh.some((announcement) => outranks(announcement, current))) return;
        else if (current.priority === 'low') waiting.unshift(current);
        stopSpeaking();
      }
      speakNext();
    },

    stop() {
      waiting = [];
      stopSpeaking();
    },
  };
}
