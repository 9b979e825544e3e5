import {alertScene} from '../../../test/alertScene';
import {startProcess} from '../../../test/appProcess';
import {phone} from '../../../test/fakePhone';
import {finishedAt} from '../../../test/season';

const RACE = '2026-japan-race';
const justFinished = () => finishedAt(new Date().toISOString());
const pass = async ms => {
  await jest.advanceTimersByTimeAsync(ms);
  phone.fireDue();
};

test('A9, R5: one alert within seconds, whatever checks, restarts and corrections follow', async () => {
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

test('A9: a result that came before the registration gets no alert', async () => {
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

test('L4: the alert waits for the TV delay, also when that grows meanwhile', async () => {
  const {app, change} = await alertScene({settings: {alertResults: true, tvDelayS: 20}});
  const {resultsAt} = change(RACE, justFinished());
  await pass(10_000);
  await app.set({tvDelayS: 40});
  await pass(28_000);
  expect(phone.shown).toEqual([]);
  await pass(2000);
  await app.visit();
  expect(phone.shown).toMatchObject([{at: Date.parse(resultsAt) + 40_000}]);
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
