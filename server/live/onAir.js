import {EventEmitter} from 'node:events';
import {encodePacket} from '../../core/frameCodec.js';
import {Refusal} from '../errors.js';
import {createNewsDesk} from './newsDesk.js';

const FRAME = 'frame';
const PAUSE = 'pause';
const NOTHING_ON_AIR = new Uint8Array(0);

// Longer than the longest TV delay, so that a phone opened just after the flag still finds the end.
const LINGER_MS = 5 * 60_000;
const HOLDS_AIR_MS = 3000;

/** What is on air, the same on every backend. Emits `packet` with the bytes to send to phones. */
export const createOnAir = db => {
  const events = new EventEmitter();
  const desk = createNewsDesk(db);
  let latest = null;
  let paused = false;
  let shown = 0;
  let expiry;

  const ageMs = () => Math.round(performance.now() - latest.heardAt);
  const packetWith = news =>
    latest ? encodePacket({...latest.head, ageMs: ageMs(), news}, latest.bytes) : NOTHING_ON_AIR;

  const show = next => {
    latest = next;
    shown++;
    clearTimeout(expiry);
    if (next) expiry = setTimeout(show, LINGER_MS, null).unref();
    events.emit('packet', packetWith(next && desk.takeFor(next.head)));
  };
  db.listen(FRAME, ({head, frame}) =>
    show({head, bytes: Buffer.from(frame, 'base64'), heardAt: performance.now()}),
  );
  db.listen(PAUSE, value => (paused = value));

  const isTakenFrom = airing =>
    latest &&
    !latest.head.ended &&
    latest.head.timelineId !== airing.timelineId &&
    ageMs() < HOLDS_AIR_MS &&
    !(airing.kind === 'live' && latest.head.kind === 'replay');

  return {
    events,
    /** For a phone that polls or has just joined, and so may have missed the last few. */
    packet: () => packetWith(desk.recent()),
    latest: () => latest,
    /** Rises whenever `latest` changes. */
    count: () => shown,

    /** Sends a frame to phones. A live feed displaces a replay; otherwise the first keeps the air. */
    air: async (airing, bytes) => {
      if (isTakenFrom(airing)) {
        throw new Refusal(`${latest.head.sessionId} is already on air`, {
          code: 'air_taken',
          status: 409,
        });
      }
      if (paused) return;
      const head = {...airing, sentAt: Date.now()};
      await db.notify(FRAME, {head, frame: Buffer.from(bytes).toString('base64')});
    },
    setPaused: value => db.notify(PAUSE, value),
  };
};
