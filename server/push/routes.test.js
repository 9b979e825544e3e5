import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {startTestBackend} from '../../test/support/backend.js';

const backend = await startTestBackend();
after(backend.close);

const post = async (path, body) => {
  const headers = {'Content-Type': 'application/json'};
  return (await backend.request(path, {method: 'POST', headers, body: JSON.stringify(body)}))
    .status;
};
const stored = () => backend.db.query('select * from push_registrations');

test('an install has one token, kept without its id, until it unregisters', async () => {
  const installId = randomUUID();
  assert.equal(await post('/push/register', {installId, token: 'first'}), 204);
  assert.equal(await post('/push/register', {installId, token: 'second'}), 204);
  assert.deepEqual(
    (await stored()).map(row => row.token),
    ['second'],
  );
  assert.ok(!JSON.stringify(await stored()).includes(installId));

  assert.equal(await post('/push/unregister', {installId: randomUUID()}), 204);
  assert.equal((await stored()).length, 1);
  assert.equal(await post('/push/unregister', {installId: installId.toUpperCase()}), 204);
  assert.deepEqual(await stored(), []);
});

test('a registration that is not an installId and a token is refused', async () => {
  const installId = randomUUID();
  for (const body of [
    {},
    {installId: 'me', token: 'a'},
    {installId, token: 'a\0'},
    {installId, token: 'a'.repeat(513)},
  ]) {
    assert.equal(await post('/push/register', body), 400);
  }
  assert.deepEqual(await stored(), []);
});
