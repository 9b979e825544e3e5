/* A fan's way through the demo that opens nothing hidden, and a record of all that is drawn on it. */
import {eventually} from './backend.js';
import {openTab} from './browser.js';

export const HIDDEN_RACE = '2026-japan-race';

const tap =
  (name, role = 'button') =>
  page =>
    page.getByRole(role, {name}).filter({visible: true}).first().click();
const tapId = testId => page => page.getByTestId(testId).filter({visible: true}).first().click();
const tab = name => page => openTab(page, name);
const see = text => page => page.getByText(text).filter({visible: true}).first().waitFor();
const back = tap(/^Back$/);
const close = async page => {
  await tap(/^Close$/)(page);
  await page.locator('[aria-modal]').waitFor({state: 'detached'});
};

/** Each is `[screen, what of it, ...the steps that lead there]`. The last leads back to Home. */
export const STOPS = [
  ['Home', 'page', tab('Home')],
  ['Episode', 'of an earlier race', tapId('episode-card')],
  ['Live', 'page', back, tab('Live'), see(/^Reconnecting$|gives away qualifying/)],
  ['Live', 'TV delay', tap(/^TV delay/)],
  ['Sessions', 'page', close, tab('Sessions')],
  ['SessionDetail', 'of the qualifying', tapId('2026-japan-q')],
  ['SessionDetail', 'of the race', back, tapId(HIDDEN_RACE)],
  ['Watch', 'before the grid', tap(/^Watch$/)],
  ['Standings', 'drivers', back, back, tap(/^Standings$/)],
  ['Standings', 'rounds', tap(/After round/)],
  ['EntrantSeason', 'of the favourite', close, tap(/Bottas/)],
  ['Standings', 'teams', back, tap(/^Constructors$/i, 'tab')],
  ['EntrantSeason', 'of the favourite team', tap(/Cadillac/)],
  ['Quiz', 'page', back, back, tab('Quiz')],
  ['More', 'page', tab('More')],
  ['DriverOfTheDay', 'page', tap(/^Driver of the Day/)],
  ['DriverOfTheDay', 'a past vote', tapId('winner-2026-australia')],
  ['Settings', 'page', close, back, tap(/^Settings/)],
  ['Settings', 'drivers', tap(/^Favourite driver/)],
  ['Home', 'again', close, back, tab('Home')],
];

/** In the page: every text, label, picture, line and colour, on covered screens too. */
const allThatIsDrawn = () => {
  const BY_THE_CLOCK = /^(Offline · saved|Saved copy)/;
  const describe = node => {
    if (node.nodeType === Node.TEXT_NODE) return [node.data];
    const isByTheClock = node.role === 'timer' || BY_THE_CLOCK.test(node.textContent);
    if (!node.tagName || (isByTheClock && ['timer', 'status'].includes(node.role))) return [];
    const facts = ['aria-label', 'src', 'd', 'stroke'].map(name => node.getAttribute(name));
    const looks = [node.style.backgroundColor, node.style.backgroundImage];
    return [...facts, ...looks, ...[...node.childNodes].flatMap(describe)].filter(Boolean);
  };
  return new Promise(resolve =>
    requestIdleCallback(() => resolve(describe(document.body).join('\n')), {timeout: 2000}),
  );
};

/** For `openPreview`: makes `page.drawn()` give `allThatIsDrawn` once nothing more is on its way. */
export const recordDrawing = page => {
  const pending = new Set();
  page.on('request', request => pending.add(request));
  page.on('requestfinished', request => pending.delete(request));
  page.on('requestfailed', request => pending.delete(request));
  page.on('domcontentloaded', () => pending.clear());
  const isAwaited = request => !/\/(status|live\/packet|media\/.*)$/.test(request.url());
  const spinners = page.getByLabel('Loading').filter({visible: true});

  page.drawn = () => {
    let before = null;
    return eventually(async () => {
      const isBusy = [...pending].some(isAwaited) || (await spinners.count()) > 0;
      const now = isBusy ? null : await page.evaluate(allThatIsDrawn);
      const isSettled = now === before;
      before = now;
      return isSettled && now;
    });
  };
};

/** What is drawn at each stop, by its name. */
export const walk = async page => {
  const drawn = {};
  for (const [screen, part, ...steps] of STOPS) {
    for (const step of steps) await step(page);
    drawn[`${screen}: ${part}`] = await page.drawn();
  }
  return drawn;
};
