import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {fileWith} from '../../../test/support/feed.js';
import {
  assertHas,
  CARS,
  columnsOf,
  raceRows,
  startSeasonBackend,
  writeCheckout,
} from '../../../test/support/season.js';
import {listDisagreements} from './disagreements.js';
import {readResultFile} from './resultFile.js';

const {db, f1c, refusalOf, list, results, session, get, operate, digest, close} =
  await startSeasonBackend();
after(close);

const NORTH = {place: 'north', day: '03-10', results: raceRows()};
const RACE = '2090-north-race';
await list(2090, [NORTH, {place: 'south', day: '04-10'}]);

/** A slash stands for the end of a line. */
const csv = text => fileWith(text.replaceAll(' / ', '\n'), 'result.csv');

/** As the command does it, without the wait for a process. */
const corrected = async (id, text) => {
  await operate('result.correct', {id, rows: await readResultFile(csv(text))});
  return results(id);
};

test('a correction moves results and standings, and outlasts F1DB until removed', async () => {
  const id = '2091-north-race';
  await list(2091, [NORTH]);
  const {resultsAt} = await session(id);
  await f1c('session', 'result', id, csv('position,number / 1,8 / 2,21 / 3,22 / DSQ,7'));
  await list(2091, [{...NORTH, results: raceRows([22, 21, 8, 7])}]);

  assert.deepEqual(columnsOf(await results(id), 'driverId', 'status', 'gapMs', 'points'), [
    ['bo-berg', 'Finished', null, 25],
    ['cy-cote', 'Finished', 10_000, 18],
    ['di-berg', 'Finished', 20_000, 15],
    ['ana-aho', 'DSQ', null, 0],
  ]);
  assertHas((await get('/seasons/2091/standings'))[0], {refId: 'bo-berg', points: 25});
  assertHas(await session(id), {resultSource: 'operator', resultsAt});

  await f1c('session', 'result', id, '--remove');
  assertHas((await results(id))[0], {driverId: 'di-berg'});
});

test('an import names what F1DB has changed under a correction, until that is settled', async () => {
  const id = '2093-north-race';
  const importOrder = order =>
    f1c('import', writeCheckout(2093, [{...NORTH, results: raceRows(order)}]));
  const isNamed = async () => (await listDisagreements(db)).some(each => each.sessionId === id);
  await importOrder([7, 8, 21, 22]);
  await corrected(id, 'pos,no / 1,8 / 2,7 / 3,21 / 4,22');
  assert.equal(await isNamed(), false);

  const printed = await importOrder([7, 8, 22, 21]);
  assert.match(printed, /results revised: 2093-north-race/);
  assert.match(
    printed,
    /hides F1DB's, which has car 22 P3 with 15 points \(yours: P4 with 12 points\) and differs on 1 more.* --remove.* --keep/,
  );
  assert.equal(await isNamed(), true);
  await f1c('session', 'result', id, '--keep');
  assert.equal(await isNamed(), false);
  await list(2093, [{...NORTH, results: raceRows([22, 7, 8, 21])}]);
  assert.equal(await isNamed(), true);
});

test("a shortened race scores by its year's rule, or asks for the points", async () => {
  const pointsAfter = async (id, laps) =>
    columnsOf(await corrected(id, `pos,no,laps / 1,7,${laps} / 2,8,${laps}`), 'points').flat();
  const races = [NORTH, {place: 'south', day: '04-10', laps: 60}, {place: 'west', day: '05-10'}];
  await list(2095, races);
  await list(2015, races);
  assert.deepEqual(await pointsAfter('2095-south-race', 20), [13, 10]);
  assert.deepEqual(await pointsAfter('2095-south-race', 45), [25, 18]);
  assert.deepEqual(await pointsAfter('2015-south-race', 20), [12.5, 9]);
  assert.deepEqual(await pointsAfter('2095-west-race', 55), [25, 18]);
  await assert.rejects(
    pointsAfter('2095-west-race', 20),
    /may be a shortened race.* points column/,
  );
});

test('the printed CSV reads back as the same result', async () => {
  await list(2092, [NORTH]);
  const official = await results('2092-north-race');
  const printed = await f1c('session', 'result', '2092-north-race');
  assert.deepEqual(await corrected('2092-north-race', printed), official);
});

test('a table gives one result however its cells are spelled', async () => {
  const expected = await corrected(
    RACE,
    'position,number,laps,time / 1,21,50,1:30:00.500 / 2,7,50,1:30:04.750 / 3,8,49, / DNF,22,12,',
  );
  assert.deepEqual(columnsOf(expected, 'gapMs', 'lapsDown', 'points'), [
    [null, 0, 25],
    [4250, 0, 18],
    [null, 1, 15],
    [null, 0, 0],
  ]);
  const spellings = [
    'position|Pos.|PLACE;driver|Name;laps;time|Time/Retired',
    "1|1st|P1|1.0|１;Cy Côté|COTE|cy-cote|C. Côté|Cy CôtéCOT;50|50,0|;1:30:00.500|'1:30:00,500",
    '2|2nd|02;AHO|Aho, Ana;50|n/a;+4.25|+4,250s|4.25|1:30:04.750',
    '3|3.;Bo Berg|ber;49|;+1 lap|1L|+1 LAP',
    'DNF|Ret|did not finish;DBE|Di BERG;12;|-|DNF',
  ];
  const lineOf = line =>
    fc
      .tuple(...line.split(';').map(cell => fc.constantFrom(...cell.split('|'))))
      .map(cells => cells.join(';'));
  await fc.assert(
    fc.asyncProperty(fc.tuple(...spellings.map(lineOf)), async ([header, ...rows]) => {
      assert.deepEqual(await corrected(RACE, [header, ...rows.sort()].join('\r\n')), expected);
    }),
    {seed: 8, numRuns: 40},
  );
});

test('a demoted car loses a stored time that lacks its penalty', async () => {
  const rows = await corrected(RACE, 'pos,no / 1,7 / 2,21 / 3,22 / 4,8');
  assert.deepEqual(columnsOf(rows, 'gapMs').flat(), [null, 20_000, 30_000, null]);
});

test("a winner's gap may read Leader, and the file's own points stand", async () => {
  const text = 'pos,no,gap,pts,grid / 1,7,Leader,12.5, / 2,8,1.5,9,PL / 3,21,,0, / DNS,22,,,';
  assert.deepEqual(columnsOf(await corrected(RACE, text), 'reason', 'points', 'gridPosition'), [
    [null, 12.5, 1],
    [null, 9, null],
    [null, 0, 3],
    [null, 0, 4],
  ]);
});

test("a disqualified car's fastest lap passes on, with its point", async () => {
  await list(2024, [NORTH], {
    'data/seasons/2024/races/01-north/fastest-laps.yml': [
      {driverId: 'ana-aho', time: '1:30.000'},
      {driverId: 'cy-cote', time: '1:30.100'},
      {driverId: 'bo-berg', time: '1:30.200'},
    ],
  });
  const rows = await corrected('2024-north-race', 'pos,no / 1,8 / 2,21 / 3,22 / DSQ,7');
  const fastest = rows.filter(row => row.fastestLap);
  assert.deepEqual(columnsOf(fastest, 'number', 'points'), [[21, 19]]);
});

test('a first result finishes its session, and may bring a new driver and team', async () => {
  const rows = await corrected(
    '2090-south-q',
    'pos,no,driver,team,q1,q2 / 1,7,,,1:31.000,1:30.000 / 2,40,Eve Dahl,Green Racing,1:31.500,',
  );
  assertHas(rows[0], {driverId: 'ana-aho', time: 90_000, q1Ms: 91_000, q3Ms: null, points: 0});
  assertHas(rows[1], {driverId: 'eve-dahl', teamId: 'green', gapMs: 1500});
  assertHas(await session('2090-south-q'), {state: 'finished'});
  assertHas((await get('/seasons/2090')).drivers.at(-1), {name: 'Eve Dahl', code: 'DAH'});
});

test('a doubtful row is refused with its line and cause, and nothing changes', async () => {
  const stored = await digest();
  for (const [text, cause] of [
    ['pos,no / 1,7 / 1,8', /line 3: position 1 comes twice/],
    ['pos,no / 1,7 / 3,8', /line 3: .* no car has 2/],
    ['pos,no / 1,7 / 2,7', /line 3: Ana Aho \(car 7\) comes twice/],
    ['pos,no / 1,99', /no car 99 is entered/],
    ['pos,no / 1,7 / ,8', /line 3: it has neither a position nor a status/],
    ['pos,driver / 1,Berg', /could be bo-berg or di-berg/],
    ['pos,no,driver / 1,7,Bo Berg', /car 7 is Ana Aho's/],
    ['pos,no,team / 1,7,Ambre', /no team "Ambre"/],
    ['pos,no,status / 1,7,DSQ', /cannot have position 1/],
    ['pos,no,time / 1,7,30:00.5', /lost its thousandths/],
    ['pos,no,gap / 1,7,inf', /"inf" is not a winner's time/],
    ['pos,no,gap / 1,7, / 2,8,9 / 3,21,2 / 4,22,3', /line 3: car 8's time does not fit/],
    ['pos,no,pts / 1,7, / 2,8,18 / 3,21,15 / 4,22,12', /line 2: position 1 usually scores/],
  ]) {
    await assert.rejects(corrected(RACE, text), cause);
  }
  assert.deepEqual(await digest(), stored);
});

test('a missing, empty, foreign or cut-short file gives one line', async () => {
  for (const [path, cause] of [
    [`${csv('')}.gone`, /result.csv.gone: there is no such file/],
    [csv(''), /result.csv is empty/],
    [csv('item,price / tea,2'), /result.csv has no header row/],
    [csv('pos,no / 1,7 / 2,8'), /lacks car 21, 22; .* --drop-missing/],
  ]) {
    assert.match(await refusalOf('session', 'result', RACE, path), cause);
  }
  assert.equal((await results(RACE)).length, CARS.length);
  await f1c('session', 'result', RACE, csv('pos,no / 1,7 / 2,8'), '--drop-missing');
  assert.equal((await results(RACE)).length, 2);
});
