import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  advanceBattle,
  changeOverLap,
  findBattles,
  gapBetween,
  listBattles,
  miniSectorDeltas,
} from './battle.js';

/** Cars numbered from 1 in running order, with these intervals from the second on. */
const frameOf = (intervals, {place = 5, cars = {}, ...head} = {}) => ({
  phase: 'running',
  flag: 'green',
  ...head,
  cars: [null, ...intervals].map((gapToAheadMs, index) => ({
    number: index + 1,
    state: 'running',
    path: 'track',
    place,
    lap: Math.floor(place) + 1,
    gapToAheadMs,
    ...cars[index + 1],
  })),
});

const after = ([first, ...rest], preferred) =>
  rest.reduce(advanceBattle, listBattles(first, preferred)[0]);

test('a battle is two or more cars within 1.0 s, and an unknown gap is none', () => {
  assert.deepEqual(findBattles(frameOf([1000, 1001, 600, 300, null])), [
    [1, 2],
    [3, 4, 5],
  ]);
});

test('there is none in the pits, on the grid or behind a safety car', () => {
  const cases = [
    {cars: {1: {path: 'pit'}}},
    {cars: {2: {path: 'pit'}}},
    {phase: 'notStarted'},
    {flag: 'sc'},
    {flag: 'vsc'},
    {flag: 'red'},
  ];
  for (const changes of cases) assert.deepEqual(listBattles(frameOf([600], changes)), []);
});

test('each pair of neighbours within 1.0 s is in one battle, of at most four cars', () => {
  const intervals = fc.array(fc.integer({min: 0, max: 1400}), {minLength: 1, maxLength: 21});
  const holds = (gaps, preferred) => {
    const battles = listBattles(frameOf(gaps), [preferred]);
    assert.ok(battles.every(({numbers}) => numbers.length >= 2 && numbers.length <= 4));
    assert.deepEqual(
      battles.flatMap(({numbers}) => numbers.slice(1)).sort((a, b) => a - b),
      gaps.flatMap((ms, index) => (ms <= 1000 ? index + 2 : [])),
    );
  };
  fc.assert(fc.property(intervals, fc.integer({min: 1, max: 22}), holds), {seed: 1});
});

test("the fight at the front comes first, then the favourite's, then the rest in order", () => {
  const battles = listBattles(frameOf([500, 500, 3000, 500, 3000, 500]), [7]);
  assert.deepEqual(
    battles.map(({numbers, focus}) => [numbers, focus]),
    [
      [[1, 2, 3], 1],
      [[6, 7], 7],
      [[4, 5], 4],
    ],
  );
});

test('it ends after two whole laps over 1.5 s, and the count starts again if the gap closes', () => {
  const run = (...steps) => after(steps.map(([place, ms]) => frameOf([ms], {place}))).end;
  assert.equal(run([5, 600], [5.5, 1501], [7.49, 4000]), null);
  assert.deepEqual(run([5, 600], [5.5, 1501], [6, null], [7.5, 1501]), {reason: 'gap'});
  assert.equal(run([5, 600], [5.5, 1501], [7, 1500], [7.5, 1501], [9, 1501]), null);
});

test('the two laps do not start again when the chasers, or the cars in front, swap places', () => {
  const swapped = (a, b) => ({[a]: {number: b}, [b]: {number: a}});
  for (const [gaps, cars, left] of [
    [[1600, 300], swapped(2, 3), [3, 2]],
    [[300, 1600], swapped(1, 2), [2, 1]],
  ]) {
    const frames = [
      frameOf([600, 300]),
      frameOf(gaps, {place: 6}),
      frameOf(gaps, {place: 7, cars}),
    ];
    assert.equal(after([...frames, frameOf(gaps, {place: 7.9, cars})]).numbers.length, 3);
    assert.deepEqual(after([...frames, frameOf(gaps, {place: 8, cars})]).numbers, left);
  }
});

test('no delta comes from before lights out', () => {
  const gapsMs = [300, 18_600, 9000, 400, 500];
  const frames = gapsMs.map((gapMs, miniSector) => ({
    t: (miniSector + 1) * 20_000,
    phase: miniSector < 3 ? 'notStarted' : 'running',
    cars: [0, gapMs].map((behindMs, index) => ({
      number: index + 1,
      crossings: [{miniSector, at: miniSector * 20_000 + 1100 + behindMs}],
    })),
  }));
  assert.deepEqual(
    miniSectorDeltas(frames, 1, 2).map(delta => delta.deltaMs),
    [100],
  );
});

test('an overtake keeps it going, in the new order', () => {
  const passed = frameOf([200], {cars: {1: {number: 2}, 2: {number: 1}}});
  assert.deepEqual(after([frameOf([600]), passed]).numbers, [2, 1]);
});

test('a stop, a retirement or the flag ends it and names the car', () => {
  for (const [change, reason] of [
    [{path: 'pit'}, 'pit'],
    [{state: 'stopped'}, 'stopped'],
    [{state: 'retired'}, 'retired'],
    [{state: 'finished'}, 'finished'],
  ]) {
    const {end} = after([frameOf([600]), frameOf([600], {cars: {2: change}})]);
    assert.deepEqual(end, {reason, number: 2});
  }
});

test('a train goes on without a car that pits, and stays with the preferred car if it splits', () => {
  const pitting = frameOf([600, 700], {cars: {2: {path: 'pit'}}});
  assert.deepEqual(after([frameOf([600, 700]), pitting]).numbers, [1, 3]);
  assert.equal(gapBetween(pitting, 1, 3), 1300);

  const split = [5, 7].map(place => frameOf([600, 2000, 600], {place}));
  assert.deepEqual(after([frameOf([600, 600, 600]), ...split], [4]).numbers, [3, 4]);
});

test("a delta is the chaser's time minus the other's, and a lap of them is the gap's change", () => {
  const COUNT = 20;
  const losses = fc.array(fc.integer({min: -300, max: 300}), {minLength: COUNT + 2, maxLength: 45});
  const holds = lost => {
    let gapMs = 600;
    const frames = lost.map((ms, index) => {
      const crossing = behindMs => [{miniSector: (index + 7) % COUNT, at: index * 4000 + behindMs}];
      return {
        cars: [
          {number: 1, crossings: crossing(0)},
          {number: 2, crossings: crossing((gapMs += ms))},
        ],
      };
    });
    const deltas = miniSectorDeltas(frames, 1, 2);
    assert.deepEqual(
      deltas.map(delta => delta.deltaMs),
      lost.slice(1),
    );
    assert.equal(
      changeOverLap(deltas),
      lost.slice(-COUNT).reduce((sum, ms) => sum + ms),
    );
    assert.equal(changeOverLap(deltas.slice(-COUNT)), null);
  };
  fc.assert(fc.property(losses, holds), {seed: 1});
});
