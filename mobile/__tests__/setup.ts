import { configure } from '@testing-library/react-native';
import '../lib/i18n';

configure({ asyncUtilTimeout: 30_000 });

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-sqlite', () => jest.requireActual('./sqliteStandIn'));
jest.mock('expo-secure-store', () => jest.requireActual('./secureStoreStandIn'));
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));
jest.mock('@expo/vector-icons/Ionicons', () => () => null);
