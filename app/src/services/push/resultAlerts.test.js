import {alertScene} from '../../../test/alertScene';
import {startProcess} from '../../../test/appProcess';
import {reply} from '../../../test/fakeBackend';
import {phone} from '../../../test/fakePhone';
import {finishedAt} from '../../../test/season';

const RACE = '2026-japan-race';
const justFinished = () => finishedAt(new Date().toISOString());
const pass = async ms => {
  await jest.advanceTimersByTimeAsync(ms);
  phone.fireDue();
};

test('one alert within seconds, whatever checks, restarts and corrections follow', async () => {
  const {app, change} = await alertScene({settings: {alertResults: true}});
  const heard = jest.fn();
  app.PushService.onResultsAlert(heard);
  change(RACE, {...justFinished(), resultSource: 'provisional'});
  await pass(6000);
  expect(phone.shown).toMatchObject([
    {title: 'Race · Japanese Grand Prix', body: 'Results are in'},
  ]);

  await app.visit();
  await app.wakeInBackground();
  change(RACE, {resultSource: 'operator'});
  await (await startProcess()).visit();
  expect(phone.shown).toHaveLength(1);
  expect(heard.mock.calls).toMatchObject([[{id: RACE}]]);
});

test('a result that came before the registration gets no alert', async () => {
  const now = Date.parse('2026-03-15T08:50:00Z');
  const {app} = await alertScene({now, settings: {alertResults: true}});
  await app.visit();
  expect(phone.shown).toEqual([]);
});

test('the background task finds results while the app is closed, naming the winner if asked', async () => {
  const {change} = await alertScene({
    os: 'android',
    settings: {alertResults: true, alertWinner: true},
  });
  const app = await startProcess();
  change('2026-japan-q', justFinished());
  change(RACE, justFinished());
  await app.wakeInBackground();
  expect(phone.shown.map(({body}) => body)).toEqual([
    'Lando Norris is fastest',
    'Lando Norris wins',
  ]);
});

test.each(['ios', 'android'])(
  'on %s the alert waits for the TV delay, also when that grows',
  async os => {
    const {app, change} = await alertScene({os, settings: {alertResults: true, tvDelayS: 20}});
    const {resultsAt} = change(RACE, justFinished());
    await pass(10_000);
    await app.set({tvDelayS: 40});
    await pass(28_000);
    expect(phone.shown).toEqual([]);
    await pass(2000);
    await app.visit();
    expect(phone.shown).toMatchObject([{at: Date.parse(resultsAt) + 40_000}]);
  },
);

test('a waiting alert comes at once, and only once, when the TV delay is taken away', async () => {
  const {app, change} = await alertScene({
    os: 'android',
    settings: {alertResults: true, tvDelayS: 60},
  });
  change(RACE, justFinished());
  await pass(10_000);
  await app.set({tvDelayS: 0});
  expect(phone.shown).toHaveLength(1);
  await pass(60_000);
  expect(phone.shown).toHaveLength(1);
});

test('an alert that fell due while the phone was off comes once, as it starts', async () => {
  const {app, change} = await alertScene({
    os: 'android',
    settings: {alertResults: true, tvDelayS: 60},
  });
  change(RACE, justFinished());
  await pass(10_000);
  app.leave();
  await jest.advanceTimersByTimeAsync(600_000);
  phone.rebootAndRearm();
  expect(phone.shown).toMatchObject([{at: Date.now()}]);
  await (await startProcess()).wakeInBackground();
  expect(phone.shown).toHaveLength(1);
});

test('background work does not wait for a second try at naming the winner', async () => {
  const {app, backend, change} = await alertScene({
    settings: {alertResults: true, alertWinner: true},
  });
  app.leave();
  change(RACE, justFinished());
  backend.routes[`/sessions/${RACE}/results`] = () => reply(503);
  await app.wakeInBackground();
  expect(phone.shown).toMatchObject([{body: 'Results are in'}]);
});

test('spoiler-free keeps the winner out of an alert, also out of one that is waiting', async () => {
  const settings = {alertResults: true, alertWinner: true, tvDelayS: 20};
  const {app, change} = await alertScene({settings});
  change(RACE, justFinished());
  await pass(10_000);
  await app.set({spoilerFree: true});
  await pass(11_000);
  expect(phone.shown).toMatchObject([{body: 'Results are in'}]);
});
