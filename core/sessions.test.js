import assert from 'node:assert/strict';
import {test} from 'node:test';
import {eventIdOf, seasonOf, SESSION_TYPES, sessionIdOf, sessionKind} from './sessions.js';

test('each type of session is of one kind', () => {
  const typesOf = kind => SESSION_TYPES.filter(type => sessionKind(type) === kind);
  assert.deepEqual(typesOf('practice'), ['FP1', 'FP2', 'FP3']);
  assert.deepEqual(typesOf('qualifying'), ['SQ', 'Q']);
  assert.deepEqual(typesOf('race'), ['Sprint', 'Race']);
});

test("a session's id gives back its event and season", () => {
  assert.equal(sessionIdOf('2026-china', 'SQ'), '2026-china-sq');
  for (const type of SESSION_TYPES) {
    const id = sessionIdOf('2024-great-britain', type);
    assert.deepEqual([eventIdOf(id), seasonOf(id)], ['2024-great-britain', 2024]);
  }
});
