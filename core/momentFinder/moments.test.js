import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {frameOf, LETTERS, momentsOf, numberOf, timeAt} from '../../test/support/madeUpRace.js';
import {stewardsAt, weightiest, weightOf} from '../moments.js';

/** Spells of `[seconds, plan]`, where a plan is an order or what `frameOf` takes. */
const framesOf = (...spells) =>
  [[60, LETTERS], ...spells]
    .flatMap(([seconds, plan]) => Array(seconds).fill(plan.order ? plan : {order: plan}))
    .map(frameOf);

const inBrief = ({kind, numbers, ...facts}) =>
  [kind, numbers.map(number => LETTERS[number - 1]).join(''), facts.flag, facts.cause]
    .filter(Boolean)
    .join(' ');
const told = (...spells) =>
  momentsOf(framesOf(...spells))
    .slice(2)
    .map(inBrief);
const said = (second, text) => ({t: timeAt(second), lap: 2, category: 'Other', flag: null, text});

test('a swap that holds is a pass, with the place won, and at the front a change of leader', () => {
  const [start, firstLap, ...rest] = momentsOf(framesOf([30, 'ABDCE'], [30, 'BADCE']));
  assert.deepEqual([start.kind, firstLap.kind, firstLap.numbers], ['start', 'firstLap', [1]]);
  assert.deepEqual(rest, [
    {kind: 'pass', t: timeAt(60), fromT: timeAt(55), lap: 2, numbers: [4, 3], position: 3},
    {kind: 'leadChange', t: timeAt(90), fromT: timeAt(85), lap: 3, numbers: [2, 1], cause: 'pass'},
  ]);
});

test('a swap that is undone within seconds is no pass, either way', () => {
  assert.deepEqual(told([6, 'BADCE'], [30, LETTERS]), []);
});

test('places gained through a stop, a spin or under a safety car are not passes', () => {
  assert.deepEqual(told([20, {order: 'BCADE', pitting: 'A'}], [30, 'BCDAE']), [
    'leadChange BA pit',
  ]);
  assert.deepEqual(told([5, 'ACBDE'], [20, {order: 'ACBDE', pitting: 'B'}]), []);
  assert.deepEqual(told([2, 'ACBDE'], [30, 'ACDEB']), []);
  assert.deepEqual(told([30, {order: 'ACBDE', flag: 'sc'}]), ['flag sc']);
});

test('nothing is made of a change of order across a hole in the frames', () => {
  const frames = framesOf([60, LETTERS], [60, 'ACBDE']).filter((_, at) => at < 70 || at > 130);
  assert.equal(momentsOf(frames).length, 2);
});

test('a flag names the car that stopped, and the car is out once', () => {
  const plan = (state, flag) => ({order: LETTERS, flag, cars: {E: {state}}});
  assert.deepEqual(
    told(
      [20, plan('running', 'green')],
      [20, plan('running', 'vsc')],
      [20, plan('stopped', 'vsc')],
      [20, plan('retired', 'green')],
    ),
    ['flag E vsc stopped', 'stopped E', 'retired E', 'flag green'],
  );
});

test('after a red flag, the green is told when the session resumes', () => {
  const halted = flag => ({order: LETTERS, phase: 'suspended', flag});
  const moments = momentsOf(framesOf([20, halted('red')], [20, halted('green')], [5, LETTERS]));
  assert.deepEqual(
    moments.slice(2).map(({flag, t}) => [flag, t]),
    [
      ['red', timeAt(60)],
      ['green', timeAt(100)],
    ],
  );
});

test('a car that comes back out of its garage has not retired', () => {
  const inGarage = state => ({order: LETTERS, cars: {E: {state, path: 'garage'}}});
  assert.deepEqual(told([20, inGarage('stopped')], [20, inGarage('retired')], [20, LETTERS]), [
    'stopped E garage',
  ]);
});

test('rain is told as it starts, and its end once the gauge has stayed dry', () => {
  const spell = (seconds, rain) => [seconds, {order: LETTERS, weather: {rain}}];
  const frames = framesOf(
    ...[false, true, false, true].map(rain => spell(60, rain)),
    spell(400, false),
  );
  const rain = momentsOf(frames).filter(({kind}) => kind === 'rain');
  assert.deepEqual(
    rain.map(({t, raining}) => [t, raining]),
    [
      [timeAt(120), true],
      [timeAt(479), false],
    ],
  );
});

test('a time penalty is served at the next stop, whether or not race control says so', () => {
  const frames = framesOf([20, {order: 'ABCDE', pitting: 'E'}], [100, LETTERS]);
  const stints = [
    {compound: 'soft', fromLap: 1},
    {compound: 'hard', fromLap: 3},
  ];
  const pitStops = [{lap: 2, durationMs: 20_400, stationaryMs: 7300}];
  const cars = [{number: 5, laps: [], stints, pitStops}];
  const penalty = '5 SECOND TIME PENALTY FOR CAR 5 (ECH) - CAUSING A COLLISION';
  for (const confirmation of [[], [said(150, `FIA STEWARDS: PENALTY SERVED - ${penalty}`)]]) {
    const messages = [said(50, `FIA STEWARDS: ${penalty}`), ...confirmation];
    const [, , given, stop, ...rest] = momentsOf(frames, {messages, cars});
    assert.deepEqual(stop, {
      ...{kind: 'pitStop', t: timeAt(88), fromT: timeAt(60), lap: 2, numbers: [5], position: 5},
      ...{compound: 'hard', oldCompound: 'soft', pitLaneMs: 20_400, stationaryMs: 7300},
    });
    assert.deepEqual(rest, [{...given, kind: 'served', t: stop.t}]);
    assert.equal(stewardsAt([given]).get(5).penaltyMs, 5000);
    assert.equal(stewardsAt([given, ...rest]).size, 0);
  }
});

test('each incident stays open until its own ruling, and a correction is not told twice', () => {
  const casesAfter = (...texts) => {
    const messages = texts.map((text, index) => said(50 + index, text));
    const cases = stewardsAt(momentsOf(framesOf(), {messages}));
    return [...cases]
      .map(([number, {stage, penaltyMs}]) => `${number} ${stage} ${penaltyMs}`)
      .sort();
  };
  const open = [
    'TURN 8 INCIDENT INVOLVING CARS 1 (ALP) AND 2 (BRA) NOTED - CAUSING A COLLISION',
    'TURN 8 INCIDENT INVOLVING CARS 3 (CHA) AND 2 (BRA) NOTED - CAUSING A COLLISION',
    'FIA STEWARDS: TURN 8 INCIDENT INVOLVING CARS 3 (CHA) AND 2 (BRA) UNDER INVESTIGATION',
    'FIA STEWARDS: TURN 8 INCIDENT INVOLVING CARS 1 (ALP) AND 2 (BRA) NO FURTHER ACTION - CAUSING A COLLISION',
  ];
  assert.deepEqual(casesAfter(...open), ['2 investigating 0', '3 investigating 0']);
  const penalties = [
    'FIA STEWARDS: 5 SECOND TIME PENALTY FOR CAR 3 (CHA) - CAUSING A COLLISION',
    'FIA STEWARDS: CORRECTION: 10 SECOND TIME PENALTY FOR CAR 3 (CHA) - CAUSING A COLLISION',
    'FIA STEWARDS: 5 SECOND TIME PENALTY FOR CAR 3 (CHA) - TRACK LIMITS',
  ];
  assert.deepEqual(casesAfter(...open, ...penalties), ['3 null 15000']);
});

test('the weightiest keep their order, and favour the front and the favourite', () => {
  const moments = momentsOf(framesOf([30, 'ABCED'], [30, 'ACBED'], [30, 'CABED'])).slice(2);
  const two = favourites => weightiest(moments, 2, favourites).map(inBrief);
  assert.deepEqual(two([]), ['pass CB', 'leadChange CA pass']);
  assert.deepEqual(two([numberOf('E')]), ['pass ED', 'leadChange CA pass']);
  assert.equal(weightOf({kind: 'fromALaterRelease', numbers: [1]}, [1]), 0);
});

test('in any race, a pass still holds seconds later, and each new leader follows the last', () => {
  const order = fc.shuffledSubarray([...LETTERS], {minLength: 5}).map(each => each.join(''));
  const spells = fc.array(fc.tuple(fc.integer({min: 1, max: 25}), order), {maxLength: 12});
  const property = fc.property(spells, each => {
    const frames = framesOf(...each);
    let leader = 1;
    for (const {kind, t, numbers} of momentsOf(frames).slice(2)) {
      const orderAt = time => frames.find(frame => frame.t === time).cars.map(car => car.number);
      const [first, second] = numbers.map(number => orderAt(t + 9000).indexOf(number));
      assert.ok(first < second);
      if (kind !== 'leadChange') continue;
      assert.equal(numbers[1], leader);
      [leader] = numbers;
    }
  });
  fc.assert(property, {seed: 12});
});
