import {z} from 'zod';
import {Track} from '../../../core/schemas/live.js';
import {Result} from '../../../core/schemas/season.js';

const MOST_CARS = 99;

const Text = z.string().trim().min(1).max(200);
const TypedId = Text.toLowerCase();
const NoSeason = TypedId.regex(/\D/, 'name an event or a session, not a whole season');

export const Scope = z.object({id: TypedId.optional()});
export const Subject = z.object({id: NoSeason});
export const Restoral = Subject.extend({time: z.boolean().default(false)});
export const Move = Subject.extend({start: Text.describe('As typed, with its time zone')});
export const Addition = Move.extend({
  circuit: Text.optional(),
  name: Text.optional(),
  round: z.coerce.number().int().min(1).max(99).optional(),
});

const ResultRow = Result.pick({
  position: true,
  number: true,
  laps: true,
  lapsDown: true,
  time: true,
  gapMs: true,
  points: true,
  gridPosition: true,
  pitLaneStart: true,
  q1Ms: true,
  q2Ms: true,
  q3Ms: true,
})
  .extend({driver: Text, team: Text, reason: Text})
  .partial()
  .extend({
    origin: z.string().describe('Where it was read, for messages'),
    status: Result.shape.status,
  });

export const Correction = Subject.extend({
  rows: z.array(ResultRow).min(1).max(MOST_CARS, `a classification has ${MOST_CARS} cars at most`),
  dropMissing: z.boolean().default(false),
});

export const CircuitChoice = z.object({id: TypedId.describe('A circuit, a layout or an event')});
export const CircuitSetting = CircuitChoice.extend({
  start: z.number().min(0).max(100).optional().describe('Per cent along the outline'),
  direction: z.enum(['clockwise', 'anticlockwise']).optional(),
  track: Track.optional().describe("The operator's own drawing"),
  reset: z.boolean().optional(),
}).refine(
  ({start, direction, track, reset}) => start !== undefined || direction || track || reset,
  'Give --outline, --start, --direction or --reset',
);
