import type { Language } from '@bjnav/core/rules';
import { getLocales } from 'expo-localization';
import { useAppSelector } from '@/app/hooks';
import type { RootState } from '@/app/store';
import type { Catalog } from './catalog';

/** The first of the device's preferred languages that the app has. */
const deviceLanguage: Language =
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find((code) => code === 'zh' || code === 'en') ?? 'en';

export const selectLanguage = (state: RootState): Language => state.settings.language ?? deviceLanguage;

export function useLanguage(): Language {
  return useAppSelector(selectLanguage);
}

export function useStrings<T>(catalog: Catalog<T>): T {
  return catalog[useLanguage()];
}
