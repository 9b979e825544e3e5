import {z} from 'zod';
import {SESSION_TYPES} from '../sessions.js';
import {Colour, EpochMs, Id, Instant, Ms} from './common.js';
import {Moment} from './moments.js';

// Stored frames hold indexes into these lists: add at the end, and never reorder.
export const PHASES = ['notStarted', 'running', 'suspended', 'break', 'finished', 'final'];
export const FLAGS = ['green', 'yellow', 'sc', 'vsc', 'vscEnding', 'red'];
export const PATHS = ['track', 'pit', 'garage'];
export const CAR_STATES = ['running', 'stopped', 'retired', 'notStarted', 'knockedOut', 'finished'];
export const COMPOUNDS = ['soft', 'medium', 'hard', 'intermediate', 'wet'];
export const SEGMENT_COLOURS = ['none', 'yellow', 'green', 'purple'];

const Point = z.object({x: z.number(), y: z.number()});
const Share = z.number().min(0).max(1);

export const Track = z.object({
  outline: z
    .array(Point)
    .describe('Metres, y up, evenly spaced from the timing line in the direction of travel'),
  lengthM: z.number(),
  source: z.enum(['learned', 'f1db', 'schematic']),
  sectorBounds: z.array(Share).length(3).describe('Where each sector ends; thirds while unknown'),
  miniSectorCount: z.int().describe('0 until a session has run there'),
  miniSectorEnds: z.array(Share).nullable().describe('Null until learned from positions'),
  pitLane: z
    .object({
      entry: Share,
      exit: Share,
      timedFrom: Share.optional().describe('Where timing says that a car is in the pits'),
      timedTo: Share.optional().describe('Where timing says that it has left'),
      points: z.array(Point),
      estimated: z.boolean().optional().describe('A usual lane, until positions show the real one'),
    })
    .nullable()
    .describe('Points at even steps of lap share, from entry to exit'),
});

/** Where a fast lap will end up if the rest of it is as good as it should be. */
const Heading = z.object({
  lapMs: Ms.nullable(),
  position: z.int().nullable(),
  toBestMs: Ms.nullable().describe('Its gap so far to the best lap; negative is quicker'),
  toCutMs: Ms.nullable().describe('The same to the last lap that goes through'),
});

export const FrameCar = z.object({
  number: z.int(),
  place: z.number().nullable().describe('Laps done plus share of the lap; null means no dot'),
  path: z.enum(PATHS),
  state: z.enum(CAR_STATES),
  lap: z.int().describe('The lap the car is on'),
  miniSector: z.int().nullable().describe('The last one it completed, from 0'),
  gapToAheadMs: Ms.nullable(),
  gapToLeaderMs: Ms.nullable(),
  lapsDown: z.int(),
  lastLapMs: Ms.nullable(),
  bestLapMs: Ms.nullable().describe('In qualifying, of the last part that the car ran in'),
  compound: z.enum(COMPOUNDS).nullable(),
  tyreAge: z.int().nullable(),
  stops: z.int(),
  onFastLap: z.boolean(),
  segments: z
    .array(z.enum(SEGMENT_COLOURS))
    .describe('Mini-sector colours of this lap; empty in races and in the pits'),
  crossings: z
    .array(z.object({miniSector: z.int(), at: EpochMs}))
    .describe('Mini-sectors completed since the frame before'),
  sectorsMs: z
    .array(Ms.nullable())
    .default([])
    .describe('Outside races: the sector times of this lap so far, or of the lap just ended'),
  heading: Heading.nullable().default(null).describe('Outside races, while on a fast lap'),
});

const Weather = z.object({
  airC: z.number().nullable(),
  trackC: z.number().nullable(),
  windKph: z.int().nullable(),
  windFromDeg: z.int().nullable(),
  rain: z.boolean(),
});

export const Frame = z.object({
  t: EpochMs.describe("A whole second on the feed's clock"),
  phase: z.enum(PHASES),
  flag: z.enum(FLAGS),
  lap: z.int().nullable(),
  totalLaps: z.int().nullable(),
  part: z.int().nullable().describe('Of qualifying, 1 to 3'),
  cutoff: z.int().nullable().describe('How many cars go through to the next part'),
  remainingMs: Ms.nullable(),
  estimated: z.boolean().describe('Places come from timing, without positions'),
  cars: z.array(FrameCar).describe('In running order'),
  weather: Weather.nullable().default(null).describe('Null when the feed has none'),
  safetyCarPlace: z.number().nullable().default(null).describe('While positions have it on track'),
  ledOut: z
    .boolean()
    .default(false)
    .describe(
      'The safety car is leading the field from the pit lane to a start, whatever the flag',
    ),
});

export const RosterEntry = z.object({
  number: z.int(),
  driverId: Id,
  code: z.string(),
  name: z.string(),
  teamId: Id,
  teamName: z.string(),
  colour: Colour,
  gridPosition: z.int().nullable(),
});

export const ControlMessage = z.object({
  t: EpochMs,
  lap: z.int().nullable(),
  category: z.string(),
  flag: z.string().nullable(),
  text: z.string(),
});

export const FlagPeriod = z.object({
  flag: z.enum(FLAGS),
  from: EpochMs,
  to: EpochMs.nullable(),
  fromLap: z.int().nullable(),
  toLap: z.int().nullable(),
});

/** All that a run of frames needs beside the frames. A stored session's has the session's id. */
export const Timeline = z.object({
  id: Id,
  sessionId: Id,
  type: z.enum(SESSION_TYPES),
  eventName: z.string(),
  revision: z.int().describe('Rises when anything here changes, apart from fromT and toT'),
  trackRevision: z.int(),
  fromT: EpochMs.nullable(),
  toT: EpochMs.nullable(),
  startT: EpochMs.nullable().describe('Lights out, or the first green light'),
  roster: z.array(RosterEntry),
  messages: z.array(ControlMessage),
  flags: z.array(FlagPeriod),
  moments: z.array(Moment).default([]),
  lapLog: z
    .array(z.object({t: EpochMs, laps: z.array(z.array(z.int()))}))
    .default([])
    .describe("A race's laps that ended just before `t`, each [number, lap, race time]"),
});

export const AIRING_KINDS = ['live', 'replay'];

/** How a frame goes out to phones. */
export const Airing = z.object({
  timelineId: Id,
  sessionId: Id,
  kind: z.enum(AIRING_KINDS),
  speed: z.number().positive(),
  revision: z.int().describe("The timeline's"),
  lagMs: Ms.describe('How far behind the action the frame was when it went out'),
  ended: z.boolean().describe('True on the last frame'),
});

export const Status = z.object({
  serverTime: Instant,
  demo: z.boolean(),
  revision: z.int().describe('Rises when the calendar, results or content change'),
  pollMs: z.int().optional().describe('When to ask again: 5 s, or longer in a crowd'),
  spreadMs: z.int().optional().describe('Wait a random part of this before fetching what changed'),
  live: Airing.pick({sessionId: true, kind: true}).nullable(),
});
