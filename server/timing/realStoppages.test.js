import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {findBattles} from '../../core/battle.js';
import {timingAt} from '../../test/support/feed.js';
import {assertDotsRise, carIn, frameAt, orderIn, play} from '../../test/support/frames.js';
import {needs} from '../../test/support/needs.js';
import {changesOf} from '../../test/support/recordedFrames.js';
import {withMoments} from '../../test/support/recordedMoments.js';
import {recordingNamed} from '../../test/support/recordings.js';
import {columns, officialRows} from '../../test/support/records.js';
import {pitWallAt} from '../../test/support/rejoins.js';
import {withStoppage} from '../../test/support/stoppage.js';

describe('the China 2026 sprint, with a red flag at the end of lap 15', needs('data'), () => {
  let recorded;
  before(async () => (recorded = await timingAt(recordingNamed('2026-china-sprint').path)));

  const stopped = (options, isKept = () => true) => {
    const {messages, ...times} = withStoppage(recorded, {lap: 15, ...options});
    const played = play({type: 'Sprint', messages: messages.filter(isKept)});
    return {...withMoments(played, 'Sprint'), ...times};
  };

  const assertRestarts = run => {
    const frames = run.frames.filter(({t}) => t > run.redAt + 5000);
    const ledOut = frames.filter(frame => frame.ledOut);
    assert.deepEqual(
      changesOf(ledOut, frame => frame.lap),
      [16, 17],
    );
    assert.deepEqual(ledOut.flatMap(findBattles), []);
    assert.equal(pitWallAt(run, run.resumedAt + 60_000).field, null);
    const told = run.timeline.moments.filter(
      ({kind, t, flag}) =>
        t > run.redAt &&
        t <= ledOut.at(-1).t + 1000 &&
        (['pass', 'pitStop', 'stopped', 'leadChange'].includes(kind) ||
          ['red', 'green'].includes(flag)),
    );
    assert.deepEqual(
      told.map(({flag}) => flag),
      ['red', 'green'],
    );
    assertDotsRise(run.frames, 0.04);
  };

  test('nobody races before the standing restart, and the new tyres are no stop', () => {
    const run = stopped({gridMs: 55_000});
    assertRestarts(run);
    assert.deepEqual(
      changesOf(run.frames, frame => frame.phase),
      ['notStarted', 'running', 'suspended', 'running', 'finished', 'final'],
    );
    const leclerc = carIn(frameAt(run.frames, run.resumedAt + 240_000), 16);
    assert.deepEqual(columns([leclerc], 'compound', 'tyreAge', 'stops', 'lastLapMs'), [
      ['hard', 1, 1, null],
    ]);
    assert.deepEqual(
      orderIn(run.frames.at(-1)),
      officialRows('2026-china', 'sprint-race-results').map(row => Number(row.driverNumber)),
    );
  });

  test('a rolling restart is seen in a feed that has no status', () => {
    const isKept = ({topic}) => topic !== 'SessionStatus' && topic !== 'SessionData';
    const run = stopped({}, isKept);
    assertRestarts(run);
  });

  test('if it is not resumed, the cars in the lane are classified and have no race time', () => {
    const rows = stopped({isResumed: false}).records.classification();
    assert.deepEqual(columns([rows[0], rows.at(-1)], 'number', 'status', 'laps', 'time'), [
      [63, 'Finished', 15, null],
      [41, 'DNF', 11, null],
    ]);
  });
});
