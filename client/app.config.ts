import type { ExpoConfig } from 'expo/config';
import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

const FRAME_COLOR = '#004744';
const DARK_FRAME_COLOR = '#0B2B2A';
const ADAPTIVE_ICON = './assets/adaptive-icon.png';
const APPLICATION_ID = 'org.lessontracker.app';

/** expo-image-picker opens the camera on API level 28 and below only with the storage permission. */
const withLegacyStorageLimit: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    for (const { $: attributes } of manifestConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'].endsWith('_EXTERNAL_STORAGE'))
        Object.assign(attributes, {
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        });
    }
    return manifestConfig;
  });

const config: ExpoConfig = {
  name: 'Lesson Tracker',
  slug: 'lesson-tracker',
  scheme: 'lessontracker',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: {
      foregroundImage: ADAPTIVE_ICON,
      monochromeImage: ADAPTIVE_ICON,
      backgroundColor: FRAME_COLOR,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  // Static rendering erases text that is typed before hydration.
  web: { output: 'single' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    // `asyncRoutes` stays off: it renders nothing while a route downloads, and ignores `SuspenseFallback`.
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: FRAME_COLOR,
        dark: { backgroundColor: DARK_FRAME_COLOR },
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-background-task',
    [
      'expo-notifications',
      { icon: './assets/notification-icon.png', color: FRAME_COLOR, defaultChannel: 'default' },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Photograph lesson plans, the board or the work, not faces.',
        photosPermission: 'Choose photos of lesson plans, the board or the work.',
        microphonePermission: false,
      },
    ],
  ],
};

export default withLegacyStorageLimit(config);
