import {z} from 'zod';
import {Id} from '../../core/schemas/common.js';
import {
  Circuit,
  EntrantSeason,
  Result,
  Season,
  SeasonDetail,
  Standing,
} from '../../core/schemas/season.js';
import {describeSeason, listSeasons, loadSeason, readCircuit, readResults} from './queries.js';
import {readEntrantSeason, readStandings} from './standings.js';

const ById = z.object({id: Id});
const ByYear = z.object({
  year: z
    .string()
    .regex(/^\d{4}$/)
    .transform(Number),
});
const AsOf = z.object({
  after: Id.optional().describe('An event: the standings as they were after it'),
  without: Id.optional().describe('A session: the standings as they were before it'),
});

export const seasonRoutes = [
  {
    path: '/seasons',
    summary: 'The seasons, newest first',
    response: z.array(Season),
    handler: ({db}) => listSeasons(db),
  },
  {
    path: '/seasons/:year',
    summary: "A season's events with their sessions, and its drivers and teams",
    params: ByYear,
    response: SeasonDetail,
    // A session's state follows the clock, so only the stored rows are kept for longer.
    cacheMs: 250,
    handler: async ({db, params: {year}, remember}) =>
      describeSeason(await remember(`season ${year}`, () => loadSeason(db, year))),
  },
  {
    path: '/seasons/:year/standings',
    summary: "The drivers' standings, then the teams'",
    params: ByYear,
    query: AsOf,
    response: z.array(Standing),
    handler: ({db, params, query}) => readStandings(db, params.year, query),
  },
  {
    path: '/seasons/:year/standings/:kind/:refId',
    summary: "A driver's or team's season, round by round and against team-mates",
    params: ByYear.extend({kind: Standing.shape.kind, refId: Id}),
    query: AsOf,
    response: EntrantSeason,
    handler: ({db, params: {year, ...entrant}, query}) =>
      readEntrantSeason(db, year, entrant, query),
  },
  {
    path: '/circuits/:id',
    summary: "A circuit's outline",
    params: ById,
    query: z.object({layout: Id.optional().describe("An event's layoutId; the latest by default")}),
    response: Circuit,
    handler: ({db, params, query}) => readCircuit(db, params.id, query.layout),
  },
  {
    path: '/sessions/:id/results',
    summary: "A session's classification, in order; empty until there is one",
    params: ById,
    response: z.array(Result),
    handler: ({db, params}) => readResults(db, params.id),
  },
];
