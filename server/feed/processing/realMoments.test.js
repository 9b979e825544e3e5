import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {stewardsAt} from '../../../core/moments.js';
import {chaseOf, rejoinOf} from '../../../core/pitWall.js';
import {Moment} from '../../../core/schemas/moments.js';
import {isRace} from '../../../core/sessions.js';
import {carIn} from '../../../test/support/frames.js';
import {needs} from '../../../test/support/needs.js';
import {playSession} from '../../../test/support/playedSession.js';
import {RECORDINGS} from '../../../test/support/recordings.js';
import {pitWallAt} from '../../../test/support/rejoins.js';

const ascending = values => values.toSorted((a, b) => a - b);

/** What is known to have happened in particular sessions. */
const PARTICULARS = {
  '2026-australia-race': run => {
    const onLap = (lap, seconds) => run.frames.find(frame => frame.lap === lap).t + seconds * 1000;

    test('each VSC for a stopped car names it, and the race is won in the pits', () => {
      const vscs = run.ofKind('flag').filter(({flag}) => flag === 'vsc');
      assert.deepEqual(
        vscs.map(({numbers}) => numbers),
        [[6], [77], []],
      );
      const outcome = run.ofKind('stopOutcome').find(({numbers}) => numbers.join() === '63,16');
      assert.deepEqual([outcome.cause, outcome.swapped], ['earlier', true]);
    });

    test('on lap 12 a stop under the VSC is cheap, and would have kept Leclerc fourth', () => {
      const [underVsc, underGreen] = [onLap(12, 20), onLap(10, 20)].map(t => {
        const {frame, field} = pitWallAt(run, t);
        return rejoinOf(frame, field, 16);
      });
      assert.equal(underVsc.position, 4);
      assert.ok(underVsc.lossMs < 0.8 * underGreen.lossMs);
    });

    test('Hamilton is gaining on Leclerc on lap 54, and faster by lap 57', () => {
      const [early, late] = [54, 57].map(lap => {
        const {frame, field} = pitWallAt(run, onLap(lap, 60));
        return chaseOf(frame, field, carIn(frame, 16), carIn(frame, 44));
      });
      assert.deepEqual(early.numbers, [44, 16]);
      assert.ok(early.gainMs > 150);
      assert.ok(late.gainMs > early.gainMs);
    });
  },

  '2025-miami-sprint': run =>
    test('the race starts on lap 3, and Verstappen finishes with 10 s to come', () => {
      assert.equal(run.ofKind('firstLap')[0].lap, 3);
      assert.equal(stewardsAt(run.timeline.moments).get(1).penaltyMs, 10_000);
    }),

  '2025-mexico-race': run =>
    test('all three penalties are served', () => {
      assert.deepEqual(
        run.ofKind('served').map(({numbers, penalty, lap}) => [...numbers, penalty, lap]),
        [
          [44, 'time', 23],
          [55, 'time', 46],
          [55, 'driveThrough', 56],
        ],
      );
    }),

  '2024-great-britain-race': run =>
    test('the rain is told, and nothing is forecast while it changes the track', () => {
      const [{t, raining}] = run.ofKind('rain');
      assert.equal(raining, true);
      assert.equal(pitWallAt(run, t + 60_000).field, null);
    }),

  '2025-mexico-qualifying': run =>
    test('each part ends with those knocked out, and the last with pole', () => {
      assert.deepEqual(
        [...run.ofKind('partEnd'), ...run.ofKind('finish')].map(({numbers}) => numbers),
        [
          [5, 23, 10, 18, 43],
          [22, 31, 27, 14, 30],
          [4, 16, 44],
        ],
      );
    }),
};

for (const recording of RECORDINGS.filter(({isWhole}) => isWhole)) {
  describe(`the moments of ${recording.name}`, needs('data'), () => {
    const run = {ofKind: name => run.timeline.moments.filter(({kind}) => kind === name)};
    before(async () => Object.assign(run, await playSession(recording)));
    after(() => (run.frames = null));

    test('fit their schema, in time order, with each stop and penalty once', () => {
      const {moments, messages} = run.timeline;
      assert.deepEqual(
        Moment.array().parse(moments),
        moments.toSorted((a, b) => a.t - b.t),
      );
      assert.deepEqual(
        run
          .ofKind('pitStop')
          .map(({numbers, lap}) => `${numbers} ${lap}`)
          .sort(),
        run.cars
          .flatMap(({number, pitStops}) =>
            pitStops.map(({lap}) => `${number} ${isRace(recording.type) ? lap : null}`),
          )
          .sort(),
      );
      assert.deepEqual(
        run.ofKind('penalty').map(({t}) => t),
        messages
          .filter(({text}) => /PENALTY FOR/.test(text) && !/SERVED/.test(text))
          .map(({t}) => t),
      );
    });

    if (isRace(recording.type)) {
      test('have each retirement once, and no pass on a car that is making a stop', () => {
        const retired = run.ofKind('retired').flatMap(({numbers}) => numbers);
        const out = run.frames.at(-1).cars.filter(({state}) => state === 'retired');
        assert.deepEqual(ascending(retired), ascending(out.map(({number}) => number)));
        for (const {number, status} of run.classification ?? []) {
          if (status === 'DNF') assert.ok(retired.includes(number), `car ${number}`);
        }
        for (const {t, numbers} of run.ofKind('pass')) {
          const isOn = stop => numbers.includes(stop.numbers[0]) && t >= stop.fromT && t <= stop.t;
          assert.equal(run.ofKind('pitStop').find(isOn), undefined);
        }
      });
    }
    PARTICULARS[recording.name]?.(run);
  });
}
