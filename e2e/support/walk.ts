// Walks the app along a line by setting the browser's position and clock, and listens to what it says.
import { expect, type Page } from '@playwright/test';
import type { Position } from '@sentier/core/geo/sphere';
import { cumulativeM, pointAt, type Trace } from '@sentier/core/geo/trace';
import { listedRoute } from './routes';

const ACCURACY_M = 5;

/** Runs in the page, before the app or after it. */
function installRig() {
  if (window.walkRig) return;
  const RealDate = Date;
  let aheadMs = Number(sessionStorage.getItem('walkRig.aheadMs'));
  const now = () => RealDate.now() + aheadMs;
  window.Date = new Proxy(RealDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length ? args : [now()], newTarget),
    get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
  });

  const { geolocation } = navigator;
  const watchPosition = geolocation.watchPosition.bind(geolocation);
  const clearWatch = geolocation.clearWatch.bind(geolocation);
  const watchers = new Map();
  geolocation.watchPosition = (onPosition, onError, options) => {
    const watcher = { onPosition, guiding: options?.enableHighAccuracy, last: null };
    const id = watchPosition(
      (position) => {
        watcher.last = position.coords;
        onPosition(position);
      },
      onError,
      options,
    );
    watchers.set(id, watcher);
    return id;
  };
  geolocation.clearWatch = (id) => {
    watchers.delete(id);
    clearWatch(id);
  };

  const clips = [];
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    const [, language, name] = /voice\/(\w+)\/(\w+)/.exec(this.src) ?? [];
    this.playbackRate = window.walkRig.clipRate;
    // Only a clip that the browser has decoded and started counts as heard.
    return play.call(this).then(() => void clips.push(`${language}/${name}`));
  };

  // expo-sqlite talks to its worker in requests and answers that share an ID.
  const storage = { pending: new Set(), onRequest: null, onIdle: null };
  const postMessage = Worker.prototype.postMessage;
  const noteAnswer = ({ data }) => {
    storage.pending.delete(data.id);
    // After the app, which may answer with its next request.
    scheduler.postTask(() => storage.pending.size === 0 && storage.onIdle?.());
  };
  Worker.prototype.postMessage = function (message, ...rest) {
    if (message?.isSync === false) {
      storage.pending.add(message.id);
      storage.onRequest?.(message);
      this.addEventListener('message', noteAnswer);
    }
    postMessage.call(this, message, ...rest);
  };

  window.walkRig = {
    storage,
    clips,
    clipRate: 1,
    guidedAt: () => [...watchers.values()].find(({ guiding }) => guiding)?.last,
    setClock(timeMs) {
      aheadMs = timeMs - RealDate.now();
      sessionStorage.setItem('walkRig.aheadMs', String(aheadMs));
    },
    deliver(coords) {
      for (const { onPosition } of watchers.values()) onPosition({ coords, timestamp: now() });
    },
  };
}

const coordsOf = ({ lat, lng }: Position, accuracy: number) => ({ latitude: lat, longitude: lng, accuracy });

/** Call it before Go. The browser is given location access, and stands at `start`. */
export async function createWalker(page: Page, start: Position) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation(coordsOf(start, ACCURACY_M));
  await page.addInitScript(installRig);
  if (page.url() !== 'about:blank') await page.evaluate(installRig);

  const guidanceHasFix = () => page.waitForFunction(() => window.walkRig.guidedAt());
  const wait = (sec: number) => page.evaluate((ms) => window.walkRig.setClock(Date.now() + ms), sec * 1000);

  return {
    /** Moves the page's clock on, with no fix. */
    wait,

    /** One fix, `afterSec` from now, through the browser's own geolocation. */
    async stepTo(position: Position, { afterSec = 5, accuracyM = ACCURACY_M } = {}) {
      await guidanceHasFix();
      await wait(afterSec);
      await page.context().setGeolocation(coordsOf(position, accuracyM));
      await page.waitForFunction(({ lat, lng }) => {
        const at = window.walkRig.guidedAt();
        return at.latitude === lat && at.longitude === lng;
      }, position);
    },

    /**
     * Walks the line from `fromM` to `toM` (backwards if that is less), at a steady speed. The fixes are handed over
     * inside the page, so an hour takes about a second; most cues are stale, and dropped, by the time they could play.
     */
    async walk(trace: Trace, { kmh = 4, everySec = 2, fromM = 0, toM = Infinity } = {}) {
      const along = cumulativeM(trace);
      const spanM = Math.min(toM, along[along.length - 1]) - fromM;
      const strides = Math.ceil(Math.abs(spanM) / ((kmh / 3.6) * everySec));
      const strideMs = (Math.abs(spanM) / strides / (kmh / 3.6)) * 1000;
      const fixes = Array.from({ length: strides + 1 }, (_, i) => {
        const point = pointAt(trace, along, fromM + (spanM * i) / strides);
        return { ...coordsOf(point, ACCURACY_M), altitude: point.ele ?? null, altitudeAccuracy: null };
      });
      await guidanceHasFix();
      await page.evaluate(
        ([fixes, strideMs]) => {
          const startMs = Date.now() + 1;
          fixes.forEach((coords, i) => {
            window.walkRig.setClock(startMs + Math.round(i * strideMs));
            window.walkRig.deliver(coords);
          });
        },
        [fixes, strideMs],
      );
      // The browser's own position follows, so that a reload finds the walker here.
      const { latitude, longitude } = fixes[strides];
      await page.context().setGeolocation({ latitude, longitude, accuracy: ACCURACY_M });
    },

    /** Waits until the database has answered every write, which a busy machine can delay. */
    stored: () => page.waitForFunction(() => window.walkRig.storage.pending.size === 0),

    /** Plays clips at eight times their speed, for a walk with many turns. */
    hurryClips: () => page.evaluate(() => (window.walkRig.clipRate = 8)),

    /** The clips played since the page loaded, such as `en/left_100`. */
    heard: (): Promise<string[]> => page.evaluate(() => window.walkRig.clips),
  };
}

/** A published route with its geometry and instructions. It is looked for around the sample village unless `near` is given. */
export async function routeNamed(server, title: string, near?: Position) {
  const { id } = await listedRoute(server, title, near);
  return (await fetch(`${server.url}/api/routes/${id}`)).json();
}

/** Taps Go on Pre-start, and waits for guidance. */
export async function tapGo(page: Page) {
  await page.getByRole('button', { name: 'Go', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
}

/** Stops and saves the walk in progress, arrived or not. */
export async function stopWalk(page: Page) {
  await page.getByRole('button', { name: 'Stop', exact: true }).click();
  await page.getByRole('button', { name: 'Finish and save' }).click();
}
