/*
 * The demo's race is given two results in turn: the order of its grid, and the reverse. With
 * spoiler-free on, all that the app draws must be the same for both, so nothing drawn can tell.
 */
import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {withOperator} from '../../server/cli/operator.js';
import {readEpisodeFolder} from '../../server/content/episodes/folder.js';
import {runF1c, scratchFolder} from '../support/backend.js';
import {launchBrowser, openPreview, openTab} from '../support/browser.js';
import {startDemo} from '../support/demo.js';
import {needs, ROOT} from '../support/needs.js';
import {HIDDEN_RACE, recordDrawing, STOPS, walk} from '../support/spoilerWalk.js';

const SETTINGS = {favDriverId: 'valtteri-bottas', favTeamId: 'cadillac', alertWinner: true};
const NOT_WALKED = {
  Battle: 'It opens only from a player that shows frames.',
  Duel: 'It opens only from a page that is not hidden, and is a SessionPage too.',
  QuizRound: 'Its questions are drawn by lot, so the whole pack is compared instead.',
};

/** In the page: as if the fan had turned on both settings before the race, and had seen China. */
const saveAsSpoilerFree = () => {
  const change = (name, changes) => {
    const values = {...JSON.parse(localStorage.getItem(name))?.values, ...changes};
    localStorage.setItem(name, JSON.stringify({version: 1, values}));
  };
  const china = ['sprint', 'q', 'race'].map(type => [`2026-china-${type}`, Date.now()]);
  change('settings', {spoilerFree: true, alertResults: true});
  change('alerts', {resultsSince: Date.now() - 3_600_000});
  change('watched', {revealed: Object.fromEntries(china)});
};

describe('spoiler-free', needs('chromium'), () => {
  let browser;
  let demo;
  before(async () => ([browser, demo] = await Promise.all([launchBrowser(), startDemo()])));
  after(() => Promise.all([browser?.close(), demo?.stop()]));

  /** Posts a result with the first of `order` as its winner, with an episode and a vote for them. */
  const decideRace = async order => {
    const [{driverId}] = order;
    const file = join(scratchFolder(), 'result.csv');
    const rows = order.map((car, index) => `${index + 1},${car.number},${car.driverId},14`);
    writeFileSync(file, ['position,number,driver,laps', ...rows].join('\n'));
    const posted = await runF1c(['session', 'result', HIDDEN_RACE, file, '--store', demo.store]);
    assert.equal(posted.code, 0, posted.stderr);

    const episode = readEpisodeFolder(join(ROOT, 'server/demo/episode'));
    const poster = Buffer.concat([episode.poster, Buffer.from(driverId)]);
    await withOperator({store: demo.store}, async operate => {
      await operate('episode.publish', {
        ...episode,
        id: HIDDEN_RACE,
        title: {en: driverId},
        poster,
      });
      await operate('poll.open', {eventId: '2026-japan'});
    });
    const voted = await demo.request('/votes', {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify({eventId: '2026-japan', driverId, installId: randomUUID()}),
    });
    assert.ok(voted.ok, await voted.text());
  };

  const restartOffline = async page => {
    // The preview itself has to load, as an app on a phone would.
    await page.route(/\/\/[^/]+\/(?!preview\/)/, route => route.abort());
    await page.context().setOffline(false);
    await page.reload();
    await page.getByText(/^Offline/).waitFor();
    await page.context().setOffline(true);
  };

  /** All that a fan sees of a race, on a phone whose cache already holds its result. */
  const experienceOf = async order => {
    await decideRace(order);
    const options = {settings: SETTINGS, permissions: ['notifications'], before: recordDrawing};
    const page = await openPreview(browser, demo.url, options);
    await page.getByText(order[0].driverId).waitFor();
    const unguarded = await page.drawn();
    await page.waitForFunction(id => localStorage['cache/content']?.includes(id), HIDDEN_RACE);
    await page.evaluate(saveAsSpoilerFree);
    await page.reload();

    const alert = page.getByRole('alert').filter({hasText: /^Race · Japanese/});
    const seen = {alert: await alert.textContent(), quiz: await demo.get('/quiz/en')};
    await page.evaluate(() => document.querySelectorAll('.banner').forEach(each => each.remove()));
    seen.online = await walk(page);
    await page.context().setOffline(true);
    await page
      .getByText(/^Offline/)
      .first()
      .waitFor();
    seen.offline = await walk(page);
    await restartOffline(page);
    seen.restarted = await walk(page);
    assert.deepEqual(page.faults, []);
    return {page, seen, unguarded};
  };

  test('all that is drawn is the same whoever won: online, offline and after a restart', async () => {
    const grid = await demo.get('/sessions/2026-japan-q/results');
    const likely = await experienceOf(grid);
    await likely.page.context().close();
    const {page, seen, unguarded} = await experienceOf(grid.toReversed());

    assert.notEqual(unguarded, likely.unguarded);
    assert.equal(seen.alert, 'Race · Japanese Grand PrixResults are in');
    assert.deepEqual(seen.quiz, likely.seen.quiz);
    for (const when of ['online', 'offline', 'restarted']) {
      for (const [stop, drawn] of Object.entries(seen[when])) {
        assert.equal(drawn, likely.seen[when][stop], `${stop}, ${when}`);
      }
    }

    const {drivers} = await demo.get('/seasons/2026');
    const winner = drivers.find(({id}) => id === grid.at(-1).driverId);
    await page.getByTestId(`hidden-${HIDDEN_RACE}`).getByText('Show result').click();
    await openTab(page, 'Home');
    await page.getByRole('button', {name: new RegExp(`Japanese.*1 ${winner.lastName}`)}).waitFor();
  });

  test('the walk stops on every screen that a hidden race can be seen from', () => {
    const screens = readdirSync(join(ROOT, 'app/src/screens')).flatMap(
      file => /^(\w+)Screen\.js$/.exec(file)?.[1] ?? [],
    );
    const accounted = [...STOPS.map(([screen]) => screen), ...Object.keys(NOT_WALKED)];
    const missed = screens.filter(screen => !accounted.includes(screen));
    assert.deepEqual(missed, [], 'Add a stop to test/support/spoilerWalk.js');
  });
});
