import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { bestLanguage, type Language } from '@/localization';

/** Null follows the phone. It belongs to the phone and not to an account, so that it also holds when signed out. */
export const useLanguageChoice = create(
  persist(() => ({ chosen: null as Language | null }), {
    name: 'device/language',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function currentLanguage() {
  const { chosen } = useLanguageChoice.getState();
  return bestLanguage([chosen ?? '', ...getLocales().map(({ languageTag }) => languageTag)]);
}
