import {z} from 'zod';
import {LOCALES} from '../locales.js';
import {ANSWER_COUNT, QUESTION_CATEGORIES} from '../quiz.js';
import {Id, Instant} from './common.js';

export const Locale = z.enum(LOCALES);

const MediaPath = z
  .string()
  .regex(/^\/media\/[\w/-]+\.\w+$/)
  .describe('A path on this backend');

export const QuizQuestion = z.object({
  id: Id,
  category: z.enum(QUESTION_CATEGORIES),
  locale: Locale,
  prompt: z.string(),
  imageUrl: MediaPath.nullable(),
  options: z.array(z.string()).length(ANSWER_COUNT),
  correctIndex: z.int().nonnegative().lt(ANSWER_COUNT),
});

export const DotdPoll = z.object({
  eventId: Id,
  state: z.enum(['closed', 'open', 'published']),
  opensAt: Instant,
  closesAt: Instant,
  tallies: z.record(Id, z.int()).describe('Votes by driver; one with none is left out'),
});

export const Vote = z.object({eventId: Id, driverId: Id, installId: z.guid()});

export const FanVote = z.object({eventId: Id, driverId: Id, percentage: z.number().nullable()});

export const Episode = z.object({
  id: Id.describe('That of the race or sprint it tells'),
  eventId: Id,
  title: z.record(z.string(), z.string()).describe('By language; English is always there'),
  videoUrl: MediaPath,
  posterUrl: MediaPath,
  subtitleUrls: z.record(z.string(), MediaPath).describe('WebVTT files, by language'),
  durationS: z.int(),
  publishedAt: Instant,
});
