import { readConfig } from '../../server/src/config';
import { openDatabase } from '../../server/src/db/open';
import { mapOf } from './map';
import { button, expect } from './test';

/** Writes to the running server's database, as another process would. */
export async function inDatabase(server, write) {
  const db = await openDatabase(readConfig(server.env));
  await write(db).finally(() => db.destroy());
}

export const cardTitles = (page) => page.getByTestId('route-title').filter({ visible: true });
export const option = (page, label) => page.getByRole('checkbox', { name: new RegExp(`^${label}(,|$)`) });
export const openFilters = (page) => button(page, /^Filters/).click();
export const placeBar = (page) => page.getByTestId('place-bar').filter({ visible: true });
export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export async function searchPlace(page, text, suggestion) {
  await placeBar(page).click();
  await page.getByRole('textbox', { name: 'Place or postal code' }).fill(text);
  await button(page, suggestion).click();
}

/** The GeoJSON that the map was given for an overlay. */
export function overlayData(page, id) {
  return mapOf(page).evaluate(({ maplibre }, source) => maplibre?.getSource(source)?.getData(), id);
}

/** Home's count and the map's pins. */
export async function expectTotal(page, total) {
  await expect(heading(page, `${total.toLocaleString('en')} route${total === 1 ? '' : 's'}`)).toBeVisible();
  await expect.poll(async () => (await overlayData(page, 'pins'))?.features.length).toBe(total);
}
