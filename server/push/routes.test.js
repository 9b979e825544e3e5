import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {startTestBackend} from '../../test/support/backend.js';
import {markChanged} from '../db/meta.js';
import {LIMITS} from '../limits.js';
import {expireRegistrations} from './registrations.js';

Object.assign(LIMITS, {registrationsPerHour: 3, registrations: 5});
const backend = await startTestBackend({proxies: 1});
after(backend.close);

const post = async (path, body, from = '192.0.2.1') => {
  const headers = {'Content-Type': 'application/json', 'X-Forwarded-For': from};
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

test('new registrations are capped for an address and in all, and renewals never', async () => {
  const phone = {installId: randomUUID(), token: 'live'};
  const statusesFrom = async (from, count) => {
    const statuses = [];
    while (statuses.length < count) {
      statuses.push(await post('/push/register', {installId: randomUUID(), token: 'a'}, from));
    }
    return statuses;
  };
  await backend.db.transaction(markChanged);
  assert.equal(await post('/push/register', phone, '192.0.2.2'), 204);
  assert.deepEqual(await statusesFrom('192.0.2.2', 3), [204, 204, 429]);
  assert.deepEqual(await statusesFrom('192.0.2.3', 3), [204, 204, 429]);

  await backend.db.query('update push_registrations set renewed_on = current_date - 91');
  assert.equal(await post('/push/register', phone, '192.0.2.2'), 204);
  await expireRegistrations(backend.db);
  assert.deepEqual(
    (await stored()).map(row => row.token),
    ['live'],
  );
});
