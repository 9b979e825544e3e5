import {z} from 'zod';
import {SESSION_TYPES} from '../sessions.js';
import {Colour, Id, Instant, Ms} from './common.js';
import {Track} from './live.js';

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
  startDate: z.iso.date().describe('The first day of the weekend'),
  raceDate: z.iso.date(),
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
  position: z.int(),
  points: z.number(),
  wins: z.int(),
  previousPosition: z.int().nullable().describe('After the round before'),
  finishes: z.array(z.int()).describe('Grand Prix wins, seconds, thirds…, for the countback'),
  history: z.array(z.object({eventId: Id, points: z.number()})).describe('Total after each round'),
});
