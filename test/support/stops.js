/*
 * A fan's way through every screen and sheet of the demo, in any language. The tours of the browser
 * preview and of the phones' release bundles both follow it, and check each stop.
 *
 * A stop is `[name, ...the steps that lead to it]`. Each walk begins and ends with the tab bar in
 * view, so that it can be taken alone; a row with no name is steps with nothing to check.
 */
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT} from './needs.js';

/** Matches a name that begins with one of the app's strings, whatever fills its slots. */
const like = text =>
  new RegExp(`^${text.replace(/[.+?()]/g, '\\$&').replace(/{{.+?}}/g, '.+')}`, 'i');

// What a step is aimed at: the first view that is shown and fits.
const id = testId => ({testId});
const role = (name, label) => ({role: name, name: label && like(label)});
const button = label => role('button', label);
const words = text => ({words: text});

const tap = target => fan => fan.tap(target);
const see = target => fan => fan.see(target);
const openTab = label => fan => fan.openTab(label);
const sheetGone = fan => fan.sheetGone();
const ifUpright = step => fan => fan.screen.height > fan.screen.width && step(fan);

const walksIn = text => {
  const back = tap(button(text.common.back));
  const close = [tap(button(text.common.close)), sheetGone];
  const answer = [tap(id('quiz-answer')), tap(id('quiz-next'))];
  const viewOf = label => [label, tap(role('radio', label))];
  const detail = (sessionId, views = {}) => [
    [`Results of ${sessionId}`, tap(id(sessionId))],
    ...(views.results ?? []).map(viewOf),
    ...['laps', 'sectors', 'pits', 'telemetry'].flatMap(tab => [
      [`The ${tab} of ${sessionId}`, tap(role('tab', text.detail[tab]))],
      ...(views[tab] ?? []).map(viewOf),
    ]),
    [null, tap(role('tab', text.home.results))],
  ];

  const spoilerFree = [
    openTab(text.tabs.more),
    tap(button(text.more.settings)),
    tap(role('switch', text.spoiler.title)),
    back,
  ];

  return {
    spoilers: [
      ['Hidden results', spoilerFree, openTab(text.tabs.home), see(id('hidden-2026-japan-q'))],
      ['Hidden grid', openTab(text.tabs.live), see(button(text.spoiler.showGrid))],
      ['Hidden race', tap(button(text.spoiler.showGrid)), see(words(text.spoiler.running))],
      ['Laps to go to', tap(button(text.watch.fromStart)), tap(button(text.watch.goTo))],
      [null, close, back, spoilerFree],
    ],
    home: [
      ['First launch', openTab(text.tabs.home), see(id('welcome')), see(role('timer'))],
      ['Home', tap(button(text.welcome.dismiss)), see(button(text.home.pickFavourites))],
      ['Ballot', tap(id('vote-banner')), see(role('radio'))],
      ['Vote confirmation', tap(role('radio'))],
      ['Vote results', tap(id('vote-confirm')), see(words(text.vote.yours))],
      ['Past vote', tap(id('winner-2026-australia'))],
      ['Episode', close, back, tap(id('episode-card'))],
      [null, back],
    ],
    live: [
      ['Live', openTab(text.tabs.live), see(button(text.battle.forPosition))],
      ['TV delay', tap(button(text.tvDelay.title))],
      ['Moments', close, tap(button(text.live.pause)), tap(id('news'))],
      ['Race control', tap(role('radio', text.live.raceControl))],
      ['Projected standings', close, tap(button(text.projection.title))],
      ['Battle', close, tap(button(text.battle.forPosition)), see(id('battle-gap'))],
      ['Followed car', back, tap(id('row-NOR'))],
      ['Full timing', ifUpright(tap(button(text.tower.timing)))],
    ],
    sessions: [
      ['Sessions', openTab(text.tabs.sessions)],
      ...detail('2026-japan-q'),
      ['Duel', tap(button(text.duel.open))],
      ['Watch', back, tap(button(text.detail.watch))],
      ['Go to', tap(button(text.watch.goTo))],
      ['Match TV', tap(button(text.watch.match))],
      [null, close, back, back, tap(button(text.agenda.round.replace('{{round}}', '2')))],
      ...detail('2026-china-race', {
        results: [text.grid.title],
        laps: [text.pace.gaps, text.pace.pace],
        pits: [text.pits.stationary],
        telemetry: [text.telemetry.traps],
      }),
      ['Standings', back, tap(button(text.more.standings))],
      [
        "A driver's season",
        tap(button(`${text.home.position}, `)),
        see(words(text.entrant.podiums)),
      ],
    ],
    quiz: [
      ['Quiz', openTab(text.tabs.quiz)],
      ['Question', tap(id('quiz-circuit')), tap(id('quiz-answer'))],
      ['Score', tap(id('quiz-next')), Array(9).fill(answer)],
      [null, tap(id('quiz-done'))],
    ],
    more: [
      ['More', openTab(text.tabs.more)],
      [
        'Driver picker',
        tap(button(text.more.settings)),
        tap(button(text.settings.favouriteDriver)),
      ],
      [
        'Settings',
        tap(role('radio', 'Lando Norris')),
        tap(role('switch', text.alerts.sessions)),
        tap(role('switch', text.alerts.results)),
      ],
      [
        'Add to calendar',
        tap(button(text.subscription.title)),
        see(button(text.subscription.share)),
      ],
      ['Clear my data', close, tap(button(text.settings.clear))],
      [null, tap(button(text.settings.clearAction))],
    ],
  };
};

export const stringsOf = locale =>
  JSON.parse(readFileSync(join(ROOT, `app/src/i18n/${locale}.json`)));

/**
 * Leads `fan`, which has `screen`, `tap`, `see`, `openTab`, `sheetGone` and `look`, and yields each
 * stop's name once it has loaded. With `only`, it takes that one walk, or the way to that one stop.
 */
export async function* stopsOf(fan, locale, only) {
  const walks = Object.entries(walksIn(stringsOf(locale)));
  const taken = walks.filter(
    ([walk, stops]) => !only || walk === only || stops.some(([name]) => name === only),
  );
  if (taken.length === 0) throw new Error(`There is no walk or stop "${only}"`);
  for (const [name, ...steps] of taken.flatMap(([, stops]) => stops)) {
    for (const step of steps.flat(Infinity)) await step(fan);
    if (!name) continue;
    await fan.look();
    yield name;
    if (name === only) return;
  }
}
