import {alertScene} from '../../../test/alertScene';
import {startProcess} from '../../../test/appProcess';
import {region} from '../../../test/fakeLocalize';
import {phone} from '../../../test/fakePhone';
import {PERIODIC_TASK} from '../../../test/fakeTasks';
import {eventOf, makeFullSeason, seasonOfEvents} from '../../../test/season';

const RACE = '2026-japan-race';
const RACE_ALERT = Date.parse('2026-03-29T04:55:00Z');
const armedFor = sessionId => phone.armed().filter(({data}) => data.sessionId === sessionId);
const passTo = instant => {
  jest.setSystemTime(new Date(instant));
  phone.fireDue();
};

describe.each(['android', 'ios'])('on %s', os => {
  test('an alert set before the clocks change fires at 04:55Z and gives the summer time', async () => {
    await alertScene({os});
    expect(phone.armed()).toHaveLength(3);
    expect(armedFor(RACE)).toMatchObject([
      {at: RACE_ALERT, title: 'Race · Japanese Grand Prix', body: 'Starts at 06:00'},
    ]);
  });

  test('in a new time zone, every alert is set again for the same instant', async () => {
    const {app} = await alertScene({os});
    const instants = phone.armed().map(({at}) => at);
    region.timeZone = 'Asia/Tokyo';
    await app.visit();
    expect(phone.armed().map(({at}) => at)).toEqual(instants);
    expect(armedFor(RACE)[0].body).toBe('Starts at 14:00');
  });

  test('after a reboot, opening the app arms each alert once, even offline', async () => {
    const {backend} = await alertScene({os});
    const before = phone.armed();
    phone.reboot();
    backend.offline = true;
    await (await startProcess()).visit();
    expect(phone.armed()).toEqual(before);
  });

  test('three minutes before the start, nothing is set and nothing comes twice', async () => {
    const {app} = await alertScene({os});
    passTo('2026-03-29T04:57:00Z');
    await app.visit();
    expect(phone.triggers.size).toBe(0);
    expect(phone.shown.filter(({data}) => data.sessionId === RACE)).toHaveLength(1);
    expect(app.store.getState().alertStatus.failed).toBe(false);
  });

  test('the soonest 48 of 115 are pending, and the background task tops them up', async () => {
    const season = makeFullSeason();
    const ids = season.events.flatMap(event => event.sessions.map(({id}) => id));
    const armedIds = () => phone.armed().map(({data}) => data.sessionId);
    await alertScene({os, season});
    expect(armedIds()).toEqual(ids.slice(0, 48));

    passTo(season.events[1].sessions[4].startUtc);
    await startProcess({forTask: PERIODIC_TASK});
    expect(armedIds()).toEqual(ids.slice(10, 58));
    expect(phone.tasks.cutShort).toEqual([]);
  });

  test('a start moved on the day gives one alert, at the new time', async () => {
    const {change} = await alertScene({os, now: Date.parse('2026-03-29T00:00:00Z')});
    change(RACE, {startUtc: '2026-03-29T02:00:00Z'});
    await jest.advanceTimersByTimeAsync(6000);
    passTo('2026-03-30T00:00:00Z');
    expect(phone.shown).toMatchObject([
      {at: Date.parse('2026-03-29T01:55:00Z'), body: 'Starts at 03:00'},
    ]);
  });

  test.each([
    ['on screen', () => jest.advanceTimersByTimeAsync(6000)],
    ['in the background', () => startProcess({forTask: PERIODIC_TASK})],
  ])('a session moved into its last 5 minutes alerts once, learnt %s', async (_where, learn) => {
    const {change} = await alertScene({os, now: Date.parse('2026-03-29T04:40:00Z')});
    change(RACE, {startUtc: '2026-03-29T04:44:55Z'});
    await learn();
    expect(phone.shown).toMatchObject([{body: 'Starts at 05:44'}]);

    await (await startProcess()).visit();
    passTo('2026-03-30T00:00:00Z');
    expect(phone.shown).toHaveLength(1);
  });

  test('an early feed keeps the alert; a cancellation removes it until it is restored', async () => {
    const {app, change} = await alertScene({os});
    for (const [state, count] of [
      ['live', 1],
      ['cancelled', 0],
      ['scheduled', 1],
    ]) {
      change(RACE, {state});
      await app.visit();
      expect(armedFor(RACE)).toHaveLength(count);
    }
  });
});

test('without exact alarms the triggers are inexact, and become exact once allowed', async () => {
  const {app} = await alertScene({os: 'android', exactAlarms: false});
  expect(phone.armed().map(({exact}) => exact)).toEqual([false, false, false]);
  phone.setExactAlarms(true);
  await app.visit();
  expect(phone.armed().map(({exact}) => exact)).toEqual([true, true, true]);
});

test('an inexact alarm that is overdue is shown at once, and not again', async () => {
  const now = Date.parse('2026-03-29T00:00:00Z');
  const {app} = await alertScene({os: 'android', now, exactAlarms: false, inexactLateMs: 600_000});
  passTo('2026-03-29T04:57:00Z');
  await app.visit();
  expect(phone.shown).toHaveLength(1);
  passTo('2026-03-30T00:00:00Z');
  expect(phone.shown).toHaveLength(1);
});

test('a session restored in its last 5 minutes alerts at once, unless it already has', async () => {
  const {app, change} = await alertScene({now: Date.parse('2026-03-29T04:40:00Z')});
  for (const [time, state, count] of [
    ['04:50', 'cancelled', 0],
    ['04:56', 'scheduled', 1],
    ['04:57', 'cancelled', 1],
    ['04:58', 'scheduled', 1],
  ]) {
    passTo(`2026-03-29T${time}:00Z`);
    change(RACE, {state});
    await app.visit();
    expect(phone.shown).toHaveLength(count);
  }
});

test('alerts turned on 3 minutes before a start say nothing of that one', async () => {
  const {app} = await alertScene({now: Date.parse('2026-03-29T04:57:00Z')});
  await app.visit();
  expect(phone.shown).toEqual([]);
});

test('alerts can be tapped on Android, and are time-sensitive on iOS', async () => {
  await alertScene({os: 'android'});
  expect(armedFor(RACE)[0].android).toMatchObject({
    channelId: 'sessions',
    smallIcon: 'ic_alert',
    pressAction: {id: 'default', launchActivity: 'default'},
  });
  await alertScene({os: 'ios'});
  expect(armedFor(RACE)[0].ios.interruptionLevel).toBe('timeSensitive');
});

test("a phone whose clock is 10 minutes fast is alerted by the backend's", async () => {
  const {app, backend} = await alertScene();
  backend.clockOffsetMs = -600_000;
  await app.visit();
  expect(armedFor(RACE)[0].at).toBe(RACE_ALERT + 600_000);
});

test('alerts follow the chosen session types, the language and the toggle', async () => {
  const {app} = await alertScene();
  await app.set({alertTypes: ['Race'], locale: 'de'});
  expect(phone.armed()).toMatchObject([{title: expect.stringContaining('Preis von Japan')}]);
  await app.set({alertSessions: false});
  expect(phone.triggers.size).toBe(0);
});

test('when a race is called off and later rounds renumber, alerts stay with their event', async () => {
  const season = makeFullSeason();
  const {app} = await alertScene({season});
  const later = phone.armed().slice(5);
  season.events.shift();
  season.events.forEach(event => (event.round -= 1));
  await app.visit();
  expect(phone.armed().slice(0, later.length)).toEqual(later);
});

test('alerts reach across the turn of the season', async () => {
  const {app, backend} = await alertScene();
  const opener = {id: '2027-australia', round: 1, name: 'Opener', circuitId: 'melbourne'};
  backend.routes['/seasons'].push({year: 2027, rounds: 1});
  backend.routes['/seasons/2027'] = seasonOfEvents([
    eventOf({...opener, sessions: [['Race', '2027-03-07T04:00:00Z']]}),
  ]);
  await app.visit();
  expect(
    phone
      .armed()
      .slice(-2)
      .map(({data}) => data.sessionId),
  ).toEqual([RACE, '2027-australia-race']);
});

test("scheduleSession replaces or removes one session's alert and leaves the others", async () => {
  const {app} = await alertScene();
  const session = {id: RACE, type: 'Race', startUtc: '2026-03-29T06:00:00Z', state: 'scheduled'};
  await app.PushService.scheduleSession(session);
  expect(armedFor(RACE)).toMatchObject([{at: RACE_ALERT + 3_600_000}]);
  await app.PushService.scheduleSession({...session, state: 'cancelled'});
  expect(armedFor(RACE)).toEqual([]);
  expect(phone.armed()).toHaveLength(2);
});
