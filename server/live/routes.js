import {hash} from 'node:crypto';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {z} from 'zod';
import {decodeFrame} from '../../core/frameCodec.js';
import {EpochMs, Id} from '../../core/schemas/common.js';
import {Airing, Frame, FrameCar, Status, Timeline, Track} from '../../core/schemas/live.js';
import {Moment} from '../../core/schemas/moments.js';
import {pointAt} from '../../core/track.js';
import {notFound} from '../errors.js';
import {sessionEntries, sessionExists, timelineTrack} from '../season/recordings.js';
import {framesByMinute, startOfFrames} from './storedFrames.js';
import {readTimeline} from './timelines.js';

const BYTES = 'application/octet-stream';
const NAMES_KEPT_MS = 3_600_000;
const ById = z.object({id: Id});
const When = z
  .string()
  .transform(text => (/^\d+$/.test(text) ? Number(text) : Date.parse(text)))
  .pipe(EpochMs)
  .describe('Epoch milliseconds, or an ISO 8601 instant');
const Span = z.object({from: When.optional(), to: When.optional()});

const NamedFrame = Frame.extend({
  sessionId: Id,
  cars: z.array(
    FrameCar.extend({
      driverId: Id.nullable(),
      position: z.int(),
      x: z.number().nullable(),
      y: z.number().nullable(),
    }),
  ),
});

const required = (row, id) => {
  if (!row) throw notFound(`frames are stored for ${id}`);
  return row;
};

const requireSession = async (db, id) => {
  if (!(await sessionExists(db, id))) throw notFound(`session ${id}`);
};

/** The header, with drivers as the season names them now: F1DB may have come after the feed. */
const describeTimeline = async (db, id) => {
  const {layoutId, ...timeline} = required(await readTimeline(db, id), id);
  const entries = await sessionEntries(db, timeline.sessionId);
  const roster = timeline.roster.map(car => ({
    ...car,
    ...entries.find(entry => entry.number === car.number),
  }));
  return {...timeline, roster};
};

const trackOf = async (db, id) => {
  const [row] = await db.query('select track, layout_id from timelines where id = $1', [id]);
  return timelineTrack(db, required(row, id));
};

const frameNamer = async (db, id) => {
  const {sessionId, roster} = await describeTimeline(db, id);
  const track = await trackOf(db, id);
  const driverIds = new Map(roster.map(car => [car.number, car.driverId]));
  const tenths = metres => Math.round(metres * 10) / 10;
  const nameCar = (car, index) => {
    const point = track && car.place !== null ? pointAt(track, car.place, car.path) : null;
    return {
      driverId: driverIds.get(car.number) ?? null,
      position: index + 1,
      ...car,
      x: point && tenths(point.x),
      y: point && tenths(point.y),
    };
  };
  return bytes => {
    const frame = decodeFrame(bytes);
    return {sessionId, ...frame, cars: frame.cars.map(nameCar)};
  };
};

/** A JSON list, written a minute at a time: all at once, it would hold up the stream. */
const framesAsJson = async (minutes, name) => {
  const parts = [];
  for (const frames of minutes) {
    const items = JSON.stringify(frames.map(name)).slice(1, -1);
    parts.push(Buffer.from(parts.length > 0 ? `,${items}` : items));
    await nextTurn();
  }
  return Buffer.concat([Buffer.from('['), ...parts, Buffer.from(']')]);
};

export const liveRoutes = [
  {
    path: '/status',
    summary: "The backend's clock, and whether anything has changed or is on air",
    response: Status,
    cacheMs: 0,
    atOnce: true,
    handler: ({demo, onAir, revision, crowd}) => {
      crowd.countPoll();
      const head = onAir.latest()?.head;
      return {
        serverTime: new Date().toISOString(),
        demo,
        revision: revision(),
        spreadMs: crowd.spreadMs(),
        pollMs: crowd.pollMs(),
        live: head && !head.ended ? {sessionId: head.sessionId, kind: head.kind} : null,
      };
    },
  },
  {
    path: '/live',
    summary: 'The newest frame. A WebSocket at this address sends each one as a binary packet',
    response: z.union([
      NamedFrame.extend(Airing.shape).extend({sentAt: EpochMs}),
      z.object({sessionId: z.null(), cars: z.array(z.never())}),
    ]),
    cacheMs: 1000,
    versionOf: ({onAir}) => onAir.count(),
    atOnce: true,
    handler: async ({db, onAir, remember}) => {
      const latest = onAir.latest();
      if (!latest) return {sessionId: null, cars: []};
      const {timelineId, revision} = latest.head;
      // Under the plain id it would be dropped at each new lap, and then wait behind an import.
      const key = `namer ${hash('sha1', timelineId)} ${revision}`;
      const name = await remember(key, () => frameNamer(db, timelineId), NAMES_KEPT_MS);
      return {...name(latest.bytes), ...latest.head};
    },
  },
  {
    path: '/live/packet',
    summary: "The socket's newest packet, for phones that must poll; empty when nothing is on air",
    contentType: BYTES,
    cacheMs: 0,
    atOnce: true,
    handler: ({onAir}) => onAir.packet(),
  },
  {
    path: '/timelines/:id',
    summary: 'The drivers, messages, flag periods and moments that go with a run of frames',
    params: ById,
    response: Timeline,
    cacheMs: 1000,
    handler: ({db, params}) => describeTimeline(db, params.id),
  },
  {
    path: '/timelines/:id/track',
    summary: 'The track to draw those frames on; null while no outline is known',
    params: ById,
    response: Track.nullable(),
    handler: ({db, params}) => trackOf(db, params.id),
  },
  {
    path: '/timelines/:id/frames',
    summary: 'Stored frames in the binary format, end to end; a minute of them by default',
    params: ById,
    query: Span,
    contentType: BYTES,
    cacheMs: 0,
    handler: async ({params, query, ...context}) =>
      Buffer.concat((await framesByMinute(context, params.id, query)).flat()),
  },
  {
    path: '/sessions/:id/moments',
    summary: 'What happened, in time order; empty if the session was not recorded',
    params: ById,
    response: z.array(Moment),
    cacheMs: 1000,
    handler: async ({db, params}) => {
      const timeline = await readTimeline(db, params.id);
      if (!timeline) await requireSession(db, params.id);
      return timeline?.moments ?? [];
    },
  },
  {
    path: '/sessions/:id/frames',
    summary: 'Stored frames as JSON; a minute of them by default',
    params: ById,
    query: Span,
    response: z.array(NamedFrame),
    cacheMs: 0,
    handler: async ({db, params, query, remember}) => {
      if (!(await startOfFrames({db, remember}, params.id))) {
        await requireSession(db, params.id);
        return [];
      }
      const name = await remember(`namer ${params.id}`, () => frameNamer(db, params.id));
      return framesAsJson(await framesByMinute({db, remember}, params.id, query), name);
    },
  },
];
