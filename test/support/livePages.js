/* Reading and driving Live and Watch in a browser. */
import {eventually} from './backend.js';
import {openPreview, openTab} from './browser.js';
import {openSession} from './sessionPages.js';

export const button = (page, name) => page.getByRole('button', {name, exact: true});

export const openLive = async (...preview) => {
  const page = await openPreview(...preview);
  await openTab(page, 'Live');
  return page;
};

export const openWatch = async (page, eventName, sessionId) => {
  await openSession(page, eventName, sessionId);
  await button(page, 'Watch replay').click();
  await page.getByTestId('progress').waitFor();
};

/** Taps the scrubber at a share of its width. */
export const scrubTo = async (page, share) => {
  const {x, y, width, height} = await page.getByRole('slider').boundingBox();
  await page.mouse.click(x + 1 + share * (width - 2), y + height / 2);
};

/** The dots that are drawn, by driver code: `{x, y}` from the map's middle. */
export const dotsOf = page =>
  page.getByRole('img', {name: 'Track map'}).evaluate(map => {
    const {left, top, width, height} = map.getBoundingClientRect();
    const entries = [...map.querySelectorAll('[data-testid^="dot-"]')]
      .filter(dot => dot.style.opacity === '1')
      .map(dot => {
        const {x, y} = dot.getBoundingClientRect();
        return [dot.dataset.testid.slice(4), {x: x - left - width / 2, y: y - top - height / 2}];
      });
    return Object.fromEntries(entries);
  });

/** Resolves with the codes of `count` or more dots, once they have moved by a few points. */
export const untilDotsMove = (page, count) => {
  let first = {};
  return eventually(async () => {
    const now = await dotsOf(page);
    first = {...now, ...first};
    const moved = Object.keys(now).filter(
      code => Math.hypot(now[code].x - first[code].x, now[code].y - first[code].y) > 3,
    );
    return moved.length >= count && moved;
  });
};

/** The tower in running order: each row's `code`, `label` and `top` on screen. */
export const rowsOf = page =>
  page.locator('[data-testid^="row-"]:visible').evaluateAll(rows =>
    rows.map(row => ({
      code: row.dataset.testid.slice(4),
      label: row.ariaLabel,
      top: row.getBoundingClientRect().top,
    })),
  );

/** "Lap 4 of 19", or the part and the time left. */
export const progressOf = page => page.getByTestId('progress').getAttribute('aria-label');
