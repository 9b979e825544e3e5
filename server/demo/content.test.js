import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {countVotes} from '../../core/polls.js';
import {startTestBackend} from '../../test/support/backend.js';
import {postVote, seasonWithResults} from '../../test/support/content.js';
import {seedDemoContent} from './content.js';
import {stageRace} from './liveRace.js';

test('every start has an episode, an open and a published poll dated from today, and keeps the votes', async t => {
  const backend = await startTestBackend({demo: true});
  t.after(backend.close);
  await backend.operate('season.import', seasonWithResults('2026-australia', '2026-china'));
  const start = async () => {
    await stageRace(backend.db, 0);
    await seedDemoContent(backend);
    const polls = await backend.get('/polls');
    assert.deepEqual(
      polls.map(({eventId, state}) => `${eventId} ${state}`),
      ['2026-china open', '2026-australia published'],
    );
    const [episode, ...others] = await backend.get('/episodes');
    assert.deepEqual([episode.id, others], ['2026-australia-race', []]);
    return polls;
  };

  const [open, published] = await start();
  const daysAgo = (Date.now() - Date.parse(published.closesAt)) / 86_400_000;
  assert.ok(daysAgo > 11 && daysAgo < 15);
  assert.ok(countVotes(published.tallies) > 0);

  const installId = randomUUID();
  await postVote(backend, open.eventId, {installId});
  await backend.operate('poll.close', {eventId: open.eventId, publish: true});
  const [reopened, republished] = await start();
  assert.equal(countVotes(reopened.tallies), countVotes(open.tallies) + 1);
  assert.equal(reopened.opensAt, open.opensAt);
  assert.deepEqual(republished.tallies, published.tallies);
  assert.equal((await postVote(backend, open.eventId, {installId})).status, 409);
});
