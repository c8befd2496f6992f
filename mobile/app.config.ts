import type { ExpoConfig } from 'expo/config';
import { version } from '../package.json';
import en from './assets/locales/en.json';

const CANVAS = '#F4F0E8';
const ACTION = '#BF400B';
const APP_ID = 'fr.sentier.app';

const profile = process.env.EAS_BUILD_PROFILE ?? 'development';
if (profile !== 'development' && !process.env.EXPO_PUBLIC_SERVER_URL?.startsWith('https://')) {
  throw new Error('A release build needs EXPO_PUBLIC_SERVER_URL, starting with https://');
}

const ACCESSED_APIS = {
  UserDefaults: 'CA92.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  DiskSpace: 'E174.1',
};
const COLLECTED_DATA = [
  'EmailAddress',
  'Name',
  'UserID',
  'PreciseLocation',
  'Fitness',
  'PhotosorVideos',
  'OtherUserContent',
];
/** Libraries and Expo's template declare these. Photos come from the system's picker, which needs none. */
const UNUSED_PERMISSIONS = [
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

const config: ExpoConfig = {
  name: 'Sentier',
  slug: 'sentier',
  scheme: 'sentier',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  backgroundColor: CANVAS,
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { LSApplicationQueriesSchemes: ['maps', 'comgooglemaps', 'waze', 'om', 'osmandmaps'] },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_APIS).map(([category, reason]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [reason],
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/images/icon-foreground.png', backgroundColor: ACTION },
    // Tracks stay on the phone: they are not copied to a cloud backup.
    allowBackup: false,
    // The first shows the walk in progress. Without the second, Android refuses expo-task-manager's persisted jobs.
    permissions: ['android.permission.POST_NOTIFICATIONS', 'android.permission.RECEIVE_BOOT_COMPLETED'],
    blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/images/favicon.png', themeColor: CANVAS },
  // The motion, microphone and camera prompts never show. App Store Connect refuses a binary that links their APIs
  // without them (ITMS-90683), and `false` would remove only the text.
  plugins: [
    'expo-router',
    '@maplibre/maplibre-react-native',
    'expo-sqlite',
    './plugins/excludeFromBackup',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['fr', 'en'] }],
    ['expo-splash-screen', { image: './assets/images/splash.png', imageWidth: 160, backgroundColor: CANVAS }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: en.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: en.ios.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        motionUsagePermission: en.ios.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    './plugins/locationWithoutJobs',
    [
      'expo-audio',
      {
        enableBackgroundPlayback: true,
        microphonePermission: en.ios.NSMicrophoneUsageDescription,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: en.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: en.ios.NSCameraUsageDescription,
        microphonePermission: en.ios.NSMicrophoneUsageDescription,
      },
    ],
  ],
};

export default config;
