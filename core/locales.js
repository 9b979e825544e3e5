/** The languages of the app, quiz packs and subtitles, each under its own name. */
export const LANGUAGE_NAMES = {
  en: 'English',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
  pt: 'Português',
  zh: '中文',
  ja: '日本語',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
};

export const LOCALES = Object.keys(LANGUAGE_NAMES);
export const FALLBACK_LOCALE = 'en';
