/* Model-written quiz prompts, episode titles, subtitles and calendar entries, a file for each language. */
import {createRequire} from 'node:module';
import {LOCALES} from '../../../core/locales.js';

const require = createRequire(import.meta.url);

/** A phrase with each `{name}` in it replaced by that value. */
export const phrase = (locale, key, values) =>
  require(`./${locale}.json`)[key].replace(/\{(\w+)\}/g, (_, name) => values[name]);

/** `{en: make('en'), fr: make('fr'), …}` */
export const inEveryLanguage = make =>
  Object.fromEntries(LOCALES.map(locale => [locale, make(locale)]));
