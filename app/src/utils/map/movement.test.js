import fc from 'fast-check';
import {LAP_S, makeFrame, timeAt} from '../../../test/madeUpRace';
import {steadyNow} from '../steadyNow';
import {advanceClock, dotsAt, motionForMap, placeBehind} from './movement';

const motionOf = frames => motionForMap({at: steadyNow(), t: frames[0].t, rate: 0, frames});

test('places are linear between frames, across the line too, and stop at the last frame', () => {
  const {frames} = motionOf([makeFrame(59), makeFrame(61)]);
  const leaderAt = second => {
    const {dots, share} = dotsAt(frames, timeAt(second));
    return (dots[0].place + dots[0].step * share) * LAP_S;
  };
  expect([59.5, 60.25, 99].map(leaderAt)).toEqual([59.5, 60.25, 61].map(s => expect.closeTo(s)));
});

test("the map's clock never runs backwards or past its frames, however motions jitter", () => {
  const holds = jitters => {
    let clock = null;
    jitters.forEach((jitterMs, second) => {
      const frames = [0, 1, 2].map(ahead => ({t: timeAt(second + ahead)}));
      const motion = {id: second, t: timeAt(second) + jitterMs, rate: 1, frames};
      for (let picture = 0; picture < 10; picture++) {
        const next = advanceClock(clock, motion, 100);
        expect(next.t).toBeGreaterThanOrEqual(clock?.t ?? 0);
        expect(next.t).toBeLessThanOrEqual(frames[2].t);
        clock = next;
      }
    });
  };
  fc.assert(fc.property(fc.array(fc.nat(300)), holds), {seed: 1, numRuns: 30});
});

test('a place some seconds behind a car is where a car with that gap would be', () => {
  const gaps = fc.array(fc.integer({min: 1, max: 40_000}), {minLength: 1, maxLength: 21});
  const holds = (intervals, behindMs) => {
    const frame = makeFrame(1000, {intervals});
    const place = placeBehind(frame, {number: frame.cars[0].number, behindMs});
    expect(place * LAP_S).toBeCloseTo(1000 - behindMs / 1000);
  };
  fc.assert(fc.property(gaps, fc.nat(60_000), holds), {seed: 1, numRuns: 50});
});

test('nothing is behind a car whose gap is unknown', () => {
  const frame = makeFrame(100, {cars: {1: {gapToLeaderMs: null}}});
  expect(placeBehind(frame, {number: frame.cars[1].number, behindMs: 20_000})).toBeNull();
});
