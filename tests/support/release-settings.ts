/** The settings of a production build, for a project that does not exist. */
export const PRODUCTION = {
  APP_EMULATORS: '',
  APP_ID: 'com.example.live',
  EAS_PROJECT_ID: 'eas',
  FIREBASE_API_KEY: 'key',
  FIREBASE_PROJECT_ID: 'live',
  FIREBASE_APP_ID: 'app',
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  SUPPORT_URL: 'https://example.com/support',
};
