import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {assertAccessible} from '../support/axe.js';
import {eventually, runF1c, spawnBackend} from '../support/backend.js';
import {launchBrowser} from '../support/browser.js';
import {startDemo} from '../support/demo.js';
import {button, dotsOf, openLive, untilDotsMove} from '../support/livePages.js';
import {needs} from '../support/needs.js';

const runTenMinutesFast = () => {
  const {now} = Date;
  Date.now = () => now() + 600_000;
};

describe(
  'Live, on the simulated race and a phone whose clock is 10 minutes off',
  needs('chromium'),
  () => {
    let browser;
    let demo;
    let page;
    before(async () => {
      [browser, demo] = await Promise.all([launchBrowser(), startDemo()]);
      const options = {hasTouch: true, before: each => each.addInitScript(runTenMinutesFast)};
      page = await openLive(browser, demo.url, options);
    });
    after(() => Promise.all([browser?.close(), demo?.stop()]));

    const reconnecting = () => page.getByText('Reconnecting');
    const middleOfMap = async () => {
      const {x, y, width, height} = await page.getByRole('img', {name: 'Track map'}).boundingBox();
      return {x: x + width / 2, y: y + height / 2};
    };
    const spreadOfDots = async () => {
      const dots = Object.values(await dotsOf(page));
      return Math.max(...dots.map(({x, y}) => Math.hypot(x - dots[0].x, y - dots[0].y)));
    };

    test('the cars move, under the Demo badge', async () => {
      await untilDotsMove(page, 20);
      await page.getByText('Demo', {exact: true}).last().waitFor();
      assert.equal(await reconnecting().count(), 0);
      await assertAccessible(page);
    });

    test('a pinch zooms in, and a tap on a car follows it', async () => {
      await button(page, 'Pause').tap();
      const whole = await spreadOfDots();
      const {x, y} = await middleOfMap();
      const devTools = await page.context().newCDPSession(page);
      const pinch = async spans => {
        const touch = (type, touchPoints) =>
          devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
        const fingers = span => [-1, 1].map((side, id) => ({id, x, y: y + side * span}));
        await touch('touchStart', fingers(spans[0]));
        for (const span of spans) await touch('touchMove', fingers(span));
        await touch('touchEnd', []);
      };
      await pinch([20, 30, 45, 60, 80, 100]);
      await eventually(async () => (await spreadOfDots()) > 2 * whole);
      await pinch([130, 115, 100, 60, 30, 12]);
      await eventually(async () => Math.abs((await spreadOfDots()) - whole) < 0.5);

      const [dot] = Object.values(await dotsOf(page));
      await page.touchscreen.tap(x + dot.x, y + dot.y);
      const row = page.getByRole('button', {name: /^P\d/, expanded: true});
      const code = (await row.getAttribute('data-testid')).slice('row-'.length);
      // It is kept amid the part of the map that its card leaves.
      await eventually(async () => {
        const followed = (await dotsOf(page))[code];
        return Math.abs(followed.x) < 2 && followed.y < 2;
      });
      await assertAccessible(page);
      await button(page, 'Stop following').tap();
      await button(page, 'Back to live').tap();
    });

    test('f1c feed pause freezes the frame with "Reconnecting", and resume ends that', async () => {
      await runF1c(['feed', 'pause', '--store', demo.store]);
      await reconnecting().waitFor();
      const frozen = await dotsOf(page);
      await assertAccessible(page);
      assert.ok(Object.keys(frozen).length >= 20);
      assert.deepEqual(await dotsOf(page), frozen);

      await runF1c(['feed', 'resume', '--store', demo.store]);
      await reconnecting().waitFor({state: 'detached'});
      await untilDotsMove(page, 20);
    });

    test('it recovers by itself when the backend is killed and started again', async () => {
      await demo.stop('SIGKILL');
      await reconnecting().waitFor();
      assert.ok(Object.keys(await dotsOf(page)).length >= 20);

      demo = await spawnBackend(['demo', '--store', demo.store, '--port', new URL(demo.url).port]);
      await reconnecting().waitFor({state: 'detached'});
      await untilDotsMove(page, 20);
      assert.deepEqual(page.faults, []);
    });
  },
);
