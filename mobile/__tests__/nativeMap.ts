// maplibre-react-native's own components run in tests; only its native views and modules are stood in for.
import { TurboModuleRegistry } from 'react-native';

export const nativeMap = { setStop: jest.fn(), getClusterExpansionZoom: jest.fn(async () => 13) };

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
