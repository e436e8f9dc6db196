import type { ExpoConfig } from 'expo/config';

const BRAND_COLOR = '#123F4D';
const LINKED_PATH_PREFIXES = ['/invite/', '/meetings/', '/availability'];

const bundleId = process.env.APP_BUNDLE_ID ?? 'app.pora.mobile';
const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const linkHosts = apiUrl ? [new URL(apiUrl).hostname] : [];

// Resolves from any workspace that reuses this configuration.
const getAssetPath = (name: string) => `../frontend/assets/${name}.png`;

const CALENDAR_USAGE = {
  en: 'Pora shows your events and avoids scheduling over them. Only busy times leave this phone.',
  pl: 'Pora pokazuje Twoje wydarzenia i omija je przy umawianiu spotkań. Telefon opuszczają tylko godziny zajętych terminów.',
};

function createIosStrings(calendarUsage: string) {
  return {
    ios: {
      NSCalendarsUsageDescription: calendarUsage,
      NSCalendarsFullAccessUsageDescription: calendarUsage,
    },
  };
}

const config: ExpoConfig = {
  name: 'Pora',
  slug: 'pora',
  scheme: 'pora',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon'),
  locales: { en: createIosStrings(CALENDAR_USAGE.en), pl: createIosStrings(CALENDAR_USAGE.pl) },
  ios: {
    bundleIdentifier: bundleId,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false } },
  },
  android: {
    package: bundleId,
    allowBackup: false,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon'),
      monochromeImage: getAssetPath('adaptive-icon'),
      backgroundColor: BRAND_COLOR,
    },
    // Without these, Android 12 and later may deliver a reminder after its event has started.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM', 'android.permission.USE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINKED_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { output: 'single', favicon: getAssetPath('favicon'), themeColor: BRAND_COLOR },
  plugins: [
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
    ['expo-calendar', { calendarPermission: CALENDAR_USAGE.en, remindersPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'pl'] }],
    ['expo-notifications', { icon: getAssetPath('notification-icon'), color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: getAssetPath('logo'), imageWidth: 120, backgroundColor: BRAND_COLOR },
    ],
    'expo-web-browser',
    '@react-native-community/datetimepicker',
  ],
  experiments: { reactCompiler: true },
};

export default config;
