import { getLocales } from 'expo-localization';

export const language: 'zh' | 'en' = getLocales()[0].languageCode === 'zh' ? 'zh' : 'en';

/** The strings of the device's language. A key that either language lacks is a type error. */
export function translated<Strings>(english: Strings, chinese: NoInfer<Strings>): Strings {
  return language === 'zh' ? chinese : english;
}
