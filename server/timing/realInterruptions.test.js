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

let recorded;
const readSprint = async () => {
  recorded ??= await timingAt(recordingNamed('2026-china-sprint').path);
};

describe('the China 2026 sprint, with a red flag at the end of lap 15', needs('data'), () => {
  before(readSprint);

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

describe('five minutes of the China 2026 sprint, with no snapshot', needs('data'), () => {
  before(readSprint);

  const joinedAt = (time, lacking = []) => {
    const fromT = Date.parse(`2026-03-14T${time}Z`);
    const isKept = ({topic, time: t}) =>
      t > fromT && t < fromT + 300_000 && !lacking.includes(topic);
    return withMoments(play({type: 'Sprint', messages: recorded.filter(isKept)}), 'Sprint');
  };

  test('from the grid, no gain is told from a grid that is not known', () => {
    assert.deepEqual(columns(joinedAt('03:02:00').ofKind('firstLap'), 'numbers', 'gained'), [
      [[63], null],
    ]);
  });

  test('from the grid and with no status, no car is out for waiting there', () => {
    const {frames} = joinedAt('03:00:00', ['SessionStatus', 'SessionData']);
    assert.deepEqual(
      frames.flatMap(({cars}) => cars.filter(car => car.state === 'retired')),
      [],
    );
  });

  test('in mid-race, it is running and in order before any car has crossed the line', () => {
    const run = joinedAt('03:12:20');
    const frame = run.frames[15];
    assert.deepEqual(
      [frame.phase, frame.lap, orderIn(frame).slice(0, 4)],
      ['running', null, [63, 44, 16, 1]],
    );
    assert.deepEqual(['start', 'fastestLap', 'leadChange'].flatMap(run.ofKind), []);
  });
});
