// maplibre-react-native's own components run in tests; only its native views and modules are stood in for.
import { Image, TurboModuleRegistry } from 'react-native';

export const nativeMap = {
  setStop: jest.fn(),
  setSourceVisibility: jest.fn(),
  getViewState: async () => ({ bounds: [6, 45, 7, 46], zoom: 9, bearing: 0 }),
  getClusterExpansionZoom: jest.fn(async () => 13),
};

const realModule = TurboModuleRegistry.getEnforcing;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) =>
    name.startsWith('MLRN')
      ? new Proxy(nativeMap, { get: (known, key) => known[key] ?? (() => ({ remove() {} })) })
      : realModule(name),
  );
jest.mock('react-native/Libraries/ReactNative/RendererProxy', () => ({
  ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
  findNodeHandle: (view) => (view ? 1 : null),
}));
jest.spyOn(Image, 'resolveAssetSource').mockImplementation(() => ({ uri: 'asset.png', scale: 1 }));
