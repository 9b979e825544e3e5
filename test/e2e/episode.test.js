import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {eventually, runF1c} from '../support/backend.js';
import {launchBrowser, openPreview} from '../support/browser.js';
import {startDemo, startWithRealData} from '../support/demo.js';
import {needs} from '../support/needs.js';

const videoOf = page => page.frameLocator('iframe').locator('video');
const openEpisode = page => page.getByTestId('episode-card').first().click();

const untilPlaying = page =>
  eventually(() =>
    videoOf(page).evaluate(video => video.currentTime > 0.3 && video.videoWidth > 0),
  );

/** Pauses at a second, and gives the subtitles that are then on screen. */
const subtitlesAt = async (page, atS) => {
  await videoOf(page).evaluate((video, currentTime) => {
    video.pause();
    return new Promise(onseeked => Object.assign(video, {onseeked, currentTime})).then(Boolean);
  }, atS);
  return eventually(() =>
    videoOf(page).evaluate(video =>
      [...video.textTracks]
        .filter(track => track.mode === 'showing')
        .flatMap(track => [...track.activeCues].map(cue => cue.text))
        .join(),
    ),
  );
};

describe('episodes in the preview', needs('chromium'), () => {
  let browser;
  before(async () => (browser = await launchBrowser()));
  after(() => browser.close());

  test('Acceptance 7: offline, the demo’s episode says so; back online, it plays', async t => {
    const demo = await startDemo();
    t.after(() => demo.stop());
    const page = await openPreview(browser, demo.url);
    await page.getByTestId('episode-card').waitFor();

    await page.context().setOffline(true);
    await openEpisode(page);
    await page.getByText('Episodes need a connection').waitFor();
    assert.equal(await page.locator('iframe').count(), 0);

    await page.context().setOffline(false);
    await untilPlaying(page);
    assert.match(await subtitlesAt(page, 2), /Grand Prix 2026: the story of the race\.$/);

    await subtitlesAt(page, 43);
    await page.getByRole('button', {name: 'See the results'}).click();
    await page.locator('iframe').waitFor({state: 'detached'});
    await page.getByRole('button', {name: 'Back', exact: true}).click();
    await untilPlaying(page);
    assert.ok((await videoOf(page).evaluate(video => video.currentTime)) >= 43);
    assert.deepEqual(page.faults, []);
    await page.close();
  });

  describe('rendered from 2026-china-sprint', needs('data', 'ffmpeg'), () => {
    let backend;
    before(async () => (backend = await startWithRealData()));
    after(() => backend.stop());
    const render = env =>
      runF1c(['episode', 'render', '2026-china-sprint', '--small', '--store', backend.store], {
        env,
      });

    test('without ffmpeg, the command says how to install it', async () => {
      const {code, stderr} = await render({PATH: backend.store});
      assert.match(stderr, /^.*ffmpeg is not installed.*"apt install ffmpeg".*\n$/);
      assert.equal(code, 1);
    });

    test('it plays with Japanese subtitles', async () => {
      const {stdout, stderr} = await render();
      assert.match(stdout, /Published the episode of 2026-china-sprint \(52 s\)/, stderr);

      const page = await openPreview(browser, backend.url, {settings: {locale: 'ja'}});
      await openEpisode(page);
      await page.getByRole('heading', {name: '首位をかけた戦い'}).waitFor();
      await untilPlaying(page);
      assert.equal(await videoOf(page).evaluate(video => video.duration), 52);
      assert.equal(await subtitlesAt(page, 16), '5周目、RussellがHamiltonから首位を奪い返す！');
      assert.equal(await subtitlesAt(page, 43), '優勝はMercedesのRussell！');
      assert.deepEqual(page.faults, []);
    });
  });
});
