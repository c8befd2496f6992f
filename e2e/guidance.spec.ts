import { bearingDeg, metresBetween, travel, turnDeg } from '@sentier/core/geo/sphere';
import { cumulativeM, pointAt } from '@sentier/core/geo/trace';
import { hasRealData, realData } from '../core/src/__tests__/realData';
import { baseMapOrigin, cameraOf, drawnIn, expectDrawn, mapOf } from './support/map';
import { button, cutNetwork, expect, shown, standAt, test } from './support/test';
import { createWalker, routeNamed, stopWalk, tapGo } from './support/walk';

const LANES = 'Ruelles de Saint-Exemple';
const LOOP = 'Tour du lac des Mirages';
const RIDGE = 'Dent de la Licorne';

const banner = (page) => page.getByTestId('instruction');
const figure = (page, label) =>
  page.getByRole('group', { name: new RegExp(`^${label}:`) }).filter({ visible: true });
const numberIn = async (locator) => Number((await locator.innerText()).split('\n')[0].replace(/[^\d.]/g, ''));
const openCard = (page, title) => page.getByTestId('route-title').filter({ hasText: title }).first().click();
const placeOn = ({ geometry }, atM) => pointAt(geometry, cumulativeM(geometry), atM);
/** A slow machine may take 30 s between two fixes, and rightly be told that the signal is weak. */
const cuesHeard = async (walker) => (await walker.heard()).filter((clip) => clip !== 'en/weak_gps');

async function downloadAtStart(page, server, title, near?) {
  const route = await routeNamed(server, title, near);
  const walker = await createWalker(page, route.start);
  await page.goto(`/route/${route.id}`);
  await button(page, /^Download/).click();
  await expect(shown(page, /Available offline/)).toBeVisible();
  return { route, walker };
}

async function startFromHome(page, route) {
  await page.goto('/');
  await openCard(page, route.title);
  await button(page, 'Start').click();
  await tapGo(page);
}

async function setOffOnLanes(page, server) {
  const route = await routeNamed(server, LANES);
  const walker = await createWalker(page, route.start);
  await page.goto(`/prestart/${route.id}`);
  await tapGo(page);
  return { route, walker };
}

async function setOffOffline(page, server, title, placeOf = ({ start }) => start) {
  const { route, walker } = await downloadAtStart(page, server, title);
  await cutNetwork(page);
  await standAt(page, placeOf(route));
  await page.goto(`/prestart/${route.id}`);
  await tapGo(page);
  return { route, walker };
}

/** The sheet rounds kilometres to one decimal. */
async function expectLeft(page, metres) {
  const [scale, toleranceM] = metres < 1000 ? [1, 15] : [1000, 65];
  const errorM = async () => Math.abs(scale * (await numberIn(figure(page, 'To go'))) - metres);
  await expect.poll(errorM).toBeLessThan(toleranceM);
}

test('acceptance 3: offline, the map comes from the pack and the first turn is spoken 100 m ahead', async ({
  page,
  server,
}) => {
  const { route, walker } = await downloadAtStart(page, server, LANES);

  await cutNetwork(page);
  const answered = [];
  page.on('response', (response) => response.url().includes('/api/') && answered.push(response.url()));
  await startFromHome(page, route);
  await expectDrawn(page, 'contours', 'village-label', 'near-ahead', 'trace-arrows', 'position-dot');
  expect(await baseMapOrigin(page)).toBe('pack');
  await expect(shown(page, /^No network$/)).toBeVisible();

  const [{ maneuver, distanceFromStartM: turnM }] = route.instructions;
  await walker.walk(route.geometry, { toM: turnM - 120 });
  await walker.stepTo(placeOn(route, turnM - 112));
  await expect(banner(page)).toContainText(/110\sm/);
  expect(await cuesHeard(walker)).toEqual(['en/started']);
  await walker.stepTo(placeOn(route, turnM - 105));
  await walker.stepTo(placeOn(route, turnM - 98));
  await expect.poll(() => cuesHeard(walker)).toEqual(['en/started', `en/${maneuver}_100`]);
  await expect(banner(page)).toContainText(new RegExp(`100\\sm.*${maneuver.split('_').pop()}`));

  await walker.walk(route.geometry, { fromM: turnM - 98, toM: turnM - 18 });
  await expect
    .poll(() => cuesHeard(walker))
    .toEqual(['en/started', `en/${maneuver}_100`, `en/${maneuver}_20`]);
  await expectDrawn(page, 'path', 'near-done', 'far-ahead');
  expect(answered).toEqual([]);
});

test('acceptance 4: three fixes 60 m off raise the banner and the sound, and 25 m clears it', async ({
  page,
  server,
}) => {
  const { route, walker } = await setOffOnLanes(page, server);
  await walker.walk(route.geometry, { toM: 250 });
  const heading = bearingDeg(placeOn(route, 220), placeOn(route, 280));
  const aside = (metres) => travel(placeOn(route, 250), heading - 90, metres);
  const alert = page.getByRole('alert').filter({ hasText: 'Off route' });

  await walker.stepTo(aside(60), { afterSec: 20 });
  await walker.stepTo(aside(61));
  await expect(banner(page)).not.toContainText('Off route');
  await walker.stepTo(aside(60));
  await expect(alert).toContainText(/60\sm.*The route lies north$/);
  await expect.poll(() => cuesHeard(walker)).toContain('en/off_route');
  await expectDrawn(page, 'back-wayBack');

  await walker.stepTo(aside(30), { afterSec: 20 });
  await expect(alert).toContainText(/30\sm/);
  await walker.stepTo(aside(22));
  await expect(alert).toBeHidden();
  await expect
    .poll(async () => (await cuesHeard(walker)).slice(-2))
    .toEqual(['en/off_route', 'en/back_on_route']);
});

test('acceptance 5: a card, Start and Go are the three taps from Home to guidance', async ({
  page,
  server,
}) => {
  const { route, walker } = await downloadAtStart(page, server, LANES);
  await startFromHome(page, route);
  await expect(banner(page)).toContainText('Turn right');
  await walker.walk(route.geometry, { toM: 200 });
  await expect.poll(() => numberIn(figure(page, 'Distance'))).toBeGreaterThan(190);
});

test('after a reload the walk resumes with its totals, and ends in a saved summary', async ({
  page,
  server,
}) => {
  const { route, walker } = await setOffOnLanes(page, server);
  await walker.walk(route.geometry, { toM: 900 });
  await button(page, 'Pause').click();
  await expect(banner(page)).toContainText('Paused');
  const totals = () =>
    Promise.all(['Time', 'Distance', 'Climbed'].map((name) => figure(page, name).innerText()));
  const before = await totals();

  await button(page, 'Leave this screen').click();
  await expect(shown(page, 'Your outing goes on')).toBeVisible();
  await walker.stored();
  await page.goto('/');
  await button(page, /Outing interrupted.*Resume/).click();
  await expect(banner(page)).toContainText('Paused');
  expect(await totals()).toEqual(before);
  // A toast shows under the banner, never on it.
  const [toast, sign] = await Promise.all(
    [shown(page, /^Recording stopped/), banner(page)].map((one) => one.boundingBox()),
  );
  expect(toast.y).toBeGreaterThan(sign.y + sign.height);

  await button(page, 'Resume').dblclick();
  await expect(banner(page)).not.toContainText('Paused');
  await button(page, 'Stop').click();
  await button(page, 'Keep going').click();
  await walker.walk(route.geometry, { fromM: 900 });
  await expect(banner(page)).toContainText('You have arrived');
  await button(page, 'Finish the outing').click();
  await expect(shown(page, 'Saved on this phone')).toBeVisible();
  await page.reload();
  // The summary rounds to 100 m, and the measured length may be 1% out.
  const shownM = 1000 * (await numberIn(figure(page, 'Distance')));
  expect(Math.abs(shownM - route.distanceM)).toBeLessThan(50 + 0.01 * route.distanceM);
  await expect(button(page, 'Leave a review')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /Outing/)).toBeHidden();
});

test('the map follows the walker until it is panned, and again once recentred', async ({ page, server }) => {
  const { route, walker } = await setOffOnLanes(page, server);
  const cameraOffM = async (atM) => metresBetween(await cameraOf(page), placeOn(route, atM));
  await walker.walk(route.geometry, { toM: 200 });
  // The camera moves in steps of 24 m.
  await expect.poll(() => cameraOffM(200)).toBeLessThan(24);

  await mapOf(page).dragTo(mapOf(page), {
    sourcePosition: { x: 200, y: 350 },
    targetPosition: { x: 200, y: 230 },
    steps: 5,
  });
  await expect(button(page, 'Recentre')).toBeVisible();
  await walker.walk(route.geometry, { fromM: 200, toM: 400 });
  await expect.poll(async () => (await drawnIn(page, 'far-done')).length).toBeGreaterThan(0);
  expect(await cameraOffM(400)).toBeGreaterThan(100);
  await button(page, 'Recentre').click();
  await expect.poll(() => cameraOffM(400)).toBeLessThan(24);

  const upDeg = () => mapOf(page).evaluate(({ maplibre }) => (maplibre.getBearing() + 360) % 360);
  const goingDeg = bearingDeg(placeOn(route, 390), placeOn(route, 410));
  await expectDrawn(page, 'position-facing');
  await button(page, 'Put my heading up').click();
  await expect.poll(async () => Math.abs(turnDeg(await upDeg(), goingDeg))).toBeLessThan(15);
  await button(page, 'Put north up').click();
  await expect.poll(upDeg).toBe(0);

  await walker.wait(31);
  await expect(shown(page, 'Weak GPS signal')).toBeVisible();
  await expect.poll(walker.heard).toContain('en/weak_gps');
});

test('refusing location disables Go until it is allowed, and a walk begun far off can be discarded', async ({
  page,
  server,
}) => {
  const route = await routeNamed(server, LANES);
  await page.goto(`/prestart/${route.id}`);
  // A headless browser refuses its own prompt.
  await button(page, 'Go').click();
  await expect(shown(page, 'Location is not allowed')).toBeVisible();
  await expect(button(page, 'Go')).toBeDisabled();

  await createWalker(page, travel(route.start, 180, 800));
  await button(page, 'Try again').click();
  await tapGo(page);
  await expect(banner(page)).toContainText(/Head for the startThe start lies north/);
  await expect(shown(page, 'Keep Sentier on screen')).toBeVisible();

  await button(page, 'Stop').click();
  await button(page, 'Discard').click();
  await expect(shown(page, 'Its track and its figures will be lost')).toBeVisible();
  await button(page, 'Discard').click();
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await expect(button(page, /Outing/)).toBeHidden();
});

test('offline, a missed fork is no change of direction, and the sheet and SOS tell where things stand', async ({
  page,
  server,
}) => {
  const { route, walker } = await setOffOffline(page, server, LANES);
  const forkM = route.instructions[0].distanceFromStartM;
  const fork = placeOn(route, forkM);
  const straightOn = [fork, travel(fork, bearingDeg(placeOn(route, forkM - 20), fork), 65)];
  await walker.walk(route.geometry, { toM: forkM });
  await walker.walk(straightOn);
  await expect(banner(page)).toContainText('Off route');
  await walker.walk(straightOn.toReversed());
  await walker.walk(route.geometry, { fromM: forkM, toM: forkM + 100 });
  await expectLeft(page, route.distanceM - forkM - 100);
  await expect.poll(walker.heard).toContain('en/back_on_route');
  expect(await walker.heard()).not.toContain('en/turned_around');

  const handle = await button(page, /what lies ahead/).boundingBox();
  await page.mouse.move(handle.x + 100, handle.y + 20);
  await page.mouse.down();
  await page.mouse.move(handle.x + 100, handle.y - 60, { steps: 8 });
  await page.mouse.up();
  const here = placeOn(route, forkM + 100);
  await expect(figure(page, 'Altitude')).toContainText(String(Math.round(here.ele)).slice(0, -1));
  await expect(shown(page, 'Next turns')).toBeVisible();
  await page.getByRole('switch', { name: 'Mute turn cues' }).click();
  await expect(page.getByRole('switch', { name: 'Mute turn cues' })).toBeChecked();

  await button(page, /^SOS/).click();
  await expect(figure(page, 'Decimal degrees')).toContainText(`${here.lat.toFixed(5)}° N`);
  await expect(button(page, 'Call 112')).toBeVisible();
});

test('offline, a loop joined midway ends where it was joined', async ({ page, server }) => {
  const { route, walker } = await setOffOffline(page, server, LOOP, (loop) => placeOn(loop, 1500));
  await walker.walk(route.geometry, { fromM: 1500 });
  await expectLeft(page, 1500);
  await walker.walk(route.geometry, { toM: 1400 });
  await expectLeft(page, 100);
  expect(await walker.heard()).not.toContain('en/arrived');
  await walker.walk(route.geometry, { fromM: 1400, toM: 1500 });
  await expect(banner(page)).toContainText('You have arrived');
  await expect.poll(walker.heard).toContain('en/arrived');
});

test('offline, a walker who sets off far away is led to the start with no alarm', async ({
  page,
  server,
}) => {
  const farOff = ({ start }) => travel(start, 90, 700);
  const { route, walker } = await setOffOffline(page, server, LANES, farOff);
  await expect(banner(page)).toContainText(/700\smHead for the startThe start lies west/);
  await expect.poll(walker.heard).toContain('en/approach_w');
  await expectDrawn(page, 'back-wayBack');
  await walker.walk([farOff(route), route.start]);
  await walker.walk(route.geometry, { toM: 150 });
  await expect(banner(page)).toContainText('Turn right');
  await expect.poll(() => cuesHeard(walker)).toEqual(['en/started', 'en/approach_w', 'en/route_reached']);
});

test('offline, an alpine ridge is shown and spoken on the way up and on the way down', async ({
  page,
  server,
}) => {
  const ridgeOf = ({ hazardSections }) => hazardSections.find(({ hazard }) => hazard === 'alpine');
  const { route, walker } = await setOffOffline(page, server, RIDGE, (climb) =>
    placeOn(climb, ridgeOf(climb).fromM - 300),
  );
  const { fromM, toM } = ridgeOf(route);
  const warnings = async () => (await walker.heard()).filter((clip) => clip === 'en/hazard_alpine').length;
  await walker.walk(route.geometry, { fromM: fromM - 300, toM: fromM - 80 });
  await expect(page.getByTestId('warning')).toContainText(/Alpine.*in 80\sm/);
  await expect.poll(warnings).toBe(1);
  await walker.walk(route.geometry, { fromM: fromM - 80, toM: toM + 300 });
  await walker.walk(route.geometry, { fromM: toM + 300, toM: toM + 80 });
  await expect(page.getByTestId('warning')).toContainText(/Alpine.*in 80\sm/);
  await expect.poll(warnings).toBe(2);
});

test.describe('in French', () => {
  test.use({ locale: 'fr-FR' });

  test('a simulated walk needs no location, strays on request, and is not saved', async ({
    page,
    server,
  }) => {
    const route = await routeNamed(server, LANES);
    const walker = await createWalker(page, route.start);
    await page.context().clearPermissions();
    await page.goto(`/prestart/${route.id}`);
    await button(page, 'Simuler cette sortie').click();
    await expect(banner(page)).toContainText('À droite');
    await page.getByRole('checkbox', { name: 'Dévier' }).click();
    await page.getByRole('radio', { name: '20×' }).click();
    await expect(banner(page)).toContainText('Hors itinéraire');
    await expect.poll(walker.heard).toContain('fr/off_route');
    await button(page, 'Arrêter').click();
    await button(page, 'Terminer la simulation').click();
    await expect(shown(page, 'Cette sortie était simulée')).toBeVisible();
    await page.reload();
    await expect(shown(page, 'Cette sortie est introuvable')).toBeVisible();
  });
});

test.describe('in Chamonix', () => {
  test.skip(!hasRealData, 'The real test data is absent');
  test.use({ settings: { REGION_DIR: realData('chamonix') } });

  test('Grand Balcon Sud is walked from start to finish offline, with every turn spoken', async ({
    page,
    server,
  }) => {
    const title = 'Grand Balcon Sud : de Planpraz au lac Blanc';
    const { route, walker } = await downloadAtStart(page, server, title, { lat: 45.9237, lng: 6.8694 });
    await cutNetwork(page);
    await startFromHome(page, route);
    await expectDrawn(page, 'path', 'contours', 'position-dot');
    expect(await baseMapOrigin(page)).toBe('pack');

    await walker.hurryClips();
    let fromM = 0;
    async function hear(clip, toM) {
      const heardBefore = (await walker.heard()).length;
      await walker.walk(route.geometry, { fromM, toM });
      await expect.poll(async () => (await walker.heard()).slice(heardBefore), `at ${toM} m`).toContain(clip);
      fromM = toM;
    }
    for (const { maneuver, distanceFromStartM: turnM } of route.instructions.slice(0, -1)) {
      if (turnM - fromM > 110) await hear(`en/${maneuver}_100`, turnM - 90);
      await hear(`en/${maneuver}_20`, turnM - 5);
    }
    await walker.walk(route.geometry, { fromM });
    await expect(banner(page)).toContainText('You have arrived');
    await expect.poll(walker.heard).toContain('en/arrived');
    expect((await walker.heard()).filter((clip) => /off_route|turned_around/.test(clip))).toEqual([]);

    await stopWalk(page);
    await expect(shown(page, 'Saved on this phone')).toBeVisible();
    expect(Math.abs((await numberIn(figure(page, 'Distance'))) * 1000 - route.distanceM)).toBeLessThan(
      route.distanceM * 0.03,
    );
    expect(Math.abs((await numberIn(figure(page, 'Elevation gain'))) - route.gainM)).toBeLessThan(
      route.gainM * 0.05,
    );
  });
});
