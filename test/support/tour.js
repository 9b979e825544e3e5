/* The stops of stops.js, in the browser preview. */
import {openPreview, openTab} from './browser.js';
import {startDemo} from './demo.js';
import {stopsOf, stringsOf} from './stops.js';

const locate = (page, {testId, role, name, words}) => {
  if (testId) return page.getByTestId(testId);
  return role ? page.getByRole(role, {name}) : page.getByText(words, {exact: true});
};

const fanOf = (page, text) => {
  const find = target => locate(page, target).filter({visible: true}).first();
  const spinner = page.getByLabel(text.common.loading).filter({visible: true}).first();
  return {
    screen: page.viewportSize(),
    tap: target => find(target).click(),
    see: target => find(target).waitFor(),
    openTab: label => openTab(page, label),
    sheetGone: () => page.locator('[aria-modal]').waitFor({state: 'detached'}),
    look: async () => {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await spinner.waitFor({state: 'detached'});
      await page.evaluate(() =>
        Promise.allSettled(document.getAnimations().map(each => each.finished)),
      );
    },
  };
};

/** A fresh install that may notify, on a demo whose race has just gone on air, for the test `t`. */
export const openForTour = async (t, browser, options) => {
  const demo = await startDemo();
  t.after(() => demo.stop());
  const page = await openPreview(browser, demo.url, {permissions: ['notifications'], ...options});
  t.after(() => page.context().close());
  return {page, demo};
};

/** Yields the name of each stop once it has loaded. */
export const tourOf = (page, locale = 'en') => stopsOf(fanOf(page, stringsOf(locale)), locale);
