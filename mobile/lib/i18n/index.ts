// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { LANGUAGES, type Language } from '@sentier/core/language';
import * as en from './en';
import * as fr from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const isOurs = (code: string | null): code is Language => LANGUAGES.some((ours) => ours === code);

/** The first of the device's languages that Sentier speaks, else English. */
export const language: Language =
  getLocales()
    .map(({ languageCode }) => languageCode)
    .find(isOurs) ?? 'en';

/** For code outside React. Components use `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: language,
  resources: { en: { translation: { ...en } }, fr: { translation: { ...fr } } },
  initAsync: false,
  // React shows strings as text already.
  interpolation: { escapeValue: false },
});
