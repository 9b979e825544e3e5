import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startTestBackend} from '../../test/support/backend.js';
import {castVote, countVotes, openVoting} from '../../test/support/raceDay.js';

test('a repeated read gets what the first got, 304 if it has that, and news if there is', async t => {
  const backend = await startTestBackend();
  t.after(backend.close);
  await openVoting(backend);
  const read = async headers => {
    const response = await backend.request('/seasons/2026/standings', {
      headers,
      cache: 'force-cache',
    });
    const {date, ...rest} = Object.fromEntries(response.headers);
    return {status: response.status, headers: rest, text: await response.text()};
  };
  for (const encoding of ['gzip', 'identity']) {
    const headers = {'Accept-Encoding': encoding};
    const first = await read(headers);
    assert.equal(first.headers['content-encoding'] ?? 'identity', encoding);
    assert.deepEqual(await read(headers), first);
    assert.equal((await read({...headers, 'If-None-Match': first.headers.etag})).status, 304);
    assert.deepEqual(await read({...headers, 'If-None-Match': 'W/"old"'}), first);
  }

  assert.deepEqual([await countVotes(backend), await countVotes(backend)], [0, 0]);
  await castVote(backend);
  assert.deepEqual([await countVotes(backend), await countVotes(backend)], [1, 1]);
});
