import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {isRunning, mayAir, seasonAsSeen, seenUntil, showsTheEnd, turningPoints} from './horizon.js';

const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;
const START = Date.parse('2026-03-15T07:00:00Z');
const END = START + 100 * MINUTE_MS;
const [Q, RACE] = ['2026-china-q', '2026-china-race'];
const OPEN = {delayMs: 0, playingId: null, spoilerFree: false, revealed: {}, joinedId: null};
const RUNNING = {state: 'live', resultSource: null, resultsAt: null};
const LOCKED = {spoilerFree: true};

const sessionOf = (id, type, start) => ({
  id,
  eventId: '2026-china',
  type,
  startUtc: new Date(start).toISOString(),
  state: 'finished',
  resultSource: 'official',
  resultsAt: new Date(start + END - START).toISOString(),
  recorded: true,
});

const weekend = race => [
  sessionOf(Q, 'Q', START - DAY_MS),
  {...sessionOf(RACE, 'Race', START), ...race},
];
const seasonWith = race => ({events: [{sessions: weekend(race)}]});

const raceAsSeen = (horizon, now, race) =>
  seasonAsSeen(seasonWith(race), {...OPEN, ...horizon}, now).events[0].sessions[1];

const CASES = [
  ['with nothing to hold it, it is finished', {}, END, {}, 'finished', null],
  ['the TV is short of the end', {delayMs: 40_000}, END + 39_999, {}, 'held', 'delay'],
  ['the TV has reached the end', {delayMs: 40_000}, END + 40_000, {}, 'finished', null],
  ['it runs, on a delayed TV', {delayMs: 40_000}, START, RUNNING, 'live', 'delay'],
  ['a playhead is in it', {playingId: RACE}, END + 99 * DAY_MS, {}, 'held', 'playhead'],
  ['a playhead opens a lock', {...LOCKED, playingId: RACE}, END, {}, 'held', 'playhead'],
  ['it ended under a week ago', LOCKED, END + 7 * DAY_MS - 1, {}, 'held', 'spoiler'],
  ['it ended a week ago', LOCKED, END + 7 * DAY_MS, {}, 'finished', null],
  ['it runs, unwatched', LOCKED, START, RUNNING, 'live', 'spoiler'],
  [
    'it runs by the clock alone',
    LOCKED,
    START,
    {...RUNNING, state: 'scheduled'},
    'live',
    'spoiler',
  ],
  ['it is to come', LOCKED, START - 1, {...RUNNING, state: 'scheduled'}, 'scheduled', null],
  ['it is cancelled', LOCKED, END, {state: 'cancelled'}, 'cancelled', null],
  ['the fan follows it live', {...LOCKED, joinedId: RACE}, START, RUNNING, 'live', null],
  ['the fan left before the end', {...LOCKED, joinedId: RACE}, END, {}, 'held', 'spoiler'],
  ['the fan asked to see it', {...LOCKED, revealed: {[RACE]: END}}, END, {}, 'finished', null],
  [
    'an earlier run was seen',
    {...LOCKED, revealed: {[RACE]: START - 1}},
    END,
    {},
    'held',
    'spoiler',
  ],
];

for (const [situation, horizon, now, race, state, heldBy] of CASES) {
  test(`a race is ${state}, held by ${heldBy ?? 'nothing'}, when ${situation}`, () => {
    const seen = raceAsSeen(horizon, now, race);
    assert.deepEqual([seen.state, seen.heldBy], [state, heldBy]);
    assert.equal(seen.resultSource, state === 'finished' ? 'official' : null);
  });
}

test('a result posted long after an old race does not lock it', () => {
  const now = END + 30 * DAY_MS;
  assert.equal(raceAsSeen(LOCKED, now, {resultsAt: new Date(now).toISOString()}).heldBy, null);
});

test('a held race still runs for a fan who is behind, and not for one who has yet to watch', () => {
  assert.equal(isRunning(raceAsSeen({delayMs: 1000}, END)), true);
  assert.equal(isRunning(raceAsSeen(LOCKED, END)), false);
});

test('timing shows up to the playhead, or the TV, or not at all', () => {
  const until = horizon => seenUntil(raceAsSeen(horizon, END), {...OPEN, ...horizon}, END, START);
  assert.deepEqual(
    [{}, {delayMs: 5000}, {playingId: RACE, delayMs: 5000}, {...LOCKED, delayMs: 5000}].map(until),
    [Infinity, END - 5000, START, -Infinity],
  );
});

test("a race's grid is locked while its qualifying is, and Live asks before it shows either", () => {
  const airs = horizon => {
    const sessions = weekend(RUNNING);
    return mayAir(sessions[1], sessions, {...OPEN, ...horizon}, START, true);
  };
  const qualifyingSeen = {...LOCKED, revealed: {[Q]: START}};
  assert.equal(raceAsSeen({...LOCKED, revealed: {[RACE]: END}}, END).gridLock, Q);
  assert.equal(raceAsSeen(qualifyingSeen, END).gridLock, null);
  assert.deepEqual(
    [{}, {...LOCKED, joinedId: RACE}, qualifyingSeen, {...qualifyingSeen, joinedId: RACE}].map(
      airs,
    ),
    [true, false, false, true],
  );
});

test('what is seen of a season changes only at its turning points', () => {
  const horizons = fc.record({delayMs: fc.nat(180_000), spoilerFree: fc.boolean()});
  const races = fc.constantFrom({}, RUNNING, {...RUNNING, state: 'scheduled', recorded: false});
  const offsets = fc.oneof(fc.nat(300 * MINUTE_MS), fc.integer({min: -DAY_MS, max: 9 * DAY_MS}));
  const property = fc.property(horizons, races, offsets, (changes, race, offsetMs) => {
    const [season, horizon, now] = [seasonWith(race), {...OPEN, ...changes}, START + offsetMs];
    const passed = Math.max(0, ...turningPoints(season, horizon).filter(instant => instant <= now));
    assert.deepEqual(seasonAsSeen(season, horizon, passed), seasonAsSeen(season, horizon, now));
  });
  fc.assert(property, {seed: 1});
});

test('a session has been seen to its end once the last car that matters has finished', () => {
  const home = {state: 'finished', path: 'track', onFastLap: false};
  const racing = {...home, state: 'running'};
  assert.equal(showsTheEnd({phase: 'finished', cars: [home, racing]}, true), false);
  assert.equal(
    showsTheEnd({phase: 'finished', cars: [home, {...racing, path: 'pit'}]}, true),
    true,
  );
  assert.equal(
    showsTheEnd({phase: 'finished', cars: [{...racing, onFastLap: true}]}, false),
    false,
  );
  assert.equal(showsTheEnd({phase: 'finished', cars: [racing]}, false), true);
  assert.equal(showsTheEnd({phase: 'break', cars: [racing]}, false), false);
});
