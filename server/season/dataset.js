/*
 * A dataset is whole seasons as plain data: the input of the operation 'season.import'. An F1DB
 * checkout is read into one, and the demo builds its own. Each season in it replaces what an
 * earlier dataset said of that year; other years are left alone.
 */
import {z} from 'zod';
import {Colour, Id, Instant, Ms} from '../../core/schemas/common.js';
import {Track} from '../../core/schemas/live.js';
import {Driver, Event, Result, Team} from '../../core/schemas/season.js';
import {SESSION_TYPES} from '../../core/sessions.js';

export const eventIdFor = (year, grandPrixId) => `${year}-${grandPrixId}`;

const ListedResult = Result.omit({
  sessionId: true,
  provisional: true,
  positionWithoutPenalties: true,
});
const ListedPitStop = z.object({number: z.int(), lap: z.int(), durationMs: Ms});
export const FanVote = z.object({driverId: Id, percentage: z.number()});

const ListedSession = z.object({
  type: z.enum(SESSION_TYPES),
  startUtc: Instant.nullable(),
  results: z.array(ListedResult).nullish().describe('The official classification, in order'),
  pitStops: z.array(ListedPitStop).nullish().describe("Served in place of the feed's"),
});

const ListedEvent = Event.omit({id: true, season: true, earlierPitLaneMs: true}).extend({
  sessions: z.array(ListedSession),
  fanVotes: z.array(FanVote).default([]).describe('The official Driver of the Day figures'),
  deductions: z
    .array(z.object({teamId: Id, points: z.number()}))
    .default([])
    .describe('Championship points taken from a team at this round'),
});

const ListedSeason = z.object({
  year: z.int().min(1950).max(9999),
  lineup: z
    .array(z.object({driverId: Id, teamId: Id, number: z.int().nullable()}))
    .default([])
    .describe('The race drivers, so that they are known before any session has run'),
  events: z.array(ListedEvent),
});

export const Dataset = z.object({
  drivers: z.array(Driver.pick({id: true, code: true, name: true, lastName: true})),
  teams: z.array(Team.extend({colour: Colour.nullable().describe("Null takes the feed's")})),
  layouts: z.array(z.object({id: Id, track: Track})),
  seasons: z.array(ListedSeason),
});

/** Every event of a dataset, with its id and season. */
export const eventsOf = ({seasons}) =>
  seasons.flatMap(({year, events}) =>
    events.map(event => ({...event, id: eventIdFor(year, event.grandPrixId), season: year})),
  );

/** Everything in a dataset that names a `driverId` and a `teamId`. */
export const seatsOf = dataset => [
  ...dataset.seasons.flatMap(season => season.lineup),
  ...eventsOf(dataset).flatMap(event => event.sessions.flatMap(session => session.results ?? [])),
];
