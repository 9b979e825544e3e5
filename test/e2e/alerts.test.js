import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {ALERT_LEAD_MS} from '../../core/alerts.js';
import {runF1c, scratchFolder} from '../support/backend.js';
import {launchBrowser, openPreview} from '../support/browser.js';
import {startDemo} from '../support/demo.js';
import {needs} from '../support/needs.js';

const ALLOWED = {permissions: ['notifications'], timezoneId: 'Asia/Kathmandu'};
// Room for the command to run and the app to hear of it, on a slow machine.
const NOTICE_MS = 25_000;

const clockTime = instant =>
  new Date(instant).toLocaleTimeString('en-GB', {timeZone: ALLOWED.timezoneId, timeStyle: 'short'});

describe('alerts', needs('chromium'), () => {
  let browser;
  let demo;
  before(async () => ([browser, demo] = await Promise.all([launchBrowser(), startDemo()])));
  after(() => Promise.all([browser?.close(), demo?.stop()]));

  const operate = async (...args) => {
    const {code, stdout, stderr} = await runF1c(['session', ...args, '--store', demo.store]);
    assert.equal(code, 0, stderr);
    return stdout;
  };

  const turnOn = async (t, name, options) => {
    const page = await openPreview(browser, demo.url, options);
    t.after(() => page.context().close());
    await page.getByText('Pick your favourites').click();
    await page.getByRole('switch', {name}).click();
    return page;
  };

  test('Acceptance 2: the alert of a moved session comes 5 minutes before its new start', async t => {
    const page = await turnOn(t, 'Session alerts', ALLOWED);
    await page.getByText('Practice 1 · Canadian Grand Prix').waitFor();

    const dueAt = Math.ceil((Date.now() + NOTICE_MS) / 1000) * 1000;
    const start = new Date(dueAt + ALERT_LEAD_MS).toISOString();
    await operate('move', '2026-canada-q', start);
    await page.getByText(`, ${clockTime(dueAt)}`).waitFor();

    const text = await page.getByRole('alert').textContent();
    assert.ok(Date.now() >= dueAt);
    assert.equal(text, `Qualifying · Canadian Grand PrixStarts at ${clockTime(start)}`);
    await page.getByRole('alert').click();
    await page.getByRole('tab', {name: 'Live', selected: true}).waitFor();
    assert.deepEqual(page.faults, []);
  });

  test('a new result is announced without its winner, and a tap opens the session', async t => {
    const page = await turnOn(t, 'Result alerts', ALLOWED);
    await page.getByText('Name the winner').waitFor();
    const file = join(scratchFolder(), 'result.csv');
    writeFileSync(file, await operate('result', '2026-china-race'));
    await operate('result', '2026-canada-race', file);

    const alert = page.getByRole('alert');
    assert.equal(await alert.textContent(), 'Race · Canadian Grand PrixResults are in');
    await alert.click();
    await page.getByRole('tab', {name: 'Telemetry'}).waitFor();
  });

  test('Acceptance 10: with permission denied, the toggles lead to the settings', async t => {
    const page = await turnOn(t, 'Session alerts', {permissions: []});
    await page.getByRole('button', {name: 'Enable in system settings'}).click();
    await page.getByText(/Allow notifications for this site/).click();
    await page.getByRole('button', {name: 'Back'}).click();
    await page.getByRole('timer').waitFor();
    assert.deepEqual(page.faults, []);
  });
});
