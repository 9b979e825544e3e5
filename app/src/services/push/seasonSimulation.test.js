/*
 * A whole season on a phone where things keep going wrong. After each mishap the app usually runs
 * within hours, and sometimes does not. An alert is owed if the app has run since the last mishap.
 */
import fc from 'fast-check';
import {alertScene} from '../../../test/alertScene';
import {startProcess} from '../../../test/appProcess';
import {region} from '../../../test/fakeLocalize';
import {phone} from '../../../test/fakePhone';
import {makeFullSeason} from '../../../test/season';
import {MINUTE_MS, SECOND_MS} from '../../constants/time';

const ZONES = ['Europe/London', 'America/Los_Angeles', 'Asia/Kathmandu', 'Australia/Sydney'];
const dueAt = session => Date.parse(session.startUtc) - 5 * MINUTE_MS;
const isWanted = session => session.state !== 'cancelled' && phone.permission === 'granted';

const MISHAPS = {
  move: ({change, upcoming, trueNow}, pick) =>
    change(upcoming.id, {
      startUtc: new Date(trueNow + (30 + pick(3000)) * MINUTE_MS).toISOString(),
    }),
  // The app runs just before this one and twice after it, and owes the alert there and then.
  moveIntoLastMinutes: async ({change, upcoming, trueNow, runApp, lateMoves}, pick) => {
    await runApp();
    change(upcoming.id, {startUtc: new Date(trueNow + (30 + pick(265)) * SECOND_MS).toISOString()});
    const alertsOfRun = async () => {
      const before = phone.shown.length;
      await runApp();
      return phone.shown.splice(before).map(({data}) => data.sessionId);
    };
    lateMoves.push({
      owed: [isWanted(upcoming) ? [upcoming.id] : [], []],
      received: [await alertsOfRun(), await alertsOfRun()],
    });
  },
  cancelOrRestore: ({change, upcoming}) =>
    change(upcoming.id, {state: upcoming.state === 'cancelled' ? 'scheduled' : 'cancelled'}),
  travel: (_world, pick) => (region.timeZone = ZONES[pick(ZONES.length)]),
  setClock: ({backend, trueNow}, pick) => {
    backend.clockOffsetMs = (pick(21) - 10) * MINUTE_MS;
    jest.setSystemTime(trueNow - backend.clockOffsetMs);
  },
  reboot: ({restart}) => {
    phone.reboot();
    return restart();
  },
  exactAlarms: ({restart}) => {
    phone.setExactAlarms(!phone.exactAlarms);
    // Android ends the app when it loses this permission.
    return phone.exactAlarms || restart();
  },
  permission: (_world, pick) => (phone.permission = pick(5) ? 'granted' : 'denied'),
};

const runSeason = async (os, seed) => {
  const draws = fc.sample(fc.noBias(fc.nat()), {seed, numRuns: 20_000});
  const pick = count => draws.pop() % count;
  const season = makeFullSeason();
  const sessions = season.events.flatMap(event => event.sessions);
  const {backend, change, ...scene} = await alertScene({os, season});
  const trueNow = () => Date.now() + backend.clockOffsetMs;
  const restart = async () => (scene.app = await startProcess());
  const runApp = () => (pick(2) ? scene.app.visit() : scene.app.wakeInBackground());

  const owed = new Map();
  const received = [];
  const lateMoves = [];
  let aware = true;

  const pass = minutes => {
    const from = trueNow();
    jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
    phone.fireDue();
    for (const {data, at} of phone.shown.splice(0)) {
      received.push({sessionId: data.sessionId, at: at + backend.clockOffsetMs, aware});
    }
    for (const session of sessions.filter(each => dueAt(each) > from && dueAt(each) <= trueNow())) {
      if (aware) owed.set(session.id, isWanted(session) ? [dueAt(session)] : []);
    }
  };

  scene.app.leave();
  const mishaps = Object.values(MISHAPS);
  for (
    let ahead = sessions;
    ahead.length > 0;
    ahead = ahead.filter(each => dueAt(each) > trueNow())
  ) {
    if (pick(3) === 0) {
      const upcoming = ahead[pick(Math.min(ahead.length, 6))];
      await mishaps[pick(mishaps.length)](
        {backend, change, restart, runApp, lateMoves, upcoming, trueNow: trueNow()},
        pick,
      );
      aware = false;
      pass(1 + pick(120));
    }
    if (pick(8) > 0) {
      await runApp();
      aware = true;
    }
    pass(1 + pick(1400));
  }
  return {owed, received, lateMoves};
};

test.each([
  ['android', 1],
  ['android', 2],
  ['ios', 3],
])(
  'on %s with seed %d, no owed alert is missed, doubled or at the wrong instant',
  async (os, seed) => {
    const {owed, received, lateMoves} = await runSeason(os, seed);
    const instantsOf = id =>
      received.filter(({sessionId, aware}) => aware && sessionId === id).map(({at}) => at);

    expect(new Map([...owed.keys()].map(id => [id, instantsOf(id)]))).toEqual(owed);
    expect(received.filter(({aware}) => aware)).toHaveLength([...owed.values()].flat().length);
    expect([...owed.values()].flat().length).toBeGreaterThan(50);

    expect(lateMoves.map(move => move.received)).toEqual(lateMoves.map(move => move.owed));
    expect(lateMoves.flatMap(move => move.owed.flat()).length).toBeGreaterThan(3);
  },
  600_000,
);
