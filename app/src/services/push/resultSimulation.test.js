/*
 * A season on an Android phone in Doze, whose app is never opened and whose timers never run. The
 * periodic task comes only after a reboot, so the one-off wake-ups have to find every result.
 * F1C_FIGURES=1 prints the delays that docs/alerts.md gives, for each kind of phone.
 */
import fc from 'fast-check';
import {alertScene} from '../../../test/alertScene';
import {startProcess} from '../../../test/appProcess';
import {phone} from '../../../test/fakePhone';
import {PERIODIC_TASK} from '../../../test/fakeTasks';
import {finishedAt, makeFullSeason} from '../../../test/season';
import {HOUR_MS, MINUTE_MS} from '../../constants/time';

const FIGURES = Boolean(process.env.F1C_FIGURES);
// From the start to the flag, when nothing interrupts it.
const MINUTES = {SQ: [44, 46], Sprint: [29, 39], Race: [77, 106]};
const AN_HOUR = [60, 60];
const iso = instant => new Date(instant).toISOString();
const quantile = (values, p) => values.toSorted((a, b) => a - b)[Math.ceil(p * values.length) - 1];

/** What the backend will learn of a session, as `{at, id, changes}`. */
const newsOf = ({id, type, startUtc}, between) => {
  const news = [];
  let start = Date.parse(startUtc);
  // Rain: the start is put off shortly before it is due, and perhaps again and again.
  for (let chance = 0.1; between(0, 1) < chance; chance = 0.5) {
    const at = start - between(0, 20) * MINUTE_MS;
    start += Math.round(between(20, 40)) * MINUTE_MS;
    news.push({at, id, changes: {startUtc: iso(start)}});
  }
  if (between(0, 1) < 0.05) return news;

  const redFlags = between(0, 1) < 0.25 ? between(5, type === 'Race' ? 70 : 30) : 0;
  const minutes = between(...(MINUTES[type] ?? AN_HOUR)) + redFlags + between(2, 7);
  const at = Math.round(start + minutes * MINUTE_MS);
  return [...news, {at, id, changes: finishedAt(iso(at))}];
};

const runSeason = async (seed, phoneState) => {
  const draws = fc.sample(fc.noBias(fc.nat(9999)), {seed, numRuns: 10_000});
  const between = (low, high) => low + ((high - low) * draws.pop()) / 10_000;
  const season = makeFullSeason();
  const sessions = season.events.flatMap(event => event.sessions);
  // Every fourth weekend has a sprint.
  for (const {sessions: weekend} of season.events.filter(({round}) => round % 4 === 0)) {
    [weekend[1].type, weekend[2].type] = ['SQ', 'Sprint'];
  }
  const news = sessions.flatMap(each => newsOf(each, between)).sort((a, b) => a.at - b.at);
  const firstStarts = sessions.map(({startUtc}) => Date.parse(startUtc));

  const settings = {alertSessions: true, alertResults: true};
  const intoWindow = () => between(0, 1);
  const scene = await alertScene({os: 'android', season, settings, intoWindow, ...phoneState});
  let {app} = scene;
  app.leave();

  const wakeUps = new Map(sessions.map(({id}) => [id, 0]));
  while (phone.tasks.next()) {
    const taskId = phone.tasks.fireNext();
    const {sessionId} = app.store.getState().alerts.wakeUp;
    wakeUps.set(sessionId, wakeUps.get(sessionId) + 1);
    while (news[0]?.at <= Date.now()) scene.change(news[0].id, news.shift().changes);
    phone.fireDue();

    // Android often ends the app in between. A new process is slow to load, so here it is rare.
    const luck = between(0, 100);
    if (luck < 2) app = await startProcess({forTask: taskId});
    else await app.wakeInBackground(taskId);
    if (luck > 99) {
      phone.rebootAndRearm();
      app = await startProcess({forTask: PERIODIC_TASK});
    }
  }

  const alerts = phone.shown.filter(({data}) => data.channel === 'results');
  const minutesLate = ({data, at}) =>
    (at - Date.parse(sessions.find(({id}) => id === data.sessionId).resultsAt)) / MINUTE_MS;
  return {
    announced: alerts.map(({data}) => data.sessionId),
    decided: sessions.filter(({resultsAt}) => resultsAt).map(({id}) => id),
    overran: sessions.filter(
      ({type, resultsAt}, index) =>
        Date.parse(resultsAt) - firstStarts[index] > (type === 'Race' ? 2 : 1.25) * HOUR_MS,
    ),
    unheard: news,
    delays: alerts.map(minutesLate),
    wakeUps: [...wakeUps.values()],
  };
};

const figuresOf = ({delays, wakeUps}) =>
  [delays, wakeUps].map(values => [0.5, 0.9, 1].map(p => quantile(values, p).toFixed(1)).join(' '));

test('the median result alert comes within 5 minutes, for at most 15 wake-ups a session', async () => {
  const {announced, decided, overran, unheard, delays, wakeUps} = await runSeason(1);
  expect(unheard).toEqual([]);
  expect(announced).toEqual(decided);
  expect(quantile(delays, 0.5)).toBeLessThanOrEqual(5);
  expect(Math.max(...wakeUps)).toBeLessThanOrEqual(15);
  expect(phone.tasks.cutShort).toEqual([]);

  // The season was a hard one.
  expect(overran.length).toBeGreaterThan(15);
  expect(wakeUps.length - decided.length).toBeGreaterThan(2);
}, 600_000);

if (FIGURES) {
  test.each([
    ['exact alarms', {}],
    ['Android 11', {apiLevel: 30}],
    ['no exact alarms', {exactAlarms: false}],
  ])(
    'three more seasons with %s announce each result once',
    async (name, phoneState) => {
      const seasons = [];
      for (const seed of [2, 3, 4]) seasons.push(await runSeason(seed, phoneState));
      const all = field => seasons.flatMap(season => season[field]);
      const [delay, count] = figuresOf({delays: all('delays'), wakeUps: all('wakeUps')});
      process.stdout.write(`${name}: median, 90th and most: ${delay} minutes, ${count} wake-ups\n`);
      expect(all('announced')).toEqual(all('decided'));
    },
    1_800_000,
  );
}
