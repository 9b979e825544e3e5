import {useTranslation} from 'react-i18next';
import {useQuery} from '@tanstack/react-query';
import {z} from 'zod';
import {FALLBACK_LOCALE} from '../../../core/locales';
import {QuizQuestion} from '../../../core/schemas/content';
import {requestJson, requestText} from '../services/api';

const Questions = z.array(QuizQuestion);

/** A pack counts as downloaded only with all its pictures, so that it is whole offline. */
const downloadPack = async ({client, queryKey: [kind, locale]}) => {
  const questions = await requestJson(`/quiz/${locale}`, Questions);
  const packs = client.getQueriesData({queryKey: [kind]});
  const known = Object.assign({}, ...packs.map(([, pack]) => pack?.pictures));
  const addresses = new Set(questions.map(question => question.imageUrl).filter(Boolean));
  const pictures = await Promise.all(
    [...addresses].map(async address => [address, known[address] ?? (await requestText(address))]),
  );
  return {locale, questions, pictures: Object.fromEntries(pictures)};
};

export const packQuery = locale => ({queryKey: ['quiz', locale], queryFn: downloadPack});

/**
 * The quiz in the app's language: `{locale, questions, pictures}`, with SVG text by address. A saved
 * English pack stands in for one that cannot be downloaded.
 */
export const useQuizPack = () => {
  const {i18n} = useTranslation();
  const own = useQuery(packQuery(i18n.language));
  const english = useQuery({...packQuery(FALLBACK_LOCALE), enabled: false});
  // Unlike `isError`, this holds while the download is tried again.
  const failed = !own.data && own.errorUpdateCount > 0;
  return failed && english.data ? english : own;
};
