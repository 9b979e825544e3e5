import {z} from 'zod';
import {EpochMs, Id, Ms} from './common.js';
import {COMPOUNDS} from './live.js';

const Speed = z.int().nullable();

export const Lap = z.object({
  sessionId: Id,
  driverId: Id,
  lap: z.int(),
  timeMs: Ms.nullable(),
  timeEstimated: z
    .boolean()
    .optional()
    .describe("True for a race's first lap, whose time is worked out from the start signal"),
  s1Ms: Ms.nullable(),
  s2Ms: Ms.nullable(),
  s3Ms: Ms.nullable(),
  qSegment: z.enum(['Q1', 'Q2', 'Q3']).nullable(),
  deleted: z.boolean(),
  position: z.int().nullable().describe('At the end of the lap, in races'),
  pitIn: z.boolean(),
  pitOut: z.boolean(),
  endedAt: EpochMs.nullable(),
  speedsKph: z
    .object({i1: Speed, i2: Speed, fl: Speed, st: Speed})
    .nullish()
    .describe('At the ends of sectors 1 and 2, the finish line and the speed trap'),
  hasTelemetry: z.boolean(),
});

export const PitStop = z.object({
  sessionId: Id,
  driverId: Id,
  lap: z.int(),
  durationMs: Ms.describe('Time in the pit lane'),
  stationaryMs: Ms.nullish().describe('Time at a standstill, where the feed gives it'),
});

export const Stint = z.object({
  sessionId: Id,
  driverId: Id,
  compound: z.enum(COMPOUNDS).nullable(),
  fromLap: z.int(),
  toLap: z.int(),
  startAge: z.int().describe('Laps already on the tyres'),
});

export const TelemetrySample = z.object({
  distanceM: z.number(),
  timeMs: Ms.describe('Since the start of the lap'),
  speedKph: z.number(),
  throttle: z.number().min(0).max(100),
  brake: z.boolean(),
  gear: z.int(),
});
