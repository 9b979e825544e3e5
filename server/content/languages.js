import {LANGUAGE_NAMES, LOCALES} from '../../core/locales.js';

const ENGLISH_NAMES = new Intl.DisplayNames('en', {type: 'language'});

/** The locale that an operator means by "de", "DE", "de-AT", "German" or "Deutsch", if any. */
export const localeNamed = text => {
  const [name] = text.normalize('NFKC').toLowerCase().split(/[-_]/);
  return LOCALES.find(locale =>
    [locale, LANGUAGE_NAMES[locale], ENGLISH_NAMES.of(locale)].some(
      known => known.toLowerCase() === name,
    ),
  );
};
