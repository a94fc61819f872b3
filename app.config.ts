import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.pinpost.mobile';
const ACCENT_COLOR = '#C8F43D';
const BRAND_COLOR = '#5B3CCB';

// Invite links and Plaid's redirect open the app from the API's host.
const APP_LINK_PATH_PREFIXES = ['/d/', '/plaid'];
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const appLinkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];

if (process.env.EAS_BUILD && !apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set in the build environment.');
}
if (process.env.EAS_BUILD_PLATFORM === 'android' && !process.env.GOOGLE_MAPS_API_KEY) {
  throw new Error('GOOGLE_MAPS_API_KEY is not set. Android map views crash without it.');
}

const cameraPermission =
  'Take photos and videos for your cards and replies, or a photo of your ID.';
const microphonePermission = 'Record voice messages and the sound of your videos.';
const faceIDPermission = 'Unlock Pinpost with Face ID.';

// The template and the libraries' manifests declare these for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_CONTACTS',
  // Push messages, the install referrer and launcher badges come with expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const COLLECTED_DATA_TYPES = [
  'Name',
  'PhoneNumber',
  'EmailAddress',
  'PhysicalAddress',
  'Contacts',
  'PhotosorVideos',
  'AudioData',
  'EmailsOrTextMessages',
  'OtherUserContent',
  'PaymentInfo',
  'PurchaseHistory',
  'OtherFinancialInfo',
  'PreciseLocation',
  'UserID',
  'OtherDataTypes',
  'CrashData',
];

// The reasons that the manifests of React Native and the Expo modules declare.
const ACCESSED_API_REASONS = {
  DiskSpace: ['E174.1', '85F4.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  SystemBootTime: ['35F9.1'],
  UserDefaults: ['CA92.1'],
};

const config: ExpoConfig = {
  name: 'Pinpost',
  slug: 'pinpost',
  scheme: 'pinpost',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED_API_REASONS).map(([name, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${name}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((name) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
        NSPrivacyCollectedDataTypeLinked: name !== 'CrashData',
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
    },
  },
  android: {
    package: APP_ID,
    // Cached cards hold redeem codes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: APP_LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-contacts',
      {
        contactsPermission:
          'Pick who a Drop is for. Your contacts leave your phone only if you import them.',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission,
        microphonePermission,
        photosPermission: 'Add your photos, videos and GIFs to a card.',
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    // The app is in English. A right-to-left device language would mirror keypads and code inputs.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Find places near you, and check in when you get to your gift.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        locationFullAccuracyPermission: false,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/notification-icon.png',
        color: BRAND_COLOR,
        enableRemoteNotifications: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#EEECFF',
        dark: { backgroundColor: '#15131C' },
      },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_API_KEY }],
    // The plugin uploads source maps and symbols, which fails a build that has no token.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default config;
