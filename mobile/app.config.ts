import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.perfora';
/** Both stores require a higher number for each upload. */
const BUILD_NUMBER = 1;
const LIGHT_BACKGROUND = '#F6F0E4';
const DARK_BACKGROUND = '#080E14';
const CAMERA_PERMISSION = 'Perfora uses the camera to photograph the stamps you want to identify.';
const PHOTOS_PERMISSION = 'Perfora opens only the stamp photos you choose to identify.';

const URL_VARIABLES = ['EXPO_PUBLIC_API_URL', 'EXPO_PUBLIC_TERMS_URL', 'EXPO_PUBLIC_PRIVACY_URL'];

/** What the server stores for an account, as Apple's `NSPrivacyCollectedDataType` suffixes. */
const COLLECTED_DATA_TYPES = [
  'EmailAddress',
  'UserID',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
];
/** The reason code for each restricted API category that React Native and Expo's modules call. */
const API_REASON_CODES = {
  DiskSpace: 'E174.1',
  FileTimestamp: 'C617.1',
  SystemBootTime: '35F9.1',
  UserDefaults: 'CA92.1',
};

/** Both platforms block plain HTTP in a release build. */
function validateUrlVariables(environment: NodeJS.ProcessEnv): void {
  for (const name of URL_VARIABLES) {
    const url = environment[name] ?? '';
    if (!url.startsWith('https://') || !URL.canParse(url)) {
      throw new Error(`${name} must be an HTTPS URL, got "${url}"; set it in mobile/.env`);
    }
  }
}

// Xcode and Gradle bundle a release with this command. `expo export` needs no configuration.
if (process.argv.includes('export:embed')) {
  validateUrlVariables(process.env);
}

const config: ExpoConfig = {
  name: 'Perfora',
  slug: 'perfora',
  scheme: 'perfora',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // A debug build loads its bundle from the local network over HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED_DATA_TYPES.map((dataType) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(API_REASON_CODES).map(([category, code]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [code],
      })),
    },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    // The server has the collection, and a backup would outlast the account's deletion.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: DARK_BACKGROUND,
    },
    // Expo's template and modules declare these. The system photo picker needs no storage access.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-apple-authentication',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
        // Omits Google's ML Kit. On Android this also needs `buildFromSource` in package.json.
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION,
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    // A right-to-left layout swaps `left` and `right`, which misplaces the crop and chart overlays.
    ['expo-localization', { supportsRTL: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 200,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['./plugins/with-async-storage-size', { megabytes: 200 }],
  ],
};

export default config;
