import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {scratchFolder} from '../../../test/support/backend.js';
import {fileWith} from '../../../test/support/feed.js';
import {startSeasonBackend} from '../../../test/support/season.js';
import {readTimeline, saveTimeline} from '../../live/timelines.js';

const {db, f1c, refusalOf, list, get, close} = await startSeasonBackend();
after(close);

// The drawing becomes a rectangle from x 250 to 2250 and y 0 to 500, in steps of 12.5 m.
const firstStepOf = async place => (await get(`/circuits/${place}-ring`)).outline.slice(0, 2);
const stepFrom = (x, y, dx) => [
  {x, y},
  {x: x + dx, y},
];

test("an unknown layout starts amid its longest straight, and runs F1DB's way", async () => {
  await list(2090, [
    {place: 'north', day: '03-10'},
    {place: 'south', day: '04-10', direction: 'ANTI_CLOCKWISE'},
  ]);
  assert.deepEqual(await firstStepOf('north'), stepFrom(1250, 500, 12.5));
  assert.deepEqual(await firstStepOf('south'), stepFrom(1250, 500, -12.5));
  assert.match(await f1c('circuit', 'show', '2090-south'), /an estimate\nDirection +anticlockwise/);
});

test("the operator's line and direction outlast a later import, until they are reset", async () => {
  await list(2091, [{place: 'west', day: '03-10'}]);
  await f1c('circuit', 'set', 'west-ring', '--start', '10%');
  assert.deepEqual(await firstStepOf('west'), stepFrom(1750, 500, 12.5));

  const svg = join(scratchFolder(), 'west.svg');
  const printed = await f1c('circuit', 'set', 'west-ring-1', '--direction', 'CCW', '--svg', svg);
  assert.match(printed, /10%, set by you\nDirection +anticlockwise/);
  assert.equal(readFileSync(svg, 'utf8').match(/<text x="\d/g).length, 50);

  await list(2091, [
    {place: 'west', day: '03-11'},
    {place: 'east', day: '04-11'},
  ]);
  assert.deepEqual(await firstStepOf('west'), stepFrom(1750, 500, -12.5));

  await f1c('circuit', 'set', 'west-ring', '--reset');
  assert.deepEqual(await firstStepOf('west'), stepFrom(1250, 500, 12.5));
});

test('phones are told to fetch the track of a session stored on that outline again', async () => {
  const id = '2090-north-race';
  await saveTimeline(db, {id, sessionId: id, layoutId: 'north-ring-1'});
  const {trackRevision} = await readTimeline(db, id);
  await f1c('circuit', 'set', 'north-ring', '--start', '5');
  assert.ok((await readTimeline(db, id)).trackRevision > trackRevision);
});

const drawing = (...paths) =>
  fileWith(`<svg>${paths.map(d => `<path d='${d}'/>`).join('')}</svg>`, 'lap.svg');

test('a circuit that F1DB lacks is given an outline, which can be taken back', async () => {
  await f1c('session', 'add', '2092-new-race', '2092-06-20T14:00Z', '--circuit', 'new-ring');
  assert.match(await refusalOf('circuit', 'show', 'new-ring'), /give one with .* --outline/);
  const own = ['--outline', drawing('M50 200H450V300H50Z'), '--length', '2,5 km'];
  assert.match(
    await f1c('circuit', 'set', '2092-new', ...own, '--direction', 'ccw'),
    /2500 m, drawn by you/,
  );
  assert.deepEqual((await firstStepOf('new'))[0], {x: 625, y: 250});
  assert.ok((await firstStepOf('new'))[1].x < 625);

  assert.match(await f1c('circuit', 'set', 'new-ring', '--reset'), /has no outline now/);
  await assert.rejects(firstStepOf('new'), /404/);
});

test('an unknown circuit or an unsure setting gives one line and changes nothing', async () => {
  for (const [args, cause] of [
    ['nowhere --start 5', /No circuit, layout or event nowhere/],
    ['west-ring', /Give --outline, --start, --direction or --reset/],
    ['west-ring --start 0.4', /a share or a percentage/],
    ['west-ring --length 5km', /--outline and --length go together/],
    ['west-ring --outline a.svg --length 54m', /such as 5.412km/],
    [`west-ring --length 5 --outline ${drawing('M0 0H9V9')}`, /not one closed line/],
    [`west-ring --length 5 --outline ${drawing('M0 0H9V9Z', 'M1 1H2')}`, /it has 2 paths/],
    ['west-ring --direction left', /clockwise or anticlockwise/],
  ]) {
    assert.match(await refusalOf('circuit', 'set', ...args.split(' ')), cause);
  }
});
