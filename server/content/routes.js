import {z} from 'zod';
import {FALLBACK_LOCALE} from '../../core/locales.js';
import {Id} from '../../core/schemas/common.js';
import {DotdPoll, Episode, FanVote, QuizQuestion, Vote} from '../../core/schemas/content.js';
import {seasonOf} from '../../core/sessions.js';
import {officialFanVotes} from '../season/queries.js';
import {calendarRoute} from './calendarFeed.js';
import {listEpisodes} from './episodes/library.js';
import {localeNamed} from './languages.js';
import {serveMedia} from './media.js';
import {listPolls} from './polls.js';
import {drawOutline} from './quiz/outlines.js';
import {readPack} from './quiz/packs.js';
import {castVote} from './votes.js';

export const contentRoutes = [
  calendarRoute,
  {
    path: '/quiz/:locale',
    summary: 'The quiz questions in a language; English ones fill any gap',
    params: z.object({locale: z.string().transform(text => localeNamed(text) ?? FALLBACK_LOCALE)}),
    response: z.array(QuizQuestion),
    handler: context => readPack(context, context.params.locale),
  },
  {
    path: '/polls',
    summary: 'The Driver of the Day polls, newest race first',
    response: z.array(DotdPoll),
    // A poll closes by the clock.
    cacheMs: 1000,
    handler: listPolls,
  },
  {
    method: 'post',
    path: '/votes',
    summary: 'Casts a vote and gives its poll; 409 if this install has voted, 403 if it is closed',
    body: Vote,
    status: 201,
    atOnce: true,
    response: DotdPoll,
    handler: context => castVote(context, context.body),
  },
  {
    path: '/fan-votes',
    summary: "A season's official Driver of the Day figures, each race's winner first",
    query: z.object({season: z.coerce.number().int()}),
    response: z.array(FanVote),
    handler: async ({db, query, remember}) => {
      const votes = await remember('fan votes', () => officialFanVotes(db));
      return votes.filter(vote => seasonOf(vote.eventId) === query.season);
    },
  },
  {
    path: '/episodes',
    summary: 'The episodes, newest race first',
    response: z.array(Episode),
    handler: ({db}) => listEpisodes(db),
  },
  {
    path: '/media/quiz/:id.svg',
    summary: "A quiz question's picture",
    params: z.object({id: Id}),
    contentType: 'image/svg+xml',
    handler: context => drawOutline(context, context.params.id),
  },
  {
    path: '/media/:file',
    summary: "An episode's video (MP4), poster (JPEG) or subtitles (WebVTT), whole or by range",
    params: z.object({file: z.string().regex(/^\w{1,64}\.\w{3}$/)}),
    contentType: 'application/octet-stream',
    cacheMs: 0,
    atOnce: true,
    handler: serveMedia,
  },
];
