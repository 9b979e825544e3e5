import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {startDemo, startWithRealData} from '../../../test/support/demo.js';
import {cuesOf, storyIn} from '../../../test/support/episodes.js';
import {needs, ROOT} from '../../../test/support/needs.js';
import {readEpisodeFolder} from './folder.js';
import {scriptOf} from './script.js';

test('the demo’s episode is under 1 MB, and tells the race that the simulator runs', async t => {
  const {id, title, subtitles, video, poster} = readEpisodeFolder(
    join(ROOT, 'server/demo/episode'),
  );
  assert.ok(video.length + poster.length < 1_000_000);
  const demo = await startDemo();
  t.after(() => demo.stop());
  const story = await storyIn(demo.store, id);
  assert.equal(story.simulated, true);
  assert.deepEqual({title, subtitles}, scriptOf(story), 'Render it again: see docs/episodes.md');
});

describe('real races', needs('data'), () => {
  let backend;
  before(async () => (backend = await startWithRealData()));
  after(() => backend.stop());
  const told = async id => cuesOf(scriptOf(await storyIn(backend.store, id)).subtitles.en);

  test('the 2026 China sprint', async () => {
    assert.deepEqual(await told('2026-china-sprint'), [
      'Chinese Grand Prix 2026: the story of the sprint.',
      'Russell starts at the front, ahead of Antonelli.',
      'They’re away! Russell leads after the first lap.',
      'Lap 5: Russell takes the lead back from Hamilton!',
      'Lap 8: Leclerc passes Hamilton for P2.',
      'Lap 11: Antonelli passes Hamilton for P3.',
      'Lap 13: the safety car comes out, with Russell in the lead.',
      'Lap 18: Hamilton passes Norris for P3.',
      'Russell wins for Mercedes!',
      'Leclerc is second, and Hamilton third.',
    ]);
  });

  test('a Grand Prix with no positions', async () => {
    const cues = await told('2026-australia');
    assert.ok(cues.includes('Lap 12: virtual safety car, with Leclerc in the lead.'));
    assert.deepEqual(cues.slice(-3), [
      'Lap 28: Russell takes the lead back from Hamilton!',
      'Russell wins for Mercedes!',
      'Antonelli is second, and Leclerc third.',
    ]);
    const {scenes, simulated} = await storyIn(backend.store, '2026-australia-race');
    const places = scenes.filter(({kind}) => kind === 'pass').map(({place}) => place);
    assert.deepEqual({places, simulated}, {places: Array(4).fill(null), simulated: false});
  });

  test('a sprint whose start came after two laps behind the safety car', async () => {
    const cues = await told('2025-miami-sprint');
    assert.equal(cues[2], 'They’re away! Piastri leads after the first lap.');
    assert.doesNotMatch(cues.join(), /Lap [123]:/);
  });
});
