/* Sessions, Session Detail, Standings and the Quali Duel in a browser, on real data. */
import assert from 'node:assert/strict';
import {after, afterEach, before, describe, test} from 'node:test';
import {assertAccessible} from '../support/axe.js';
import {eventually} from '../support/backend.js';
import {launchBrowser, openPreview, openTab} from '../support/browser.js';
import {boldLines} from '../support/charts.js';
import {startWithRealData} from '../support/demo.js';
import {needs} from '../support/needs.js';
import {goBack, openSession, pick, rowLabels} from '../support/sessionPages.js';

const GREEN = 'rgb(52, 211, 153)';
const WEEK_MS = 7 * 24 * 3_600_000;
const DRIVER_ROW = /^(P\d+, )?\p{L}+ \p{L}[^,]*, \p{Lu}.*, /u;

describe('results in the browser', needs('data', 'chromium'), () => {
  let backend, browser, page;

  before(async () => {
    [backend, browser] = await Promise.all([startWithRealData(), launchBrowser()]);
  });
  afterEach(async () => {
    await page.context().close();
    assert.deepEqual(page.faults, []);
  });
  after(() => Promise.all([browser?.close(), backend?.stop()]));

  const open = async (...where) => {
    page = await openPreview(browser, backend.url, {hasTouch: true});
    await openSession(page, ...where);
  };
  const rowOf = name => page.getByLabel(new RegExp(`^(P\\d+, )?${name},`)).filter({visible: true});
  const textOf = async locator => (await locator.innerText()).replace(/\s+/g, ' ').trim();
  const selectedTab = () => page.getByRole('tab', {selected: true}).textContent();

  /** Puts a finger down and drags it sideways. Resolves with the way to lift it. */
  const drag = async (fromX, toX, y) => {
    const devTools = await page.context().newCDPSession(page);
    const touch = (type, ...touchPoints) =>
      devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
    await touch('touchStart', {x: fromX, y});
    for (const share of [0.25, 0.5, 0.75, 1]) {
      await touch('touchMove', {x: fromX + (toX - fromX) * share, y});
    }
    return () => touch('touchEnd');
  };

  test('Australia 2026 has its lapped, unclassified and absent cars, and 30 stops', async () => {
    await open('Australian', '2026-australia-race');
    for (const [name, shown] of [
      ['Oliver Bearman', /^7 \+5 .* \+1 lap 6$/],
      ['Sergio Pérez', /^16 .* \+3 laps$/],
      ['Lance Stroll', /^– .* NC 43 laps$/],
      ['Fernando Alonso', /Mechanical DNF 21 laps$/],
      ['Oscar Piastri', /DNS$/],
      ['Nico Hülkenberg', /DNS$/],
      ['Max Verstappen', /Fastest lap 1:22\.091/],
    ]) {
      assert.match(await textOf(rowOf(name)), shown);
    }
    await assertAccessible(page);

    await openTab(page, 'Pits');
    assert.match(
      await textOf(rowOf('George Russell')),
      /M 12 H 46 Lap 12 · 17\.794 · \d\.\d s stationary$/,
    );
    await assertAccessible(page);
    await page.getByRole('radio', {name: 'Pit lane'}).click();
    const stops = await rowLabels(page, /, Lap \d+$/, 30);
    assert.equal(stops.length, 30);
    assert.doesNotMatch(stops.at(-1), /\d\d:\d\d\./);

    await openTab(page, 'Telemetry');
    await page.getByText(/^Speed, throttle and brake were not recorded/).waitFor();
    await rowLabels(page, /, Trap \d{3} km\/h/, 18);
    await assertAccessible(page);
  });

  test('disqualifications and reserve drivers', async () => {
    await open('Belgian', '2024-belgium-race');
    assert.match(await textOf(rowOf('Lewis Hamilton')), /^1 .* Mercedes 1:19:57\.566 25$/);
    assert.match(await textOf(rowOf('Oscar Piastri')), /^2 .* \+0\.647 18$/);
    assert.match(await textOf(rowOf('George Russell')), /^– .* Car underweight DSQ/);

    await goBack(page);
    await openSession(page, 'Miami', '2026-miami-q');
    const rows = await rowLabels(page, /Q1 1:/, 22);
    assert.match(rows.pop(), /^Isack Hadjar, Red Bull, Disqualified, .*Q3 1:28\.789$/);
    rows.forEach((row, index) => assert.ok(row.startsWith(`P${index + 1},`), row));
    assert.deepEqual(await page.getByRole('heading', {level: 2}).allTextContents(), [
      'Out in Q2',
      'Out in Q1',
      'Not classified',
    ]);
    await assertAccessible(page);

    await goBack(page);
    await openSession(page, 'Bahrain', '2025-bahrain-fp1');
    assert.equal(
      await textOf(rowOf('Ayumu Iwasa')),
      '19 Ayumu Iwasa #37 · Red Bull 1:35.475 +2.271 20',
    );
  });

  test('a swipe turns the tab, but on the lap chart it scrubs, and a tap picks a driver out', async () => {
    await open('Australian', '2026-australia-race');
    await rowOf('George Russell').waitFor();
    await (
      await drag(320, 80, 400)
    )();
    const chart = page.getByRole('img', {name: /position on every lap/});
    const [winner, fifth] = [
      await chart.getByText('RUS').boundingBox(),
      await chart.getByText('NOR').boundingBox(),
    ];
    assert.ok(winner.y < fifth.y);
    await eventually(async () => (await chart.getByText('VSC').count()) === 3);

    const lift = await drag(100, 370, 300);
    await page.getByTestId('scrub-strip').getByText('Lap 58').waitFor();
    assert.equal(await textOf(page.getByTestId('scrub-strip')), 'Lap 58 RUS P1 ANT P2 LEC P3');
    await lift();
    await page.getByTestId('scrub-strip').waitFor({state: 'detached'});
    assert.equal(await selectedTab(), 'Laps');

    await page.touchscreen.tap(fifth.x + 5, fifth.y + fifth.height / 2);
    await page.getByRole('checkbox', {name: 'Lando Norris', checked: true}).waitFor();
    await page.getByRole('button', {name: 'Driver, Lando Norris'}).waitFor();
    await assertAccessible(page);
  });

  test('charts draw the drivers, table and lap that are chosen', async () => {
    const untilDrawn = (chart, summarise, expected) =>
      eventually(async () => {
        assert.deepEqual((await boldLines(page, chart)).map(summarise), expected);
        return true;
      });
    await open('Australian', '2026-australia-race');
    await openTab(page, 'Laps');
    for (const name of [/^VER/, /^RUS/, /^ANT/]) await page.getByRole('checkbox', {name}).click();
    await untilDrawn(/position on every lap/, line => [line[0], line.at(-1)], [
      [4, 3],
      [20, 6],
    ]);
    for (const name of ['Gaps', 'Pace']) {
      await page.getByRole('radio', {name}).click();
      await page.getByRole('img', {name: /gap to the leader|by tyre/}).waitFor();
      await assertAccessible(page);
    }

    await goBack(page);
    await page.getByRole('button', {name: 'Standings', exact: true}).click();
    await openTab(page, 'Constructors');
    const teams = (await backend.get('/seasons/2026/standings')).filter(row => row.kind === 'team');
    const isOnTotal = (line, index) => Math.abs(line.at(-1) - teams[index].points) <= 1;
    await untilDrawn(/points over the season/, isOnTotal, [true, true, true]);

    await goBack(page);
    await openSession(page, 'Mexic', '2025-mexico-q');
    await openTab(page, 'Telemetry');
    for (const lap of [3, 20]) {
      await pick(page, 'Lap', new RegExp(`^Lap ${lap}\\D`));
      const samples = await backend.get(`/sessions/2025-mexico-q/telemetry/lando-norris/${lap}`);
      const topKph = Math.max(...samples.map(sample => sample.speedKph));
      await untilDrawn(/^Speed along/, line => Math.abs(Math.max(...line) - topKph) <= 1, [true]);
    }
  });

  test('a sprint has the fastest lap of its recording, and a lost signal gives no delta', async () => {
    await open('Chinese', '2026-china-sprint');
    assert.match(await textOf(rowOf('Charles Leclerc')), /Fastest lap 1:34\.753/);
    await openTab(page, 'Telemetry');
    await pick(page, 'Compare with', 'Kimi Antonelli');
    const delta = page.getByRole('img', {name: /LEC minus ANT .* −0\.007$/});
    assert.match(await delta.getByTestId('y-tick').last().textContent(), /^\+0\.[5-7]$/);
  });

  test('one finger scrubs every trace of two laps, and the dot on the outline', async () => {
    await open('Mexic', '2025-mexico-q');
    await openTab(page, 'Sectors');
    await rowOf('Lando Norris').waitFor();
    await assertAccessible(page);
    await rowOf('Lando Norris').click();
    await pick(page, 'Compare with', 'Charles Leclerc');
    await page.getByRole('img', {name: /NOR minus LEC .* −0\.262$/}).waitFor();
    await assertAccessible(page);

    const dot = page.getByTestId('lap-dot');
    const onTheLine = await dot.boundingBox();
    const speed = await page.getByRole('img', {name: 'Speed along the lap'}).boundingBox();
    await drag(100, 200, speed.y + 50);
    const samples = await backend.get('/sessions/2025-mexico-q/telemetry/lando-norris/20');
    const strips = page.getByTestId('scrub-strip');
    await strips
      .first()
      .getByText(/^(19|20)\d\d m$/)
      .waitFor();
    const texts = await strips.allTextContents();
    assert.equal(texts.length, 5);
    assert.equal(new Set(texts.map(text => parseInt(text, 10))).size, 1);

    const [, distanceM, speedKph] = /^(\d+) mNOR(\d+) km\/h/.exec(texts[0]).map(Number);
    const next = samples.findIndex(sample => sample.distanceM >= distanceM);
    assert.ok((speedKph - samples[next - 1].speedKph) * (speedKph - samples[next].speedKph) <= 0);
    assert.notDeepEqual(await dot.boundingBox(), onTheLine);
  });

  test('the duel refuses one driver twice, and its gap is that of the best laps', async () => {
    await open('Mexic', '2025-mexico-q');
    await page.getByRole('button', {name: 'Duel'}).click();
    await page.getByRole('button', {name: 'Driver B, Charles Leclerc'}).click();
    await page.getByRole('radio', {name: 'Lando Norris', disabled: true}).dispatchEvent('click');
    await page.getByRole('radio', {name: 'Charles Leclerc', checked: true}).waitFor();
    await page.getByRole('radio', {name: 'Max Verstappen'}).click();
    await page.getByRole('dialog').waitFor({state: 'detached'});
    await pick(page, 'Driver A', 'Lewis Hamilton');

    // F1DB has 1:15.938 and 1:16.070.
    assert.equal(await page.getByTestId('total-gap').textContent(), '−0.132');
    const rows = await page
      .getByTestId('best-laps')
      .getByRole('group')
      .evaluateAll(all =>
        all.map(row =>
          [...row.children]
            .slice(1, 3)
            .map(cell => ({time: cell.textContent, colour: getComputedStyle(cell).color})),
        ),
      );
    assert.deepEqual(
      rows[3].map(cell => cell.time),
      ['1:15.938', '1:16.070'],
    );
    for (const [a, b] of rows) {
      assert.deepEqual(
        [a.colour === GREEN, b.colour === GREEN],
        [a.time < b.time, b.time < a.time],
      );
    }
    await assertAccessible(page);
  });

  test('three weeks on, restarted and offline, saved results and standings show', async () => {
    const readStandings = async () => {
      await goBack(page);
      await page.getByRole('button', {name: 'Standings', exact: true}).click();
      return rowLabels(page, DRIVER_ROW, 24);
    };
    await open('Belgian', '2024-belgium-race');
    const results = await rowLabels(page, DRIVER_ROW, 20);
    const standings = await readStandings();
    assert.equal(standings[0], 'P1, Max Verstappen, Red Bull, 437 points, 9 wins');
    await assertAccessible(page);
    await page.waitForFunction(() =>
      ['results', 'standings', 'calendar'].every(shelf =>
        localStorage[`cache/${shelf}`]?.includes('2024-belgium'),
      ),
    );

    // The app itself is on the phone, so only the preview's own files still load.
    await page.route(
      ({pathname}) => !pathname.startsWith('/preview/'),
      route => route.abort(),
    );
    await page.clock.setSystemTime(Date.now() + 3 * WEEK_MS + 60_000);
    await page.reload();
    await openSession(page, 'Belgian', '2024-belgium-race');
    assert.deepEqual(await rowLabels(page, DRIVER_ROW, 20), results);
    await page.getByText('Offline · saved 21 days ago').filter({visible: true}).waitFor();
    await openTab(page, 'Pits');
    await page.getByRole('button', {name: 'Try again'}).waitFor();
    assert.deepEqual(await readStandings(), standings);
    await goBack(page);
    await assertAccessible(page);
  });
});
