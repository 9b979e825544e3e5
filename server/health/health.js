/* How a backend is, for /ready, `f1c status`, the metrics and the log alike. */
import {inMb} from '../db/room.js';
import {LIMITS} from '../limits.js';
import {unfinishedSessionRows} from '../season/sessionRows.js';
import {feedProblems, inSeconds, judgeFollower} from './feeds.js';

// An import keeps the embedded database for some seconds, and that is no outage.
const DATABASE_PATIENCE_MS = 15_000;
const DISK_WARNING_TIMES = 16;
const SHARED_ADDRESS_MS = 3_600_000;

const SHARED_ADDRESS =
  'Fans seem to share the address of a proxy, and so its limits on votes and requests: check --proxies';

const readAgenda = async db => ({
  sessions: await unfinishedSessionRows(db),
  unfinishedIds: (await db.query('select session_id from recordings where not final')).map(
    row => row.sessionId,
  ),
});

/** Asks the database one thing at a time. What it last said stays known while it is away. */
const createProbe = ({db, remember}) => {
  let known = {failure: null, answerMs: null, agenda: {sessions: [], unfinishedIds: []}};
  let asking = null;
  let askedAt;
  const ask = async () => {
    askedAt = performance.now();
    try {
      await db.query('select 1');
      const answerMs = performance.now() - askedAt;
      known = {failure: null, answerMs, agenda: await remember('agenda', () => readAgenda(db))};
    } catch (error) {
      known = {...known, failure: error.message, answerMs: null};
    }
    asking = null;
  };
  return {
    ask: () => (asking ??= ask()),
    read: () => {
      const waitedMs = asking ? performance.now() - askedAt : 0;
      if (waitedMs < DATABASE_PATIENCE_MS) return known;
      return {...known, failure: `The database has not answered for ${inSeconds(waitedMs)}`};
    },
  };
};

const finding = (part, message) => ({part, subject: '', message});

/** `describe()` answers from memory. `probe()` brings what is known of the database up to date. */
export const createHealth = context => {
  const {db, demo, followers, onAir} = context;
  const probe = createProbe(context);
  let sharedAddressAt = -Infinity;
  let lastFrameAt = null;
  onAir.events.on('packet', () => (lastFrameAt = onAir.latest()?.heardAt ?? lastFrameAt));

  const describe = () => {
    const {failure, answerMs, agenda} = probe.read();
    const freeBytes = db.freeBytes?.() ?? null;
    const isLow = times => freeBytes !== null && freeBytes < LIMITS.freeDiskBytes * times;
    const disk = finding('disk', `The database's disk has only ${inMb(freeBytes)} free`);
    const feeds = followers.list().map(judgeFollower);
    const head = onAir.latest()?.head;
    return {
      database: {ok: !failure, answerMs, freeBytes},
      followers: feeds,
      onAir: head && !head.ended ? {sessionId: head.sessionId, kind: head.kind} : null,
      lastFrameAgeMs: lastFrameAt && Math.round(performance.now() - lastFrameAt),
      problems: [
        failure && finding('database', failure),
        isLow(1) && disk,
        // The demo's race comes from inside the process.
        ...(demo ? [] : feedProblems({followers: feeds, ...agenda})),
      ].filter(Boolean),
      warnings: [
        !isLow(1) && isLow(DISK_WARNING_TIMES) && disk,
        performance.now() - sharedAddressAt < SHARED_ADDRESS_MS &&
          finding('proxies', SHARED_ADDRESS),
      ].filter(Boolean),
    };
  };

  return {
    describe,
    probe: probe.ask,
    noteSharedAddress: () => void (sharedAddressAt = performance.now()),
  };
};
