/* The rules on a session's laps, tried on every recording. */
import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {readRecording} from '../test/support/feed.js';
import {needs} from '../test/support/needs.js';
import {RECORDINGS} from '../test/support/recordings.js';
import {finishedRecordsOf} from '../test/support/records.js';
import {raceCoverage, timedCoverage} from './coverage.js';
import {driverBests} from './laps.js';
import {describeLaps, gapsToLeader, stintPaces} from './pace.js';
import {longRuns} from './practice.js';
import {sessionKind} from './sessions.js';
import {trapRanking} from './speedTraps.js';

// Sessions other than races whose recordings miss some laps.
const IN_PART = [
  '2026-austria-qualifying.ndjson',
  'signalr-2023-monaco-practice-2.txt',
  'undercut-2024-great-britain-practice-1',
];
// Timing adds time penalties to its gaps, in fives of seconds.
const PENALTY_STEP_MS = 5000;
const RANGES = {'2026-japan-race': [[53, 53]], '2025-sao-paulo-sprint': [[8, 24]]};

const read = async ({path, type}) => {
  const {withoutCarData} = await readRecording(path);
  const timing = [...withoutCarData].filter(({topic}) => topic !== 'Position');
  const records = finishedRecordsOf(type, timing);
  const named = rows => rows.map(row => ({...row, driverId: row.number}));
  const [laps, stints] = [named(records.laps()), named(records.stints())];
  const {flags} = records.header();
  const results = named(records.classification() ?? []);
  return {laps, flags, results, drivers: describeLaps(laps, stints, flags)};
};

const CHECKS = {
  race: ({laps, flags, results, drivers}, {sessionId, isWhole}) => {
    const coverage = raceCoverage(laps, results);
    if (isWhole || RANGES[sessionId]) assert.deepEqual(coverage?.ranges, RANGES[sessionId]);
    if (!isWhole) return;

    const gaps = gapsToLeader(laps, flags);
    for (const {driverId, gapMs} of results.filter(result => result.gapMs)) {
      const last = gaps.find(line => line.driverId === driverId).points.at(-1);
      const offMs = Math.abs(gapMs - last.gapMs + 250) % PENALTY_STEP_MS;
      assert.ok(offMs < 500, `car ${driverId}: ${last.gapMs}, ${gapMs}`);
    }
    const bestMs = driverBests(laps)[0].best.timeMs;
    const paces = drivers.flatMap(driver => stintPaces(driver.laps)).filter(pace => pace.paceMs);
    assert.ok(paces.length >= 15);
    for (const {paceMs, stint} of paces) {
      assert.ok(paceMs >= bestMs && paceMs < 1.25 * bestMs, JSON.stringify({paceMs, stint}));
    }
  },
  qualifying: ({laps, results, drivers}, {name, isWhole}) => {
    if (isWhole) assert.equal(timedCoverage(laps, results) !== null, IN_PART.includes(name));
    assert.deepEqual(
      longRuns(drivers).map(run => run.driverId),
      [],
    );
  },
  practice: ({laps, results, drivers}, {name, sessionId}) => {
    const runs = longRuns(drivers).map(run => [
      run.driverId,
      run.stint.compound,
      run.laps.length,
      run.meanMs,
    ]);
    assert.equal(timedCoverage(laps, results) !== null, IN_PART.includes(name));
    const isBritain = sessionId === '2024-great-britain-fp1';
    assert.deepEqual(
      [runs.length, runs[0]],
      isBritain ? [11, [4, 'soft', 7, 90_548]] : [0, undefined],
    );
  },
};

describe('coverage, ideal laps, gaps, pace, long runs and speed traps', needs('data'), () => {
  for (const recording of RECORDINGS) {
    test(`hold on ${recording.name}`, async () => {
      const session = await read(recording);
      for (const {best, idealMs} of driverBests(session.laps)) assert.ok(!(idealMs > best?.timeMs));
      if (recording.isWhole) {
        const topKph = trapRanking(session.laps)[0].speedsKph.st;
        assert.ok(topKph > 280 && topKph < 380, `${topKph} km/h`);
      }
      CHECKS[sessionKind(recording.type)](session, recording);
    });
  }
});
