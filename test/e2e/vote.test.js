import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {pollOf, postResult, postVote} from '../support/content.js';
import {needs} from '../support/needs.js';
import {seasonScene} from '../support/seasonScene.js';

describe('Driver of the Day', needs('chromium'), () => {
  const {backend, openApp} = seasonScene();

  /** A fan is on Home when a race ends, and taps the banner that then appears. */
  const openBallot = async (t, eventId) => {
    const page = await openApp();
    t.after(async () => {
      await page.context().close();
      await backend.operate('poll.close', {eventId});
      assert.deepEqual(page.faults, []);
    });
    await postResult(backend, `${eventId}-race`);
    await page.getByTestId('vote-banner').click();
    await page.getByRole('radio').first().waitFor();
    return page;
  };

  const pick = (page, name) => page.getByRole('radio', {name}).click();
  const confirm = page => page.getByTestId('vote-confirm').click();

  test('Acceptance 6: a vote shows the results, and a second one is impossible', async t => {
    const page = await openBallot(t, '2026-china');
    await Promise.all([postVote(backend, '2026-china'), postVote(backend, '2026-china')]);
    assert.equal(await page.getByRole('radio').count(), 21, 'all but the non-starter');
    await pick(page, 'Lewis Hamilton');
    await confirm(page);
    await page.getByLabel('Lewis Hamilton, 33.3%, Your vote').waitFor();
    await page.getByLabel('Lando Norris, 66.7%').waitFor();

    await page.reload();
    await page.getByTestId('vote-banner').getByText('See results').click();
    await page.getByText('You voted for Lewis Hamilton.').waitFor();
    assert.equal(await page.getByRole('radio').count(), 0);

    // As if the backend's answer had never reached the phone.
    await page.evaluate(() => localStorage.removeItem('votes'));
    await page.reload();
    await page.getByTestId('vote-banner').click();
    await pick(page, 'Max Verstappen');
    await confirm(page);
    await page.getByText('You have already voted in this race.').waitFor();
    const {tallies} = await pollOf(backend, '2026-china');
    assert.deepEqual(tallies, {'lando-norris': 2, 'lewis-hamilton': 1});
  });

  test('voting is unavailable offline, and works again once the phone is back', async t => {
    const page = await openBallot(t, '2026-japan');
    await page.context().setOffline(true);
    await page.getByText('Voting unavailable').waitFor();
    await page.context().setOffline(false);
    await pick(page, 'Oscar Piastri');
    await confirm(page);
    await page.getByLabel('Oscar Piastri, 100.0%, Your vote').waitFor();
    assert.deepEqual((await pollOf(backend, '2026-japan')).tallies, {'oscar-piastri': 1});
  });

  test('a poll that is published turns from the ballot into its final result', async t => {
    const page = await openBallot(t, '2026-canada');
    await postVote(backend, '2026-canada');
    await backend.operate('poll.close', {eventId: '2026-canada', publish: true});
    await page.getByText('Final result').waitFor();
    await page.getByText('Voting closed').waitFor();
    assert.equal(await page.getByRole('radio').count(), 0);
    assert.match(await page.getByTestId('winner-2026-canada').textContent(), /Lando Norris/);
  });
});
