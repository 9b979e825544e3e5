import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {accessFaults} from '../support/axe.js';
import {launchBrowser, SMALL_PHONE} from '../support/browser.js';
import {clippedTexts} from '../support/clipping.js';
import {needs} from '../support/needs.js';
import {openForTour, tourOf} from '../support/tour.js';

const LARGE_FONT_SIZE = 24;

const enlargeText = async page => {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.setFontSizes', {fontSizes: {standard: LARGE_FONT_SIZE}});
};

describe('on every screen', needs('chromium'), () => {
  let browser;
  before(async () => (browser = await launchBrowser()));
  after(() => browser?.close());

  const findsNothing = (check, options) => async t => {
    const {page} = await openForTour(t, browser, options);
    const found = [];
    for await (const screen of tourOf(page, options?.locale)) {
      found.push(...(await check(page)).map(fault => `${screen}: ${fault}`));
    }
    assert.deepEqual([...found, ...page.faults], []);
  };

  test('axe finds no accessibility fault', findsNothing(accessFaults));
  for (const locale of ['de', 'ja']) {
    test(
      `no text is clipped in ${locale} at 320×568`,
      findsNothing(clippedTexts, {locale, viewport: SMALL_PHONE}),
    );
  }
  test('no text is clipped at 150%', findsNothing(clippedTexts, {before: enlargeText}));
});
