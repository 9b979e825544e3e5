import assert from 'node:assert/strict';
import {hash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';

const RELEASED = {
  '001-store.sql': 'f457f6001207',
  '002-season.sql': '4c0f92bcc512',
  '003-timing.sql': 'd8ec453b0683',
  '004-content.sql': '8eae0d1bff00',
  '005-push.sql': '788882f409fa',
  '007-timeline-revisions.sql': 'd734e777c9d2',
  '008-event-course.sql': '687b8f5ed8fa',
  '010-operator.sql': '8c8ca37b4ce1',
  '011-fair-use.sql': '126dfe12f29b',
};

test('a released migration is never edited, since stores that have it would miss the edit', () => {
  for (const [name, digest] of Object.entries(RELEASED)) {
    const sql = readFileSync(new URL(`migrations/${name}`, import.meta.url), 'utf8');
    assert.equal(hash('sha1', sql.replace(/--.*|\s/g, '')).slice(0, 12), digest, name);
  }
});
