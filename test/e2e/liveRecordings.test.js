import assert from 'node:assert/strict';
import {after, afterEach, before, describe, test} from 'node:test';
import {parseDuration} from '../../core/times.js';
import {assertAccessible} from '../support/axe.js';
import {eventually} from '../support/backend.js';
import {launchBrowser, openPreview} from '../support/browser.js';
import {startWithRealData} from '../support/demo.js';
import {
  button,
  dotsOf,
  openLive,
  openWatch,
  progressOf,
  rowsOf,
  scrubTo,
  untilDotsMove,
} from '../support/livePages.js';
import {needs} from '../support/needs.js';
import {pick} from '../support/sessionPages.js';

const isRising = values =>
  values.every((value, index) => value >= (values[index - 1] ?? -Infinity));

describe('Live, Battle and Watch, on real recordings', needs('data', 'chromium'), () => {
  let browser;
  let backend;
  let replay;
  let page;
  before(
    async () => ([browser, backend] = await Promise.all([launchBrowser(), startWithRealData()])),
  );
  after(() => Promise.all([browser?.close(), backend?.stop()]));
  afterEach(async () => {
    await Promise.all([replay?.stop(), page.close()]);
    assert.deepEqual(page.faults, []);
  });

  const air = async (...recording) => {
    [replay, page] = await Promise.all([
      backend.replay(...recording),
      openLive(browser, backend.url),
    ]);
  };

  /** Resolves with the rows, once those on screen are in the order of `count` gaps to the leader. */
  const untilOrderMatchesGaps = async count => {
    await button(page, /Switch to: To leader/).click();
    const rows = await rowsOf(page);
    const gaps = rows.flatMap(({label}) => parseDuration(/, \+([\d:.]+),/.exec(label)?.[1]) ?? []);
    assert.equal(gaps.length, count);
    assert.ok(isRising(gaps), gaps.join());
    await eventually(async () => isRising((await rowsOf(page)).map(row => row.top)));
    return rows;
  };

  /** Plays the last stretch at 16x, to where it stops by itself. */
  const watchTheEnd = async () => {
    await scrubTo(page, 0.96);
    await pick(page, 'Playback speed', '16×');
    await button(page, 'Play').waitFor();
    await page.getByTestId('flag').getByText('Finished').waitFor();
    return rowsOf(page);
  };

  test('Acceptance 3: 22 dots move in the 2026 Chinese sprint, in the order of the gaps', async () => {
    await air('2026-china-sprint', {from: '00:49:00'});
    await untilDotsMove(page, 22);
    await untilOrderMatchesGaps(21);
    assert.match(await progressOf(page), /^Lap \d of 19$/);
    const tower = await page.getByRole('group', {name: 'Leaderboard'}).boundingBox();
    const last = await page.locator('[data-testid^="row-"]').last().boundingBox();
    assert.ok(last.height >= 24 && last.y + last.height <= tower.y + tower.height + 1);

    await button(page, 'Standings if it ends now').click();
    // He had 25 points from Australia, whatever later rounds the store holds.
    await page.getByLabel(/^P1, George Russell, Mercedes, 3[123] points/).waitFor();
  });

  test('Acceptance 3: of 20 cars in the 2025 Miami sprint, all but Leclerc move', async () => {
    await air('2025-miami-sprint', {from: '01:15:00'});
    await untilDotsMove(page, 19);
    const rows = await untilOrderMatchesGaps(18);
    assert.match(rows.at(-1).label, /^P20, Charles Leclerc, Did not start/);
    assert.equal((await dotsOf(page)).LEC, undefined);
    await page.getByText('Places estimated from timing').waitFor();
  });

  test('Acceptance 4: Hülkenberg against Albon in China, until the gap ends it', async () => {
    await air('2026-china-sprint', {from: '00:53:45', speed: 16});
    await button(page, 'Pause').click();
    await page.getByTestId('row-ALB').click();
    const offer = button(page, /^Battle for P16,/);
    await eventually(async () => (await offer.isVisible()) || button(page, 'Back 15 s').click());
    await offer.click();
    await page.getByRole('group', {name: /^P1[67], Nico Hülkenberg/}).waitFor();
    await page.getByTestId('newest-delta').waitFor();
    await assertAccessible(page);

    await page.getByTestId('battle-gap').evaluate(gap => {
      window.seen = [];
      const note = () => {
        const cell = document.querySelector('[data-testid="newest-delta"]');
        if (cell) window.seen.push({cell: cell.ariaLabel, gapS: Number(gap.textContent)});
      };
      new MutationObserver(note).observe(document.body, {
        subtree: true,
        attributeFilter: ['data-testid'],
      });
      note();
    });
    await button(page, 'Play').click();
    await page.getByText('Battle over: the gap was over 1.5 s for 2 laps.').waitFor();
    await page.getByRole('group', {name: 'Leaderboard'}).waitFor();

    const seen = await page.evaluate(() => window.seen);
    assert.ok(seen[0].gapS <= 1 && seen.at(-1).gapS > 1.5);
    assert.ok(seen.every(({cell}) => /^Mini-sector \d+: [+−]?\d\.\d$/.test(cell)));
    assert.ok(new Set(seen.map(({cell}) => cell.split(':')[0])).size >= 10);
  });

  test('the 2026 Australian Grand Prix, without positions, plays from grid to flag', async () => {
    page = await openPreview(browser, backend.url);
    await openWatch(page, 'Australian', '2026-australia-race');
    await page.getByLabel('Lap 1 of 58').waitFor();
    assert.equal(await page.getByTestId('mark-vsc').count(), 3);
    await assertAccessible(page);
    for (const [share, lap] of [
      [0.25, /^Lap 1\d /],
      [0.75, /^Lap 4\d /],
    ]) {
      await scrubTo(page, share);
      await page.getByLabel(lap).waitFor();
      await untilDotsMove(page, 15);
    }
    const rows = await watchTheEnd();
    assert.deepEqual(
      rows.slice(0, 3).map(row => row.code),
      ['RUS', 'ANT', 'LEC'],
    );
  });

  test("Verstappen's 10 s in the 2025 Miami sprint cost him 4th, and are not counted twice", async () => {
    page = await openPreview(browser, backend.url);
    await openWatch(page, 'Miami', '2025-miami-sprint');
    await scrubTo(page, 0.78);
    await page.getByLabel(/^P4, Max Verstappen, .*10 s penalty, P1\d with penalties/).waitFor();
    const rows = await watchTheEnd();
    assert.match(rows[16].label, /^P17, Max Verstappen, .*P17 with penalties/);
    await page.getByText('Provisional order').waitFor();
  });

  test('2025 Mexico qualifying plays from Q1 to pole, with the cut moving up', async () => {
    page = await openPreview(browser, backend.url);
    await openWatch(page, 'Mexic', '2025-mexico-q');
    for (const [share, part, firstOut] of [
      [0.15, /^Q1, /, /^P16,/],
      [0.55, /^Q2, /, /^P11,/],
    ]) {
      await scrubTo(page, share);
      await page.getByLabel(part).waitFor();
      assert.match(
        (await rowsOf(page)).find(row => row.label.includes('Below the cut')).label,
        firstOut,
      );
    }
    const [pole] = await watchTheEnd();
    assert.match(pole.label, /^P1, Lando Norris, 1:15\.586/);
  });
});
