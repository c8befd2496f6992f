import type { Speaker } from './speakerTypes';

/** No clip is this long. One that has not ended by then never will, as when a phone call has paused it. */
const LONGEST_CLIP_MS = 7000;

/** Something to say: clips that play one after the other. */
export interface Announcement {
  /** A newer announcement on a topic replaces the one that is waiting. */
  topic: string;
  assets: number[];
  /** Goes first, and cuts short whatever is not urgent. */
  urgent: boolean;
  /** Asked when its turn comes, since the walker has moved on meanwhile. */
  stillTrue: () => boolean;
}

interface Announcer {
  announce(announcements: Announcement[]): void;
  stop(): void;
}

/** Speaks one clip at a time. A clip that fails is passed over: nothing here ever throws. */
export function createAnnouncer(speaker: Pick<Speaker, 'play'>): Announcer {
  let waiting: Announcement[] = [];
  let speaking: { urgent: boolean; sinceMs: number; stop: () => void } | null = null;

  function stopSpeaking(): void {
    const stop = speaking?.stop;
    speaking = null;
    try {
      stop?.();
    } catch {
      // The player is gone already.
    }
  }

  function speak([asset, ...rest]: number[], urgent: boolean): void {
    const turn = { urgent, sinceMs: performance.now(), stop: () => clearTimeout(watchdog) };
    const moveOn = (): void => {
      if (speaking !== turn) return;
      stopSpeaking();
      if (rest.length > 0) speak(rest, urgent);
      else speakNext();
    };
    const watchdog = setTimeout(moveOn, LONGEST_CLIP_MS);
    speaking = turn;
    try {
      const stopClip = speaker.play(asset, moveOn);
      turn.stop = () => {
        clearTimeout(watchdog);
        stopClip();
      };
    } catch {
      moveOn();
    }
  }

  function speakNext(): void {
    waiting = waiting.filter((announcement) => announcement.stillTrue());
    const next = waiting.find(({ urgent }) => urgent) ?? waiting[0];
    if (!next) return;
    waiting = waiting.filter((announcement) => announcement !== next);
    speak(next.assets, next.urgent);
  }

  return {
    announce(announcements) {
      const fresh = announcements.filter((announcement) => announcement.stillTrue());
      for (const announcement of fresh)
        waiting = [...waiting.filter(({ topic }) => topic !== announcement.topic), announcement];
      if (speaking) {
        // The watchdog is a timer, and Android stops timers in the background.
        const stuck = performance.now() - speaking.sinceMs > LONGEST_CLIP_MS;
        const outranked = !speaking.urgent && fresh.some(({ urgent }) => urgent);
        if (!stuck && !outranked) return;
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
