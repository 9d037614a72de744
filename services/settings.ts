import Constants from 'expo-constants';

import type { AppSettings } from '@/app.config';

export const settings = Constants.expoConfig?.extra?.settings as AppSettings;

export const APP_VERSION = Constants.expoConfig?.version as string;
