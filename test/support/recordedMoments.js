/* What must hold of the moments of any whole recording. */
import assert from 'node:assert/strict';
import {test} from 'node:test';
import {createMomentFinder} from '../../core/momentFinder/index.js';
import {Moment} from '../../core/schemas/moments.js';
import {isRace} from '../../core/sessions.js';
import {carsOf} from '../../server/recordings/cars.js';

const ascending = values => values.toSorted((a, b) => a - b);

/** Adds to a run of the engine its `cars`, its `timeline` and `ofKind`, which lists moments. */
export const withMoments = (played, type) => {
  const finder = createMomentFinder(type);
  played.frames.forEach(finder.addFrame);
  const [header, cars] = [played.records.header(), carsOf(played.records)];
  const moments = finder.moments(header, cars);
  return {
    ...played,
    cars,
    timeline: {...header, moments, lapLog: finder.lapLog(header, cars)},
    ofKind: name => moments.filter(({kind}) => kind === name),
  };
};

export const testMoments = (run, type) => {
  test('moments fit their schema, in time order, with each stop and penalty once', () => {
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
          pitStops.map(({lap}) => `${number} ${isRace(type) ? lap : null}`),
        )
        .sort(),
    );
    assert.deepEqual(
      run.ofKind('penalty').map(({t}) => t),
      messages.filter(({text}) => /PENALTY FOR/.test(text) && !/SERVED/.test(text)).map(({t}) => t),
    );
  });

  if (isRace(type)) {
    test('moments have each retirement once, and no pass on a car that is making a stop', () => {
      const retired = run.ofKind('retired').flatMap(({numbers}) => numbers);
      const out = run.frames.at(-1).cars.filter(({state}) => state === 'retired');
      assert.deepEqual(ascending(retired), ascending(out.map(({number}) => number)));
      for (const {number, status} of run.records.classification() ?? []) {
        if (status === 'DNF') assert.ok(retired.includes(number), `car ${number}`);
      }
      for (const {t, numbers} of run.ofKind('pass')) {
        const isOn = stop => numbers.includes(stop.numbers[0]) && t >= stop.fromT && t <= stop.t;
        assert.equal(run.ofKind('pitStop').find(isOn), undefined);
      }
    });
  }
};
