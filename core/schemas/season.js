import {z} from 'zod';
import {SESSION_TYPES} from '../sessions.js';
import {Colour, Id, Instant, Ms} from './common.js';
import {Track} from './live.js';

// A field that the first release lacked, whose backends and saved answers leave it out.
const added = schema => schema.nullable().default(null);

export const Session = z.object({
  id: Id,
  eventId: Id,
  type: z.enum(SESSION_TYPES),
  startUtc: Instant.nullable(),
  state: z.enum(['scheduled', 'live', 'finished', 'cancelled']),
  resultSource: z.enum(['provisional', 'official', 'operator']).nullable(),
  resultsAt: Instant.nullable().describe('When results first existed; a correction leaves it'),
  recorded: z.boolean().describe('Whether laps and frames are stored'),
});

export const Event = z.object({
  id: Id,
  season: z.int(),
  round: z.int().nullable(),
  name: z.string(),
  grandPrixId: Id,
  circuitId: Id,
  circuitName: z.string(),
  layoutId: Id,
  country: z.string(),
  countryCode: z.string().nullable().describe('ISO 3166-1 alpha-2'),
  startDate: z.iso.date().describe('The first day of the weekend, at the circuit'),
  raceDate: z.iso.date().describe('At the circuit'),
  lengthM: added(z.int()).describe('Of a lap'),
  turns: added(z.int()),
  laps: added(z.int()).describe("The Grand Prix's scheduled laps"),
  sprintLaps: added(z.int()).describe("The sprint's scheduled laps"),
  earlierPitLaneMs: added(Ms).describe('The median stop of the last earlier race at this circuit'),
  sessions: z.array(Session),
});

export const Team = z.object({id: Id, name: z.string(), colour: Colour});

export const Driver = z.object({
  id: Id,
  code: z.string(),
  name: z.string(),
  lastName: z.string(),
  number: z.int().nullable(),
  teamId: Id,
  reserve: z.boolean().describe('True for a driver entered in practice only'),
});

export const Season = z.object({year: z.int(), rounds: z.int()});

export const SeasonDetail = Season.extend({
  events: z.array(Event),
  drivers: z.array(Driver),
  teams: z.array(Team),
});

export const Circuit = Track.extend({id: Id, name: z.string(), layoutId: Id});

export const Result = z.object({
  sessionId: Id,
  driverId: Id,
  number: z.int(),
  teamId: Id,
  position: z.int().nullable(),
  time: Ms.nullable().describe('Race time, or the best lap outside races'),
  gapMs: Ms.nullable().describe('To first place; null for the winner and for lapped cars'),
  lapsDown: z.int(),
  points: z.number(),
  status: z.enum(['Finished', 'DNF', 'DNS', 'DSQ', 'NC']),
  reason: z.string().nullable(),
  laps: z.int(),
  provisional: z.boolean(),
  gridPosition: z.int().nullable().optional().describe('Races; null for a pit-lane start'),
  pitLaneStart: z.boolean().optional().describe('Races'),
  qualifyingPosition: z.int().nullable().optional().describe('Races; before any grid penalty'),
  gridPenalty: z
    .union([z.int(), z.literal('back')])
    .nullable()
    .optional()
    .describe('Races; in places'),
  timePenaltyMs: Ms.nullable().optional().describe('Races; added to the time, which includes it'),
  positionWithoutPenalties: z
    .int()
    .nullable()
    .optional()
    .describe('Races with a time penalty: the place with none added; null if times are missing'),
  bestLapMs: Ms.nullable().optional().describe('Races'),
  fastestLap: z.boolean().optional().describe('Races'),
  q1Ms: Ms.nullable().optional(),
  q2Ms: Ms.nullable().optional(),
  q3Ms: Ms.nullable().optional(),
});

export const Standing = z.object({
  season: z.int(),
  kind: z.enum(['driver', 'team']),
  refId: Id,
  teamId: added(Id).describe("A driver's team in the last race that these standings count"),
  lastEventId: added(Id).describe('The event of that race'),
  position: z.int(),
  points: z.number(),
  wins: z.int(),
  previousPosition: z.int().nullable().describe('After the round before'),
  finishes: z.array(z.int()).describe('Grand Prix wins, seconds, thirds…, for the countback'),
  history: z.array(z.object({eventId: Id, points: z.number()})).describe('Total after each round'),
  title: added(z.enum(['won', 'open', 'lost'])).describe('Null if the calendar is not known'),
  pointsLeft: added(z.number()).describe('The most that it can still score'),
});

const Outing = Result.pick({position: true, status: true, reason: true, points: true}).nullable();
const bothSides = schema => z.array(schema).length(2);

export const EntrantSeason = Standing.pick({season: true, kind: true, refId: true}).extend({
  rounds: z.array(
    z.object({
      eventId: Id,
      position: z.int().describe('In the championship, after this round'),
      points: z.number().describe('The total after this round'),
      cars: z.array(
        z.object({driverId: Id, teamId: Id, qualifying: Outing, sprint: Outing, race: Outing}),
      ),
    }),
  ),
  duels: z.array(
    z.object({
      teamId: Id,
      driverIds: bothSides(Id),
      rounds: z.int().describe('As team-mates'),
      qualifying: bothSides(z.int()).describe('Times ahead in Grand Prix qualifying'),
      race: bothSides(z.int()).describe('Times ahead in a Grand Prix'),
      points: bothSides(z.number()).describe('As team-mates, sprints included'),
    }),
  ),
});
