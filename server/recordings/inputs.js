/* What the operator's commands send to the backend once the engine has run. */
import {z} from 'zod';
import {EpochMs, Id} from '../../core/schemas/common.js';
import {Timeline, Track} from '../../core/schemas/live.js';
import {Result} from '../../core/schemas/season.js';
import {Lap, PitStop, Stint} from '../../core/schemas/timing.js';
import {FrameBytes} from '../live/operations.js';

const CarNumber = z.int32().nonnegative();
const OWNER = {sessionId: true, driverId: true};

const Header = Timeline.pick({
  startT: true,
  messages: true,
  flags: true,
  moments: true,
  lapLog: true,
}).extend({
  roster: z.array(z.looseObject({number: CarNumber})),
});

/** `sessionId` is the operator's name for a feed, if one was given; `track` is the one learned. */
const Head = z.object({
  info: z.looseObject({}).nullable(),
  sessionId: Id.nullish(),
  header: Header,
  track: Track.nullable(),
  miniSectorCount: z.int32(),
});

const Frames = z.array(z.object({t: EpochMs, bytes: FrameBytes}));

const Car = z.object({
  number: CarNumber,
  laps: z.array(Lap.omit({...OWNER, hasTelemetry: true})),
  stints: z.array(Stint.omit(OWNER)),
  pitStops: z.array(PitStop.omit(OWNER)),
});

/** `classification` is null until the session is final. */
const Outcome = z.object({
  classification: z
    .array(Result.omit({...OWNER, teamId: true, points: true, provisional: true}))
    .nullable(),
  totalLaps: z.int().nullable(),
  cancelled: z.boolean(),
});

export const RecordingInput = z.object({
  id: Id,
  head: Head,
  frames: Frames,
  cars: z.array(Car),
  telemetry: z.array(
    z.object({number: CarNumber, lap: z.int32(), bytes: z.instanceof(Uint8Array)}),
  ),
  outcome: Outcome,
  journal: z.object({page: z.int32(), messages: z.string()}).nullable(),
});

/** Each item is checked as its turn comes, so that the checking never holds up a live frame. */
export const ImportInput = z.object({
  datasets: z.array(z.unknown()),
  recordings: z.array(z.unknown()),
  force: z.boolean().optional(),
});

/** A follower sends the head and the outcome only when they have changed. */
export const AppendInput = RecordingInput.partial({head: true, outcome: true}).extend({
  seen: z
    .object({importedAt: z.string().nullable()})
    .nullish()
    .describe('The stored recording that this adds to, if any'),
  isPoorer: z.boolean().optional().describe('Whether the stored telemetry is to stay'),
});

export const OneRecording = z.object({id: Id});

export const BookmarkInput = z.object({
  file: z.string().max(5000),
  bookmark: z.object({position: z.int().nonnegative(), ending: z.base64().max(2000)}).optional(),
});

export const ReplayInput = Timeline.pick({sessionId: true, type: true, eventName: true}).extend({
  layoutId: Id.nullish(),
  header: Header,
  track: Track.nullable(),
  frames: Frames,
});

export const ReplayFramesInput = z.object({id: Id, frames: Frames});
