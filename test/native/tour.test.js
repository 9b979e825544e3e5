/*
 * The release bundles, led through every stop of test/support/stops.js. To take fewer tours, or one
 * walk, or the way to one stop:
 *
 *   node --test --test-name-pattern='android at 390x844' test/native/tour.test.js
 *   F1C_TOUR=live node --test … or F1C_TOUR='Full timing' node --test …
 */
import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import {eventually} from '../support/backend.js';
import {startDemo} from '../support/demo.js';
import {ROOT} from '../support/needs.js';
import {stopsOf, stringsOf} from '../support/stops.js';
import {releaseBundle} from './phone/bundle.js';
import {DEVICES} from './phone/devices.js';
import {isSheet} from './phone/fabric.js';
import {fanOf} from './phone/fan.js';
import {createLayout} from './phone/layout.js';
import {layoutCheckOf} from './phone/layoutFaults.js';
import {openPhone} from './phone/phone.js';

const ONLY = process.env.F1C_TOUR;
// Each system meets both upright sizes and both languages, and each size both languages.
const TOURS = [
  ['android', '390x844', 'en'],
  ['android', '320x568', 'de'],
  ['ios', '390x844', 'de'],
  ['ios', '320x568', 'en'],
  ['ios', '844x390', 'de'],
  ['android', '1180x820', 'en'],
];

const bundles = {};
let demo;
after(async () => (await demo)?.stop());

const startApp = async (t, {platform, size = '390x844', ...options}) => {
  const bundle = await (bundles[platform] ??= releaseBundle(platform));
  const {url} = await (demo ??= startDemo());
  const device = DEVICES[size];
  const phone = openPhone({bundle, url, device, layOut: createLayout(device.screen), ...options});
  t.after(phone.close);
  return phone;
};

const hasScreenOrSheet = file =>
  /^app\/src\/screens\/\w+Screen\.js$/.test(file) ||
  (file.startsWith('app/src/') && /<Sheet\b/.test(readFileSync(join(ROOT, file), 'utf8')));

/** The files of the screen and of the sheet that a phone shows. */
const filesInView = phone => {
  const shown = phone.fabric.shown();
  const texts = shown.filter(view => view.name === 'RCTText');
  const screens = phone.filesAround(texts[0]).filter(file => file.includes('/screens/'));
  return [...screens, ...shown.filter(isSheet).flatMap(phone.filesAround)];
};

/** Yields each fault at the first stop that shows it, and last what the tour has left out. */
async function* faultsOnTour(phone, locale) {
  const layoutFaults = layoutCheckOf(phone);
  const [known, visited] = [new Set(), new Set()];
  for await (const stop of stopsOf(fanOf(phone), locale, ONLY)) {
    for (const fault of [...layoutFaults(), ...phone.faults]) {
      if (!known.has(fault)) yield `${stop}: ${fault}`;
      known.add(fault);
    }
    filesInView(phone).forEach(file => visited.add(file));
  }
  if (ONLY) return;
  const missed = phone.bundle.files.filter(file => !visited.has(file) && hasScreenOrSheet(file));
  yield* missed.map(file => `${file} has no stop in test/support/stops.js`);
}

for (const [platform, size, locale] of TOURS) {
  test(`every screen and sheet works on ${platform} at ${size} in ${locale}`, async t => {
    const phone = await startApp(t, {platform, size, locale});
    const found = [];
    try {
      for await (const fault of faultsOnTour(phone, locale)) found.push(fault);
    } catch (error) {
      found.push(`The tour could not go on: ${error.stack}`);
    }
    if (found.length > 0) throw new Error(`\n${found.join('\n')}`);
  });
}

test('a wake-up on android ends, is saved and sets the next, while timers are stopped', async t => {
  const values = {alertSessions: true, alertResults: true};
  const storage = new Map([['settings', JSON.stringify({version: 1, values})]]);
  const phone = await startApp(t, {platform: 'android', storage});
  const {triggers, wakeUps, finishedTasks} = phone.system;
  await eventually(() => triggers.size > 0 && wakeUps.size > 0);
  phone.leave();
  await phone.settle();

  const [taskId] = wakeUps.keys();
  triggers.clear();
  const wokenAt = Date.now();
  phone.emit('fetch', {taskId, timeout: false});
  await eventually(() => finishedTasks.includes(taskId), {timeoutMs: 15_000});
  assert.ok(triggers.size > 0);
  assert.ok(wakeUps.get(taskId) > Date.now());
  const {queries} = JSON.parse(storage.get('cache/calendar')).clientState;
  const season = queries.find(({queryKey}) => queryKey[0] === 'season');
  assert.ok(season.state.dataUpdatedAt >= wokenAt);
  assert.deepEqual([...phone.faults], []);
});

test('the screen of an android phone stays lit while Live plays, and only then', async t => {
  const phone = await startApp(t, {platform: 'android'});
  const [fan, {tabs, live}] = [fanOf(phone), stringsOf('en')];
  const litAfter = async step => {
    await step;
    await fan.look();
    return phone.system.keptAwake;
  };
  const [pause, play] = [live.pause, live.play].map(label => ({name: new RegExp(`^${label}$`)}));
  assert.equal(await litAfter(fan.openTab(tabs.live).then(() => fan.see(pause))), true);
  assert.equal(await litAfter(fan.tap(pause)), false);
  assert.equal(await litAfter(fan.tap(play)), true);
  assert.equal(await litAfter(fan.openTab(tabs.home)), false);
});
