import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {questionsIn} from '../../../core/quiz.js';
import {runF1c, startTestBackend} from '../../../test/support/backend.js';
import {seasonWithResults} from '../../../test/support/content.js';
import {fileWith} from '../../../test/support/feed.js';

const HEADER = 'category,locale,prompt,correct,wrong1,wrong2,wrong3,circuit';
const MONZA = 'circuit,en,Where is this track?,Italy,Spain,Japan,Brazil,monza';

let backend;
before(async () => (backend = await startTestBackend()));
after(() => backend.close());

const rowsOf = (count, category, locale) =>
  Array.from({length: count}, (_, n) => `${category},${locale},Question ${n}?,Right,A,B,C,`);
const importRows = (rows, ...flags) => {
  const file = fileWith([HEADER, ...rows].join('\n'), 'quiz.csv');
  return runF1c(['quiz', 'import', file, ...flags, '--store', backend.store]);
};
const localesIn = (pack, category) => questionsIn(pack, category).map(({locale}) => locale);
const times = (count, value) => Array(count).fill(value);

test('English fills a category with fewer than 10 questions, and no other', async () => {
  assert.deepEqual(await backend.get('/quiz/ja'), []);
  const {stdout} = await importRows([
    ...['circuit', 'driverTeam'].flatMap(category => rowsOf(10, category, 'en')),
    ...rowsOf(3, 'circuit', 'ja'),
    ...rowsOf(10, 'driverTeam', 'ja'),
  ]);
  assert.equal(stdout, 'Imported 33 questions in en, ja\n');
  const pack = await backend.get('/quiz/ja');
  assert.deepEqual(localesIn(pack, 'circuit'), [...times(3, 'ja'), ...times(10, 'en')]);
  assert.deepEqual(localesIn(pack, 'driverTeam'), times(10, 'ja'));
  assert.ok(pack.every(({options, correctIndex}) => options[correctIndex] === 'Right'));
});

test("imported questions join the season's, once each, until they are replaced", async () => {
  await backend.operate('season.import', seasonWithResults());
  await importRows([MONZA], '--replace');
  const pack = await backend.get('/quiz/en');
  const answering = text => pack.find(({options, correctIndex}) => options[correctIndex] === text);
  assert.equal(answering('Right'), undefined);
  assert.equal(answering('Italy').imageUrl, answering('Autodromo Nazionale Monza').imageUrl);

  assert.equal((await importRows([MONZA, MONZA])).stdout, 'Imported 1 question in en\n');
  assert.deepEqual(await backend.get('/quiz/en'), pack);
  await importRows(rowsOf(1, 'driverTeam', 'en'));
  assert.equal((await backend.get('/quiz/en')).length, pack.length + 1);
});

test('a refused file changes nothing, even with --replace', async () => {
  const pack = await backend.get('/quiz/en');
  for (const [rows, cause] of [
    [[MONZA.replace('monza', 'atlantis')], /quiz\.csv line 2: no outline .* "atlantis"/],
    [[...rowsOf(1, 'circuit', 'en'), 'circuit,en,Why?,A,B,C,,'], /line 3: wrong3 is empty/],
    [rowsOf(3000, 'circuit', 'en'), /Too many questions in "en"/],
  ]) {
    const {code, stderr} = await importRows(rows, '--replace');
    assert.notEqual(code, 0);
    assert.match(stderr, cause);
  }
  assert.deepEqual(await backend.get('/quiz/en'), pack);
});

test('every picture in a pack still loads after a race has moved to another circuit', async () => {
  await backend.operate('season.import', seasonWithResults());
  await importRows([MONZA]);
  const dataset = seasonWithResults();
  const {events} = dataset.seasons[0];
  const {circuitId, circuitName, layoutId} = events[0];
  const italy = events.find(event => event.circuitId === 'monza');
  Object.assign(italy, {circuitId, circuitName, layoutId});
  await backend.operate('season.import', dataset);

  const questions = questionsIn(await backend.get('/quiz/en'), 'circuit');
  assert.equal(questions.length, events.length - 1);
  for (const {imageUrl} of questions) assert.equal((await backend.request(imageUrl)).status, 200);
});
