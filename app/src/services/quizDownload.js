import {QueryObserver} from '@tanstack/react-query';
import {packQuery} from '../hooks/useQuizPack';
import {i18n} from '../i18n';
import {queryClient} from './queryClient';

// Home's own requests go first.
const AFTER_START_MS = 3000;

const missingPack = () => ({...packQuery(i18n.language), enabled: query => !query.state.data});

/**
 * Downloads the quiz in the app's language if the phone lacks it, so that it plays offline even if
 * its tab was never opened. Returns the way to stop.
 */
export const watchQuizPack = () => {
  const observer = new QueryObserver(queryClient, missingPack());
  const followLanguage = () => observer.setOptions(missingPack());
  const timer = setTimeout(() => observer.subscribe(() => {}), AFTER_START_MS);
  i18n.on('languageChanged', followLanguage);
  return () => {
    clearTimeout(timer);
    i18n.off('languageChanged', followLanguage);
    observer.destroy();
  };
};
