import { randomUUID } from 'node:crypto';
import { submission } from '../../server/src/submissions/__tests__/contribute';
import { createAccount, signInAs } from './account';
import { mapOf, tapMapAt } from './map';
import { button, expect, openTab, shown, standAt } from './test';

/** Three junctions of the sample valley, from the village outwards. */
export const JUNCTIONS = [
  { lat: 45.455929, lng: 1.925246 },
  { lat: 45.459335, lng: 1.925529 },
  { lat: 45.465344, lng: 1.943061 },
];

/** A new account, signed in on this page, with the device at `place`. Ends on Discover. */
export async function signInNew(page, server, { place = JUNCTIONS[0], ...account } = {}) {
  const user = await createAccount(server, account);
  await standAt(page, place);
  await signInAs(page, user);
  return user;
}

/** Submits a route through the API, and gives the stored version. */
export function submitAs(account, changes = {}, id = randomUUID()) {
  return account.call('PUT', `/api/my-routes/${id}`, submission({ geometry: JUNCTIONS, ...changes }));
}

export function approveAs(moderator, { versionId }) {
  return moderator.call('POST', `/api/moderation/versions/${versionId}/approve`);
}

/** From a tab. */
export async function openFromProfile(page, row) {
  await openTab(page, 'Profile');
  await button(page, row).click();
}

export async function backToTabs(page) {
  while (!(await page.getByRole('tab', { name: 'Profile' }).isVisible())) {
    const before = page.url();
    await button(page, 'Back').click();
    await expect(page).not.toHaveURL(before);
  }
}

/** Brings each place under the finger, as a user does by panning, and taps it. */
export async function tapAlong(page, places) {
  for (const place of places) {
    await expect.poll(() => mapOf(page).evaluate(({ maplibre }) => maplibre?.isMoving())).toBe(false);
    await mapOf(page).evaluate(({ maplibre }, center) => void maplibre.jumpTo({ center, zoom: 15 }), place);
    const before = await figure(page, 'Distance').getAttribute('aria-label');
    const isFirst = await shown(page, 'Tap the map where').isVisible();
    await tapMapAt(page, place);
    if (isFirst) await expect(shown(page, 'Tap further along')).toBeVisible();
    else await expect(figure(page, 'Distance')).not.toHaveAttribute('aria-label', before);
  }
}

/** From a tab to the drawing screen. */
export async function startDrawing(page) {
  await openFromProfile(page, /^Create/);
  await button(page, /^Draw on the map/).click();
  await expect(shown(page, 'Tap the map where')).toBeVisible();
}

export const figure = (page, label) => page.getByRole('group', { name: new RegExp(`^${label}:`) });
export const field = (page, name) => page.getByRole('textbox', { name, exact: true });
export const cardOf = (page, title) =>
  page.getByTestId('route-card').filter({ hasText: title }).filter({ visible: true });
