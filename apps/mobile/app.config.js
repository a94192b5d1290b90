const APP_ID = process.env.APP_ID || 'app.tendril.mobile';
const LIGHT_BACKGROUND = '#FBF8FC';
const DARK_BACKGROUND = '#17111A';
const ICON_BACKGROUND = '#B5E3CB';
const PRIMARY_COLOR = '#6A2F7A';

const LINKED_DATA_TYPES = [
  'EmailAddress',
  'Name',
  'UserID',
  'Health',
  'SensitiveInfo',
  'OtherUserContent',
  'AudioData',
  'Contacts',
  'CoarseLocation',
  'PurchaseHistory',
  'ProductInteraction',
];

// Apple's reason codes for the APIs that React Native, AsyncStorage and the Expo modules call.
const API_REASONS = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1'],
  SystemBootTime: ['35F9.1'],
  DiskSpace: ['E174.1'],
};

const UNUSED_ANDROID_PERMISSIONS = [
  // From the project template, expo-file-system and expo-screen-capture.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // The install referrer of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Push messages and launcher badges of expo-notifications. Reminders are local and set no badge.
  'com.google.android.c2dm.permission.RECEIVE',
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

const privacyManifests = {
  NSPrivacyTracking: false,
  NSPrivacyCollectedDataTypes: [...LINKED_DATA_TYPES, 'CrashData'].map((dataType) => ({
    NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
    NSPrivacyCollectedDataTypeLinked: LINKED_DATA_TYPES.includes(dataType),
    NSPrivacyCollectedDataTypeTracking: false,
    NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
  })),
  NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([category, reasons]) => ({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    NSPrivacyAccessedAPITypeReasons: reasons,
  })),
};

/** The plugin throws without a URL scheme, which is the iOS client id reversed. */
function listGoogleSignInPlugins() {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return [];
  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

/**
 * `assetDirectory` is relative to the Expo project, which differs for the dev app.
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = ({ assetDirectory = './assets' }) => ({
  name: 'Tendril',
  slug: 'tendril',
  scheme: 'tendril',
  version: require('./package.json').version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${assetDirectory}/icon.png`,
  ios: {
    bundleIdentifier: APP_ID,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests,
  },
  android: {
    package: APP_ID,
    // AsyncStorage holds messages unencrypted.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: `${assetDirectory}/adaptive-icon.png`,
      monochromeImage: `${assetDirectory}/monochrome-icon.png`,
      backgroundColor: ICON_BACKGROUND,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    // An app built with the iOS 27 SDK is terminated at launch unless it adopts scenes.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-apple-authentication',
    // The interface is in English only, so it is never mirrored.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: `${assetDirectory}/splash.png`,
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { backgroundColor: DARK_BACKGROUND },
      },
    ],
    [
      'expo-audio',
      {
        microphonePermission:
          'Tendril listens only while you record a message, so that it can turn your words into text.',
        enableBackgroundPlayback: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'Tendril uses Face ID to keep your chats and journal private.' },
    ],
    [
      'expo-notifications',
      { icon: `${assetDirectory}/notification-icon.png`, color: PRIMARY_COLOR },
    ],
    ...listGoogleSignInPlugins(),
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
});
