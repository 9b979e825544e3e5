/* A kill leaves written data in the system's cache, so only the system calls show what a power cut would keep. */
import assert from 'node:assert/strict';
import {readFileSync, realpathSync} from 'node:fs';
import {join} from 'node:path';
import {before, describe, test} from 'node:test';
import {F1C, scratchFolder} from '../support/backend.js';
import {needs} from '../support/needs.js';
import {castVote, openVoting, serve} from '../support/raceDay.js';

const VOTES = 5;
const CALLS = 'trace=execve,fsync,write,writev,pwrite64,/^rename';
const WAL_WRITE = /write(64|v)?\(\d+<[^>]*\/database\/pg_wal\//;
const WAL_SYNC = /fsync\(\d+<[^>]*\/database\/pg_wal\//;
const ACKNOWLEDGEMENT = /"HTTP\/1\.1 20[01]/;

describe('f1c serve on the embedded database', needs('strace'), () => {
  const store = join(realpathSync(scratchFolder()), 'store');
  let calls;
  const indexOf = (call, text) =>
    calls.findLastIndex(line => line.includes(call) && line.includes(text));
  const syncsIn = lines => lines.flatMap(line => /fsync\(\d+<([^>]+)>/.exec(line)?.[1] ?? []);

  before(async () => {
    const trace = join(scratchFolder(), 'trace');
    const program = [
      'strace',
      '--follow-forks',
      '--seccomp-bpf',
      '-y',
      '-e',
      CALLS,
      '-o',
      trace,
      ...F1C,
    ];
    const backend = await serve({store, program});
    try {
      await openVoting(backend);
      for (let i = 0; i < VOTES; i++) assert.equal(await castVote(backend), 201);
    } finally {
      // The trace begins with the id of the process that strace started.
      process.kill(parseInt(readFileSync(trace, 'utf8')));
      await backend.done;
    }
    calls = readFileSync(trace, 'utf8').split('\n');
  });

  test('syncs the write-ahead log before it acknowledges an import or a vote', () => {
    const letterOf = line =>
      'WSA'[[WAL_WRITE, WAL_SYNC, ACKNOWLEDGEMENT].findIndex(kind => kind.test(line))];
    const beforeEach = calls.map(letterOf).join('').split('A').slice(0, -1);
    assert.equal(beforeEach.length, 2 + VOTES);
    for (const stretch of beforeEach) assert.match(stretch, /WS+$/);
  });

  test('syncs a new database, moves it into place, and syncs the move', () => {
    const moved = indexOf('rename', `${store}/database"`);
    const synced = syncsIn(calls.slice(0, moved));
    for (const path of ['', '/PG_VERSION', '/global', '/global/pg_control']) {
      assert.ok(synced.includes(`${store}/database.new${path}`), `database.new${path}`);
    }
    const served = calls.findIndex(line => ACKNOWLEDGEMENT.test(line));
    assert.ok(syncsIn(calls.slice(moved, served)).includes(store));
  });

  test('syncs the tables before a checkpoint says that the log is no longer needed', () => {
    const checkpoint = indexOf('write', '/database/global/pg_control>');
    const tables = new Set(
      calls.flatMap(
        line => /pwrite64\(\d+<([^>]*\/database\/base\/\d+\/\d+)>/.exec(line)?.[1] ?? [],
      ),
    );
    assert.ok(tables.size > 0);
    for (const table of tables) {
      assert.ok(
        syncsIn(calls.slice(indexOf('pwrite64', `${table}>`), checkpoint)).includes(table),
        table,
      );
    }
  });
});
