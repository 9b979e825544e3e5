import {z} from 'zod';
import {FALLBACK_LOCALE} from '../../core/locales.js';
import {ANSWER_COUNT} from '../../core/quiz.js';
import {Id} from '../../core/schemas/common.js';
import {Locale, QuizQuestion} from '../../core/schemas/content.js';
import {LIMITS} from '../limits.js';

const LONGEST_POLL_HOURS = 24 * 365;

const text = most => z.string().trim().min(1, 'it is empty').max(most, `over ${most} characters`);
const bytes = most =>
  z.instanceof(Uint8Array).refine(({length}) => length > 0 && length <= most, {
    error: `must be 1 to ${most} bytes`,
  });

const Answer = text(100);
const answersDiffer = ({correct, wrong}) =>
  new Set([correct, ...wrong].map(answer => answer.toLowerCase())).size === ANSWER_COUNT;

export const ImportedQuestion = QuizQuestion.pick({category: true, locale: true})
  .extend({
    origin: z.string().describe('Where it was read, for messages'),
    prompt: text(300),
    circuitId: text(100).nullable(),
    correct: Answer,
    wrong: z.array(Answer).length(ANSWER_COUNT - 1),
  })
  .refine(answersDiffer, 'two of the four answers are the same');

export const QuizImport = z.object({
  questions: z.array(ImportedQuestion),
  replace: z.boolean().default(false),
});

export const PollOpening = z.object({
  eventId: Id,
  hours: z.number().positive().max(LONGEST_POLL_HOURS).optional(),
});

export const PollClosing = z.object({eventId: Id, publish: z.boolean().default(false)});

/** `id` names a race or sprint, or an event, which stands for its race. */
export const EpisodeSubject = z.object({id: Id});

export const NewEpisode = EpisodeSubject.extend({
  title: z
    .partialRecord(Locale, text(200))
    .refine(titles => titles[FALLBACK_LOCALE], 'an English one is needed'),
  durationS: z.int32().positive(),
  video: bytes(LIMITS.videoBytes),
  poster: bytes(LIMITS.posterBytes),
  subtitles: z.partialRecord(Locale, z.string().min(1).max(LIMITS.subtitleBytes)),
});
