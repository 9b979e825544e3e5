import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {launchBrowser, openPreview, openTab} from '../support/browser.js';
import {startDemo, startWithRealData} from '../support/demo.js';
import {needs} from '../support/needs.js';

const chooseTeam = async (page, name) => {
  await page.getByRole('button', {name: /Favourite team/}).click();
  await page.getByRole('radio', {name}).click();
};

describe('Home', needs('chromium'), () => {
  let browser;
  let demo;
  before(async () => ([browser, demo] = await Promise.all([launchBrowser(), startDemo()])));
  after(() => Promise.all([browser?.close(), demo?.stop()]));

  test('Acceptance 1: a fresh install counts down, with no favourite cards', async () => {
    const page = await openPreview(browser, demo.url);
    assert.match(await page.getByRole('timer').textContent(), /^Days\d\dHours\d\dMinutes\d\d$/);
    await page.getByText('Pick your favourites').waitFor();
    await page.getByText('Demo', {exact: true}).waitFor();
    assert.equal(await page.getByText(/^Your (driver|team)$/).count(), 0);
    assert.deepEqual(page.faults, []);
  });

  test('Acceptance 9: a favourite team shows on Home, over a restart, until it is cleared', async () => {
    const page = await openPreview(browser, demo.url);
    const highlight = page.getByRole('button', {name: /Your team Ferrari \d+ points/});
    await page.getByText('Pick your favourites').click();
    await chooseTeam(page, 'Ferrari');
    await page.getByRole('button', {name: 'Back'}).click();
    await highlight.waitFor();
    await page.reload();
    await highlight.waitFor();

    await openTab(page, 'More');
    await page.getByRole('button', {name: /^Settings/}).click();
    await chooseTeam(page, 'None');
    await openTab(page, 'Home');
    await page.getByText('Pick your favourites').waitFor();
    assert.equal(await highlight.count(), 0);
    assert.deepEqual(page.faults, []);
  });

  test('after the 2026 season nothing counts down or is live', needs('data'), async t => {
    const backend = await startWithRealData();
    t.after(() => backend.stop());
    const [leader] = await backend.get('/seasons/2026/standings');
    const page = await openPreview(browser, backend.url);
    await page.getByText('No session scheduled').waitFor();
    await page.getByText(`${leader.points} points`).waitFor();
    await page.getByRole('button', {name: /^Race .* \d:\d\d:\d\d\.\d{3}/}).waitFor();
    assert.equal(await page.getByRole('timer').or(page.getByText('Live now')).count(), 0);
  });
});
