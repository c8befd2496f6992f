import { test as base, expect } from '@playwright/test';
import { createSandbox } from '../../server/src/__tests__/sandbox';

export { expect };

/**
 * Each test gets the built server as a process, with a database of its own, on the sample region.
 * `test.use({ settings: { REGION_DIR } })` changes its environment. `server.sentier(…)` runs a command on its data.
 */
export const test = base.extend({
  settings: [{}, { option: true }],

  async server({ settings }, provide) {
    const sandbox = await createSandbox({ REGION_DIR: '', DATABASE_URL: '', ...settings });
    try {
      await provide({ ...sandbox, ...(await sandbox.serve()) });
    } finally {
      await sandbox.close();
    }
  },

  baseURL: ({ server }, provide) => provide(server.url),

  async page({ page }, provide) {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    await provide(page);
    expect(uncaught).toEqual([]);
  },
});

/** Grants location, and puts the device at a position. */
export async function standAt(page, { lat, lng }, accuracy = 5) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng, accuracy });
}

/** Cuts off every API and tile request. Gives the function that brings them back. */
export async function cutNetwork(page) {
  const abort = (route) => route.abort('internetdisconnected');
  await page.context().route('**/api/**', abort);
  return () => page.context().unroute('**/api/**', abort);
}

/** Text on the screen in front. Screens further down the stack stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });
export const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
export const openTab = (page, name) => page.getByRole('tab', { name }).click();
