import { nativeMap as native } from '../../../__tests__/nativeMap';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { positionOverlay, traceOverlay } from '../../../lib/map/overlays';
import { MapSurface } from '../MapSurface';

const HERE = { lat: 45.92, lng: 6.87 };
const PADDING = { top: 24, right: 24, bottom: 200, left: 24 };
const BASE = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  camera: { center: HERE },
  padding: PADDING,
  overlays: [],
  topOverlay: positionOverlay(null),
  isInteractive: true,
  lastView: null,
  sizeKey: '',
  showsFallback: false,
  onUserPan() {},
  onView() {},
};
const nativeViews = (name) =>
  screen.root.findAll(({ type }) => typeof type === 'string' && type.includes(name));
const emit = (view, handler, nativeEvent) =>
  act(async () => view.props[handler]({ nativeEvent, stopPropagation() {} }));

function show(props) {
  render(<MapSurface {...BASE} {...props} />);
  fireEvent(screen.root, 'layout');
  return (changed) => screen.rerender(<MapSurface {...BASE} {...props} {...changed} />);
}

beforeEach(() => native.setStop.mockClear());

test('the camera moves once the style has loaded, and then only when its target changes', async () => {
  const change = show({});
  expect(nativeViews('Camera')[0].props.initialViewState).toMatchObject({ center: [6.87, 45.92], zoom: 15 });
  const there = () => ({ camera: { center: { lat: 46, lng: 7 } }, padding: { ...PADDING } });
  change(there());
  expect(native.setStop).not.toHaveBeenCalled();

  await emit(nativeViews('MapView')[0], 'onDidFinishLoadingStyle');
  change(there());
  expect(native.setStop.mock.calls).toStrictEqual([
    [1, { center: [7, 46], bearing: 0, padding: PADDING, duration: 300, easing: 'ease' }],
  ]);

  change({ camera: null });
  change(there());
  expect(native.setStop).toHaveBeenCalledTimes(2);
});

test('a new size frames an extent again, and leaves the camera of a user alone', async () => {
  const change = show({ camera: { extent: [6, 45, 7, 46], bearingDeg: 90 } });
  await emit(nativeViews('MapView')[0], 'onDidFinishLoadingStyle');
  change({ sizeKey: 'larger' });
  expect(native.setStop.mock.calls).toEqual([
    [1, expect.objectContaining({ bounds: [6, 45, 7, 46], bearing: 90 })],
  ]);
  change({ sizeKey: 'smaller', camera: null });
  expect(native.setStop).toHaveBeenCalledTimes(1);
});

test('a map with no camera opens on what the last one showed', () => {
  show({ camera: null, lastView: { center: HERE, zoom: 12.5, bearingDeg: 30, extent: [6, 45, 7, 46] } });
  expect(nativeViews('Camera')[0].props.initialViewState).toMatchObject({
    center: [6.87, 45.92],
    zoom: 12.5,
    bearing: 30,
  });
});

test("the first view is reported, and the server's tiles are shown on request", async () => {
  const onView = jest.fn();
  const change = show({ onView });
  await emit(nativeViews('MapView')[0], 'onDidFinishLoadingStyle');
  expect(onView).toHaveBeenCalledWith(expect.objectContaining({ zoom: 9, extent: [6, 45, 7, 46] }));
  change({ showsFallback: true });
  expect(native.setSourceVisibility).toHaveBeenLastCalledWith(1, true, 'fallback', null);
});

test('a position that faces north has its cone, and clusters are drawn above it', () => {
  const pins = { id: 'pins', data: {}, layers: [{ id: 'count', type: 'circle' }], cluster: {} };
  show({ topOverlay: positionOverlay({ ...HERE, facingDeg: 0 }), overlays: [pins] });
  const { features } = JSON.parse(nativeViews('GeoJSONSource')[0].props.data);
  expect(features.map(({ properties }) => properties)).toContainEqual({ role: 'facing', facingDeg: 0 });
  const top = nativeViews('Layer').at(-1).props;
  expect([top.id, top.beforeId]).toEqual(['count', undefined]);
});

test.each([
  ['android', { userInteraction: true, animated: false }, 1],
  ['android', { userInteraction: true, animated: true }, 0],
  ['ios', { userInteraction: true, animated: true }, 1],
  ['ios', { userInteraction: false, animated: true }, 0],
])('on %s, a move of %j counts as %i pan', async (system, event, pans) => {
  jest.replaceProperty(Platform, 'OS', system);
  const onUserPan = jest.fn();
  show({ onUserPan });
  await emit(nativeViews('MapView')[0], 'onRegionWillChange', event);
  expect(onUserPan).toHaveBeenCalledTimes(pans);
});

test('a trace goes under the live position, and a new fix does not serialise it again', () => {
  const trace = traceOverlay([HERE, { lat: 45.93, lng: 6.88 }]);
  const toJSON = jest.fn(() => trace.data);
  const change = show({ overlays: [{ ...trace, data: { toJSON } }] });
  change({ topOverlay: positionOverlay({ ...HERE, accuracyM: 12 }) });
  expect(toJSON).toHaveBeenCalledTimes(1);
  const layers = nativeViews('Layer').map(({ props }) => props);
  expect(layers.find(({ id }) => id === 'trace-line')).toMatchObject({
    source: 'trace',
    beforeId: 'position-halo',
  });
  expect(JSON.parse(nativeViews('GeoJSONSource')[0].props.data).features).toHaveLength(2);
});

test('a tap goes to the nearest pin, or opens a cluster', async () => {
  const pin = (lng, properties) => ({
    type: 'Feature',
    properties,
    geometry: { type: 'Point', coordinates: [lng, 45] },
  });
  const features = [pin(6, { id: 'west' }), pin(6.01, { id: 'east' }), pin(6.02, { cluster_id: 7 })];
  const [onPress, onUserPan] = [jest.fn(), jest.fn()];
  show({
    onUserPan,
    overlays: [
      { id: 'pins', data: features[0], layers: [], cluster: { radiusPt: 40, maxZoom: 14 }, onPress },
    ],
  });
  const source = nativeViews('GeoJSONSource')[1];

  await emit(source, 'onPress', { features, lngLat: [6.009, 45] });
  await emit(source, 'onPress', { features, lngLat: [6.019, 45] });
  expect(onPress.mock.calls).toEqual([[features[1]]]);
  expect(onUserPan).toHaveBeenCalledTimes(1);
  expect(native.setStop).toHaveBeenCalledWith(1, expect.objectContaining({ center: [6.02, 45], zoom: 13 }));
});
