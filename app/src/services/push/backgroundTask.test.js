import {alertScene} from '../../../test/alertScene';
import {startProcess} from '../../../test/appProcess';
import {phone} from '../../../test/fakePhone';
import {PERIODIC_TASK} from '../../../test/fakeTasks';
import {finishedAt} from '../../../test/season';

const RACE = '2026-japan-race';
const on = time => Date.parse(`2026-03-29T${time}:00Z`);
const nextWakeUp = () => new Date(phone.tasks.next().at).toISOString().slice(11, 16);
const wakeClosedApp = () => {
  const forTask = phone.tasks.fireNext();
  phone.fireDue();
  return startProcess({forTask});
};

/** Two hours before a race at 05:00, with both alerts on. */
const raceDay = async phoneState => {
  const settings = {alertSessions: true, alertResults: true};
  const scene = await alertScene({os: 'android', now: on('03:00'), settings, ...phoneState});
  scene.app.leave();
  return scene;
};

test.each([
  ['android', {}],
  ['ios', {charging: true}],
])('on %s, each wake-up of a closed app sets the next until the result is in', async (os, rest) => {
  const {change} = await raceDay({os, ...rest});
  for (const time of ['04:54', '06:25', '06:30']) {
    expect(nextWakeUp()).toBe(time);
    await wakeClosedApp();
  }
  change(RACE, finishedAt('2026-03-29T06:33:00Z'));
  await wakeClosedApp();
  expect(phone.shown).toMatchObject([{at: on('04:55')}, {at: on('06:35'), body: 'Results are in'}]);
  expect(phone.tasks.next()).toBeUndefined();
  expect(phone.tasks.cutShort).toEqual([]);
});

test('the wake-up before a start catches a delay, so the alert comes for the new time', async () => {
  const {change} = await raceDay();
  change(RACE, {startUtc: '2026-03-29T05:30:00Z'});
  await wakeClosedApp();
  expect(phone.armed()).toMatchObject([{at: on('05:25')}]);
  expect(nextWakeUp()).toBe('05:24');
});

test.each([
  ['without exact alarms', {exactAlarms: false, intoWindow: () => 0}],
  ['before Android 12', {apiLevel: 30}],
])("%s, that wake-up leaves Doze's 9 minutes to the alert", async (_name, phoneState) => {
  await raceDay(phoneState);
  expect(nextWakeUp()).toBe('04:45');
});

test('a wake-up that is offline, or runs out of time, still sets the next', async () => {
  const {app, backend} = await raceDay();
  backend.offline = true;
  await app.wakeInBackground(phone.tasks.fireNext());
  expect(nextWakeUp()).toBe('06:25');

  backend.offline = false;
  backend.routes['/status'] = () => new Promise(() => {});
  const taskId = phone.tasks.fireNext();
  const stuck = app.wakeInBackground(taskId);
  app.timeOut(taskId);
  await stuck;
  expect(nextWakeUp()).toBe('06:30');
});

test('a wake-up that a reboot has put late is mended by the next periodic task', async () => {
  await raceDay();
  jest.setSystemTime(on('04:00'));
  phone.rebootAndRearm();
  expect(nextWakeUp()).toBe('05:53');
  await startProcess({forTask: PERIODIC_TASK});
  expect(nextWakeUp()).toBe('04:54');
});

test("wake-ups go by the backend's clock, and stop when notifications are denied", async () => {
  const {app, backend} = await raceDay();
  backend.clockOffsetMs = -600_000;
  await app.visit();
  expect(nextWakeUp()).toBe('05:04');
  phone.permission = 'denied';
  await app.visit();
  expect(phone.tasks.next()).toBeUndefined();
});
