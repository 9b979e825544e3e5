/*
 * Real sessions go through one `f1c follow` while the recorder, the follower and the backend are
 * killed at seeded moments. Nothing is done but to start them again. F1C_SEED picks other moments.
 */
import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import fc from 'fast-check';
import {
  emptyStore,
  eventually,
  runF1c,
  spawnBackend,
  spawnF1c,
  startTestBackend,
} from '../support/backend.js';
import {messagesAt} from '../support/feed.js';
import {needs} from '../support/needs.js';
import {recordingNamed} from '../support/recordings.js';
import {readSession, startRecorder} from '../support/weekend.js';

const SEED = Number(process.env.F1C_SEED ?? 1);
const SESSIONS = [
  {name: '2025-miami-sprint', kills: ['follower', 'backend', 'recorder at the end']},
  {name: '2026-austria-qualifying.ndjson', kills: ['recorder', 'follower']},
  {name: '2026-austria-race.ndjson', kills: ['backend', 'recorder', 'follower']},
].map(session => ({...session, ...recordingNamed(session.name), holes: [], pauses: []}));

const HOLE_MS = 60_000;
// Without positions a frame is made this long after its second, from what came meanwhile.
const LAG_MS = 15_000;
// After a hole, a car must do a lap or two before all is known of it again.
const SETTLING_MS = 240_000;

const timeOfStatus = (messages, wanted) =>
  messages.find(({topic, data}) => topic === 'SessionStatus' && data.Status === wanted).time;

/** A time for each kill, one in each equal part of the session. */
const momentsOf = (messages, {kills}, seed) => {
  const [from, to] = ['Started', 'Finalised'].map(status => timeOfStatus(messages, status));
  const percents = fc.sample(fc.noBias(fc.integer({min: 0, max: 70})), {
    seed,
    numRuns: kills.length,
  });
  return kills.map((kill, index) => ({
    kill,
    at:
      kill === 'recorder at the end'
        ? to - HOLE_MS / 4
        : from + ((to - from) * (index + percents[index] / 100)) / kills.length,
  }));
};

const running = [];
after(() => Promise.all(running.map(({stop}) => stop('SIGKILL'))));
const started = each => running[running.push(each) - 1];

const playWeekend = async store => {
  const recorder = startRecorder();
  const serve = async () => started(await spawnBackend(['serve', '--store', store]));
  const follow = () => started(spawnF1c(['follow', recorder.file, '--store', store]));
  let follower = follow();
  let backend = await serve();
  const until = check =>
    eventually(
      () => assert.equal(follower.child.exitCode, null, follower.output.stderr) ?? check(),
      {timeoutMs: 120_000, everyMs: 200},
    );

  for (const [index, session] of SESSIONS.entries()) {
    const {sessionId, holes, pauses} = session;
    const messages = await messagesAt(session.path);
    // The recorder also dies between sessions.
    if (index > 0) recorder.kill();
    recorder.open(messages);

    for (const {kill, at} of momentsOf(messages, session, SEED * 10 + index)) {
      // It has caught up with the feed, and is at work on the next minute when the kill comes.
      const writtenT = recorder.writeUntil(at - 60_000);
      await until(
        async () => (await backend.get(`/timelines/${sessionId}`)).toT > writtenT - 2 * LAG_MS,
      );
      pauses.push(writtenT, recorder.writeUntil(at));
      if (kill === 'follower') {
        await follower.stop('SIGKILL');
        follower = follow();
      } else if (kill === 'backend') {
        await backend.stop('SIGKILL');
        backend = await serve();
      } else {
        recorder.kill();
        recorder.restartAt(at + HOLE_MS);
        holes.push({from: at, to: at + HOLE_MS});
      }
    }
    recorder.writeUntil(Infinity);
    await until(async () => (await backend.get(`/sessions/${sessionId}/results`)).length > 0);
  }
  assert.equal((await follower.stop()).code, 0);
  return backend;
};

describe('a weekend of kills and restarts', needs('data'), () => {
  const [followed, clean] = [new Map(), new Map()];
  let polls;

  before(async () => {
    const reference = await startTestBackend();
    started({stop: reference.close});
    const importing = runF1c([
      'import',
      ...SESSIONS.map(({path}) => path),
      '--store',
      reference.store,
    ]);
    const backend = await playWeekend(await emptyStore());
    assert.equal((await importing).code, 0);
    for (const {sessionId} of SESSIONS) {
      followed.set(sessionId, await readSession(backend, sessionId));
      clean.set(sessionId, await readSession(reference, sessionId));
    }
    polls = await backend.get('/polls');
  });

  test("opens the Grand Prix's poll", () => {
    assert.deepEqual(
      polls.map(({eventId, state}) => [eventId, state]),
      [['2026-austria', 'open']],
    );
  });

  for (const {sessionId, type, holes, pauses} of SESSIONS) {
    const isClear = (from, to = from) =>
      holes.every(hole => to < hole.from - LAG_MS || from > hole.to + SETTLING_MS);
    const isAfterHole = t => holes.some(hole => t > hole.from - LAG_MS);
    /** Compares the two sides' lists, of which there must be at least `least` items. */
    const assertSame = (listOf, least) => {
      const [got, wanted] = [followed, clean].map(side => listOf(side.get(sessionId)));
      assert.ok(wanted.length >= least, `Only ${wanted.length} were compared`);
      wanted.forEach((item, index) => assert.deepEqual(got[index], item));
      assert.equal(got.length, wanted.length);
    };

    test(`gives ${sessionId} the result of a clean import`, () => {
      assertSame(({results}) => results, 20);
    });

    test(`gives ${sessionId} its frames`, () => {
      const {
        frames: [{t: firstT}],
      } = followed.get(sessionId);
      assert.ok(firstT - clean.get(sessionId).frames[0].t <= LAG_MS);
      const kept = ({frames}) => frames.filter(({t}) => t >= firstT && isClear(t));
      assertSame(side => kept(side).map(({t}) => t), 2000);

      // While the file stands still the follower's clock runs on, as it would not on a real feed.
      const isSteady = ({t}) => pauses.every(at => Math.abs(t - at) > 2 * LAG_MS);
      // Places and forecast laps are estimated from the laps so far, which a hole changes.
      const timingOf = ({place, crossings, miniSector, heading, ...car}) =>
        car.state === 'running' ? car : car.number;
      const known = frame =>
        isAfterHole(frame.t) ? {...frame, cars: frame.cars.map(timingOf)} : frame;
      assertSame(side => kept(side).filter(isSteady).map(known), 2000);
    });

    test(`gives ${sessionId} its laps, stops and moments`, () => {
      const {laps} = clean.get(sessionId);
      const keyOf = ({driverId, lap}) => `${driverId} ${lap}`;
      const clearLaps = new Set(
        laps.filter(({endedAt}) => endedAt && isClear(endedAt, endedAt + 60_000)).map(keyOf),
      );
      const onClearLaps = list => list.filter(item => clearLaps.has(keyOf(item)));
      // A lap's end is chained from those before it, and a trap that reads the same is not sent.
      const known = ({endedAt, speedsKph, ...lap}) =>
        isAfterHole(endedAt) ? lap : {...lap, endedAt, speedsKph};
      assertSame(side => onClearLaps(side.laps).map(known), 150);
      assertSame(side => onClearLaps(side.stops), type === 'Q' ? 0 : 10);
      // What a pair of stops gained is measured from lap ends, over many laps.
      const isKnown = ({kind, t, fromT}) =>
        isClear(fromT ?? t, t) && !(kind === 'stopOutcome' && isAfterHole(t));
      assertSame(({moments}) => moments.filter(isKnown), 10);
    });
  }
});
