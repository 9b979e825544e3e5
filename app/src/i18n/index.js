import i18next from 'i18next';
import {initReactI18next} from 'react-i18next';
import {getLocales} from 'react-native-localize';
import {FALLBACK_LOCALE, LOCALES} from '../../../core/locales';
import {STRINGS} from './strings';

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  resources: Object.fromEntries(LOCALES.map(locale => [locale, {translation: STRINGS[locale]}])),
  lng: FALLBACK_LOCALE,
  fallbackLng: FALLBACK_LOCALE,
  initAsync: false,
  // React Native draws strings as text, so there is no markup to escape.
  interpolation: {escapeValue: false},
});

/** The first of the phone's languages that the app has. */
export const phoneLanguage = () =>
  getLocales().find(({languageCode}) => LOCALES.includes(languageCode))?.languageCode ??
  FALLBACK_LOCALE;

export const applyLanguage = locale => i18n.changeLanguage(locale ?? phoneLanguage());
