import type { ExpoConfig } from 'expo/config';

import regions from './constants/region.json';
import english from './localization/en/permissions.json';
import spanish from './localization/es/permissions.json';
import portuguese from './localization/pt/permissions.json';

export type AppSettings = {
  firebase: { apiKey: string; projectId: string; appId: string };
  emulators?: { host: string; ports: Record<'auth' | 'firestore' | 'functions', number> };
  links: Record<'terms' | 'privacy' | 'support', string>;
  /** Where the server answers shared links. */
  linksUrl: string;
  sentryDsn?: string;
};

const DEMO_VALUES = {
  APP_ID: 'com.example.pilatesjobs',
  EAS_PROJECT_ID: '',
  FIREBASE_API_KEY: 'demo',
  FIREBASE_PROJECT_ID: 'demo-pilates-jobs',
  FIREBASE_APP_ID: 'demo',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  SUPPORT_URL: 'https://example.com/support',
};

/** Set by the demo and the tests. Any other build is a production one. */
const emulators: AppSettings['emulators'] = process.env.APP_EMULATORS
  ? JSON.parse(process.env.APP_EMULATORS)
  : undefined;

function productionValues() {
  const missing = Object.keys(DEMO_VALUES).filter((name) => !process.env[name]?.trim());
  if (missing.length > 0)
    throw new Error(
      `A production build needs ${missing.join(', ')}. See docs/deploying.md, or use npm run demo.`,
    );
  if (process.env.FIREBASE_PROJECT_ID?.startsWith('demo-'))
    throw new Error('A production build cannot use a demo- project.');
  return process.env as unknown as typeof DEMO_VALUES;
}

if (emulators && process.env.EAS_BUILD)
  throw new Error('A store build cannot use the emulators. Unset APP_EMULATORS.');
const values = emulators ? DEMO_VALUES : productionValues();

const linksUrl = emulators
  ? `http://${emulators.host}:${emulators.ports.functions}/${values.FIREBASE_PROJECT_ID}/${regions.functions}/links`
  : `https://${regions.functions}-${values.FIREBASE_PROJECT_ID}.cloudfunctions.net/links`;

/** What iOS says when it asks for a permission. Android has words of its own. */
const promptsIn = (prompts: typeof english) => ({
  ios: {
    NSLocationWhenInUseUsageDescription: prompts.location,
    NSPhotoLibraryUsageDescription: prompts.photos,
    NSCalendarsUsageDescription: prompts.calendar,
    NSCalendarsFullAccessUsageDescription: prompts.calendar,
    // Libraries link these APIs, so the store wants a text for each, though the app never asks.
    NSMotionUsageDescription: prompts.motion,
    NSCameraUsageDescription: prompts.camera,
    NSRemindersUsageDescription: prompts.reminders,
    NSRemindersFullAccessUsageDescription: prompts.reminders,
  },
});

const settings: AppSettings = {
  firebase: {
    apiKey: values.FIREBASE_API_KEY,
    projectId: values.FIREBASE_PROJECT_ID,
    appId: values.FIREBASE_APP_ID,
  },
  emulators,
  links: { terms: values.TERMS_URL, privacy: values.PRIVACY_URL, support: values.SUPPORT_URL },
  linksUrl,
  sentryDsn: emulators ? undefined : process.env.SENTRY_DSN,
};

const config: ExpoConfig = {
  name: 'Pilates Jobs',
  slug: 'pilates-jobs',
  version: '5.0.1',
  scheme: 'pilatesjobs',
  experiments: { reactCompiler: true },
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { en: promptsIn(english), es: promptsIn(spanish), 'pt-BR': promptsIn(portuguese) },
  ios: { bundleIdentifier: values.APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: values.APP_ID,
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: '#127a3e',
    },
    blockedPermissions: [
      'CAMERA',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/mark.png',
        imageWidth: 220,
        backgroundColor: '#127a3e',
        dark: { backgroundColor: '#102215' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: english.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: english.motion,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: english.photos,
        cameraPermission: english.camera,
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: english.calendar,

        remindersPermission: english.reminders,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: '#127a3e' }],
    ['expo-localization', { supportsRTL: false, supportedLocales: ['en', 'es', 'pt-BR'] }],
    '@react-native-community/datetimepicker',
    // The plugin uploads source maps, and fails the build without an account to upload them to.
    ...(process.env.SENTRY_ORG ? ['@sentry/react-native'] : []),
  ],
  extra: { settings, eas: { projectId: values.EAS_PROJECT_ID || undefined } },
};

export default config;
