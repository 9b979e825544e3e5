import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {scratchFolder} from '../../test/support/backend.js';
import {fileWith} from '../../test/support/feed.js';
import {
  assertHas,
  columnsOf,
  raceRows,
  startSeasonBackend,
  writeCheckout,
} from '../../test/support/season.js';

const backend = await startSeasonBackend();
after(backend.close);

const NORTH = {place: 'north', day: '03-10', results: raceRows()};
const SOUTH = {place: 'south', day: '04-14'};
const WEST = {place: 'west', day: '05-12', results: raceRows([21, 22, 7, 8])};

test('a changed classification reaches results, standings and caches, but is not news', async () => {
  await backend.list(2090, [NORTH]);
  const {resultsAt} = await backend.session('2090-north-race');
  const etag = (await backend.request('/seasons/2090/standings')).headers.get('ETag');
  const revalidate = () =>
    backend.request('/seasons/2090/standings', {
      headers: {'If-None-Match': etag, 'Cache-Control': 'max-age=0'},
    });
  assert.equal((await revalidate()).status, 304);

  await backend.f1c('import', writeCheckout(2090, [{...NORTH, results: raceRows([8, 7, 21, 22])}]));
  assertHas((await backend.results('2090-north-race'))[0], {driverId: 'bo-berg'});
  assertHas((await (await revalidate()).json())[0], {refId: 'bo-berg', points: 25, wins: 1});
  assertHas(await backend.session('2090-north-race'), {resultsAt});
});

test('an older checkout is refused, unless forced, and a fresh result opens its poll', async () => {
  const {f1c, refusalOf, get, results} = backend;
  const id = '2088-south-race';
  const older = writeCheckout(2088, [NORTH, SOUTH]);
  await f1c(
    'import',
    writeCheckout(2088, [NORTH, {...SOUTH, results: raceRows()}]),
    writeCheckout(2018, [NORTH]),
  );
  const polled = (await get('/polls')).map(poll => poll.eventId);
  assert.deepEqual(
    ['2088-south', '2018-north'].map(each => polled.includes(each)),
    [true, false],
  );

  assert.match(
    await refusalOf('import', older),
    /seems older .* lacks the result of 2088-south-race.* --force/,
  );
  assert.match(await f1c('import', older, '--force'), /results removed: 2088-south-race/);
  assert.deepEqual(await results(id), []);
});

test('an old result is dated by its session, so that importing it alerts nobody', async () => {
  await backend.list(2019, [NORTH]);
  assertHas(await backend.session('2019-north-race'), {resultsAt: '2019-03-10T16:00:00.000Z'});
});

test('when a race is dropped and rounds renumber, ids and results stay put', async () => {
  await backend.list(2091, [NORTH, SOUTH, WEST]);
  const results = await backend.results('2091-west-race');

  await backend.list(2091, [NORTH, WEST]);
  const {rounds, events} = await backend.get('/seasons/2091');
  assert.equal(rounds, 2);
  assert.deepEqual(columnsOf(events, 'id', 'round'), [
    ['2091-north', 1],
    ['2091-south', null],
    ['2091-west', 2],
  ]);
  assertHas(await backend.session('2091-south-race'), {state: 'cancelled'});
  assert.deepEqual(await backend.results('2091-west-race'), results);

  await backend.list(2091, [NORTH, WEST, {...SOUTH, day: '10-20'}]);
  assertHas(await backend.session('2091-south-race'), {
    state: 'scheduled',
    startUtc: '2091-10-20T14:00:00.000Z',
  });
});

test('a washed-out practice, for which F1DB keeps an empty file, is cancelled', async () => {
  const races = [{...NORTH, freePractice1Date: '2096-03-08'}];
  await backend.list(2096, races);
  await backend.list(2096, races, {
    'data/seasons/2096/races/01-north/free-practice-1-results.yml': '',
  });
  assertHas(await backend.session('2096-north-fp1'), {state: 'cancelled'});
});

test('a checkout without a drawing imports, and only that outline is missing', async () => {
  const race = {place: 'east', day: '06-01'};
  await backend.list(2092, [race], {'assets/circuits/white/east-ring-1.svg': null});
  assertHas(await backend.event('2092-east'), {layoutId: 'east-ring-1', countryCode: 'NO'});
  assert.equal((await backend.request('/circuits/east-ring')).status, 404);
});

test('a wrong path, an empty folder, and an empty or foreign file are each named', async () => {
  for (const path of [
    join(scratchFolder(), 'missing'),
    scratchFolder(),
    fileWith('', 'race.yml'),
    fileWith('name,price\ntea,2\n', 'shop.csv'),
    writeCheckout(1999, [NORTH]),
  ]) {
    assert.ok((await backend.refusalOf('import', path)).includes(path));
  }
});

const RESULTS = 'data/seasons/2093/races/02-west/race-results.yml';
const [FIRST, SECOND] = raceRows();
const FAULTS = {
  'an empty file': [RESULTS, '', /is empty/],
  'broken YAML': [RESULTS, '- position: [1', /unexpected end/],
  'a web page': [RESULTS, '<html>Not found</html>', /expected array/],
  'a bad time': [RESULTS, [{...FIRST, time: 'soon'}], /0\.time: Expected a time/],
  'a shared number': [RESULTS, [FIRST, {...SECOND, driverNumber: 7}], /two drivers have car 7/],
  'a missing driver': ['data/drivers/di-berg.yml', null, /missing/],
  'a drawing of nothing': ['assets/circuits/white/west-ring-1.svg', '<svg/>', /no path/],
};
for (const [fault, [file, content, cause]] of Object.entries(FAULTS)) {
  test(`a checkout with ${fault} is refused whole, naming the file`, async () => {
    const checkout = writeCheckout(2093, [NORTH, WEST], {[file]: content});
    const line = await backend.refusalOf('import', checkout);
    assert.ok(line.includes(file), line);
    assert.match(line, cause);
  });
}

test('an import that the database refuses near its end leaves nothing behind', async t => {
  await backend.db.query(
    `alter table classifications add constraint full_disk check (session_id <> '2095-west-race')`,
  );
  t.after(() => backend.db.query('alter table classifications drop constraint full_disk'));
  t.mock.method(console, 'error', () => {});
  await backend.refusalOf('import', writeCheckout(2094, [NORTH]), writeCheckout(2095, [WEST]));
  assert.equal((await backend.request('/seasons/2094')).status, 404);
});
