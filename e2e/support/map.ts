import { expect } from './test';

/** The map of the screen in front. */
export const mapOf = (page) => page.locator('.maplibregl-map').filter({ visible: true }).last();

/** The features that the renderer has really drawn in a layer, as `{ geometry, properties }`. */
export function drawnIn(page, layerId) {
  return mapOf(page).evaluate(({ maplibre }, id) => {
    if (!maplibre?.getLayer(id)) return [];
    return maplibre
      .queryRenderedFeatures({ layers: [id] })
      .map(({ geometry, properties }) => ({ geometry, properties }));
  }, layerId);
}

/** Waits until each layer has drawn something. A label counts only once its glyphs are loaded and it is placed. */
export async function expectDrawn(page, ...layerIds) {
  for (const id of layerIds) {
    await expect.poll(async () => (await drawnIn(page, id)).length, `layer ${id} draws`).toBeGreaterThan(0);
  }
}

/** Waits until each map in view has loaded its style and its base tiles. */
export function mapsDrawn(page) {
  return page.waitForFunction(() =>
    [...document.querySelectorAll('[data-testid=trail-map]')]
      .filter((frame) => frame.checkVisibility())
      .map((frame) => frame.querySelector('.maplibregl-map')?.maplibre)
      .every(
        (map) => map?.getLayersOrder().length && (!map.getSource('outdoor') || map.isSourceLoaded('outdoor')),
      ),
  );
}

/** Where the base map's tiles come from: `pack`, `server` or `nowhere`. */
export function baseMapOrigin(page) {
  return mapOf(page).evaluate(({ maplibre }) => {
    const [address] = maplibre?.getSource('outdoor')?.tiles ?? [];
    return !address ? 'nowhere' : address.startsWith('pack://') ? 'pack' : 'server';
  });
}

export function cameraOf(page) {
  return mapOf(page).evaluate(({ maplibre }) => ({ ...maplibre.getCenter(), zoom: maplibre.getZoom() }));
}

/** Clicks a place on the map, once the map has stopped moving. */
export async function tapMapAt(page, { lat, lng }) {
  await expect.poll(() => mapOf(page).evaluate(({ maplibre }) => maplibre?.isMoving())).toBe(false);
  const position = await mapOf(page).evaluate(
    ({ maplibre }, at) => ({ ...maplibre.project(at) }),
    [lng, lat],
  );
  await mapOf(page).click({ position });
}
