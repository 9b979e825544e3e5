import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {testStore} from '../../test/support/backend.js';
import {insertRows} from './rows.js';
import {openStore} from './store.js';

describe('the database', () => {
  let open, store, db;
  before(async () => {
    const place = await testStore();
    open = () => openStore(place.store, {url: place.databaseUrl});
    store = await open();
    db = store.db;
    await db.query('create table notes (note_id int primary key, text text)');
  });
  after(() => store?.close());

  test('gives the same values, whichever kind it is', async () => {
    const rows = await db.query(
      `select count(*) as lap_count, 0.5::numeric as points, $1::bytea as bytes, $2::jsonb as header,
         date '2026-03-15' as day, timestamptz '2026-03-15 15:00+08' as start_utc`,
      [Buffer.of(0, 255), '{"a": [1]}'],
    );
    assert.deepEqual(rows, [
      {
        lapCount: 1,
        points: 0.5,
        bytes: Buffer.of(0, 255),
        header: {a: [1]},
        day: '2026-03-15',
        startUtc: '2026-03-15T07:00:00.000Z',
      },
    ]);
  });

  test('inserts or updates many rows at once, and their text stays text', async () => {
    const rows = [
      {noteId: 1, text: `'); drop table notes; --`},
      {noteId: 2, text: '角田 "\\'},
    ];
    await insertRows(db, 'notes', [{noteId: 1, text: 'old'}]);
    await insertRows(db, 'notes', rows, {key: ['noteId']});
    assert.deepEqual(await db.query('select * from notes order by 1'), rows);
  });

  test('stores and announces nothing of a transaction that fails', async () => {
    const heard = [];
    db.listen('test', word => heard.push(word));
    const failing = db.transaction(async tx => {
      await tx.query('insert into notes values (3)');
      await tx.notify('test', 'failed');
      await tx.query('select 1 / 0');
    });
    await assert.rejects(failing, /division by zero/);
    await db.transaction(tx => tx.notify('test', 'committed'));
    assert.deepEqual(await db.query('select * from notes where note_id = 3'), []);
    assert.deepEqual(heard, ['committed']);
  });

  test('is refused once a newer release has migrated it', async () => {
    await db.query(`insert into migrations values ('999-later.sql')`);
    await store.close();
    store = null;
    await assert.rejects(open(), /newer release \(migration 999-later\.sql\)/);
  });
});
