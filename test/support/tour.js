/* A fan's way through every screen and sheet of the demo, in any language. */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {openPreview, openTab} from './browser.js';
import {startDemo} from './demo.js';
import {ROOT} from './needs.js';

const stringsOf = locale => JSON.parse(readFileSync(join(ROOT, `app/src/i18n/${locale}.json`)));

/** Matches a name that begins with one of the app's strings, whatever fills its slots. */
const like = text =>
  new RegExp(`^${text.replace(/[.+?()]/g, '\\$&').replace(/{{.+?}}/g, '.+')}`, 'i');

const controlsOf = (page, text) => {
  const tap = (label, role = 'button') =>
    page
      .getByRole(role, {name: like(label)})
      .filter({visible: true})
      .first()
      .click();
  const close = async () => {
    await tap(text.common.close);
    await page.locator('[aria-modal]').waitFor({state: 'detached'});
  };
  return {page, text, tap, close, back: () => tap(text.common.back)};
};

async function* home({page, text, back}) {
  await page.getByRole('timer').waitFor();
  yield 'Home';
  await page.getByTestId('vote-banner').click();
  await page.getByRole('radio').first().waitFor();
  yield 'Ballot';
  await page.getByRole('radio').first().click();
  yield 'Vote confirmation';
  await page.getByTestId('vote-confirm').click();
  await page.getByText(text.vote.yours, {exact: true}).waitFor();
  yield 'Vote results';
  await back();
  await page.getByTestId('episode-card').click();
  yield 'Episode';
  await back();
}

async function* live({page, text, tap, close, back}) {
  await openTab(page, text.tabs.live);
  await page.getByRole('button', {name: like(text.battle.forPosition)}).waitFor();
  yield 'Live';
  await tap(text.tvDelay.title);
  yield 'TV delay';
  await close();
  await tap(text.live.pause);
  for (const [name, title] of [
    ['Race control', text.live.raceControl],
    ['Projected standings', text.projection.title],
  ]) {
    await tap(title);
    yield name;
    await close();
  }
  await tap(text.battle.forPosition);
  await page.getByTestId('battle-gap').waitFor();
  yield 'Battle';
  await back();
  await page.getByTestId('row-NOR').click();
  yield 'Followed car';
  await tap(text.tower.timing);
  yield 'Full timing';
}

async function* sessions({page, text, tap, back}) {
  const {laps, sectors, pits, telemetry, watch} = text.detail;
  async function* detail(sessionId) {
    await page.getByTestId(sessionId).click();
    yield `Results of ${sessionId}`;
    for (const [name, label] of Object.entries({laps, sectors, pits, telemetry})) {
      await tap(label, 'tab');
      yield `The ${name} of ${sessionId}`;
    }
    await tap(text.home.results, 'tab');
  }
  await openTab(page, text.tabs.sessions);
  yield 'Sessions';
  yield* detail('2026-japan-q');
  await tap(text.duel.open);
  yield 'Duel';
  await back();
  await tap(watch);
  yield 'Watch';
  await back();
  await back();
  await tap(text.agenda.round.replace('{{round}}', '2'));
  yield* detail('2026-china-race');
  await back();
  await tap(text.more.standings);
  yield 'Standings';
}

async function* quiz({page, text}) {
  await openTab(page, text.tabs.quiz);
  yield 'Quiz';
  await page.getByTestId('quiz-circuit').click();
  for (let number = 1; number <= 10; number++) {
    await page.getByTestId('quiz-answer').first().click();
    if (number === 1) yield 'Question';
    await page.getByTestId('quiz-next').click();
  }
  yield 'Score';
  await page.getByTestId('quiz-done').click();
}

async function* more({page, text, tap}) {
  await openTab(page, text.tabs.more);
  yield 'More';
  await tap(text.more.settings);
  await tap(text.settings.favouriteDriver);
  yield 'Driver picker';
  await tap('Lando Norris', 'radio');
  await tap(text.alerts.sessions, 'switch');
  await tap(text.alerts.results, 'switch');
  yield 'Settings';
  await tap(text.settings.clear);
  yield 'Clear my data';
  await tap(text.settings.clearAction);
}

/** A fresh install that may notify, on a demo whose race has just gone on air, for the test `t`. */
export const openForTour = async (t, browser, options) => {
  const demo = await startDemo();
  t.after(() => demo.stop());
  const page = await openPreview(browser, demo.url, {permissions: ['notifications'], ...options});
  t.after(() => page.context().close());
  return {page, demo};
};

/** Yields the name of each screen once it has loaded. */
export async function* tourOf(page, locale = 'en') {
  const controls = controlsOf(page, stringsOf(locale));
  const spinner = page.getByLabel(controls.text.common.loading).filter({visible: true});
  for (const part of [home, live, sessions, quiz, more]) {
    for await (const name of part(controls)) {
      await page.evaluate(() => new Promise(requestAnimationFrame));
      await spinner.first().waitFor({state: 'detached'});
      await page.evaluate(() =>
        Promise.allSettled(document.getAnimations().map(each => each.finished)),
      );
      yield name;
    }
  }
}
