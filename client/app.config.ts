import type { ExpoConfig } from 'expo/config';

const FRAME_COLOR = '#004744';
const APPLICATION_ID = 'org.lessontracker.app';

const config: ExpoConfig = {
  name: 'Lesson Tracker',
  slug: 'lesson-tracker',
  scheme: 'lessontracker',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: { package: APPLICATION_ID, googleServicesFile: process.env.GOOGLE_SERVICES_JSON },
  // Static rendering erases text that is typed before hydration.
  web: { output: 'single', themeColor: FRAME_COLOR },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    ['expo-router', { asyncRoutes: { web: 'production', default: false }, sitemap: false }],
    'expo-secure-store',
    'expo-background-task',
    ['expo-notifications', { color: FRAME_COLOR, defaultChannel: 'default' }],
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

export default config;
