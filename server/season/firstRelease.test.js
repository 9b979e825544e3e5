import assert from 'node:assert/strict';
import {join} from 'node:path';
import {test} from 'node:test';
import {startTestBackend} from '../../test/support/backend.js';
import {firstReleaseStore} from '../../test/support/firstRelease.js';
import {DATA, needs} from '../../test/support/needs.js';
import {assertHas} from '../../test/support/season.js';
import {readF1db} from './f1db/index.js';

const F1DB = join(DATA, 'f1db');

test(
  "the first release's seasons come right as they are, and gain the rest on import",
  needs('data', 'history'),
  async t => {
    const backend = await startTestBackend(await firstReleaseStore(['import', F1DB]));
    t.after(() => backend.close());
    const lasVegas = async () =>
      (await backend.get('/seasons/2024')).events.find(event => event.id === '2024-las-vegas');
    const standings = await backend.get('/seasons/2024/standings?after=2024-saudi-arabia');

    assertHas(
      standings.find(row => row.refId === 'oliver-bearman'),
      {teamId: 'ferrari', title: 'open'},
    );
    assert.equal((await backend.get('/sessions/2024-monaco-race/pit-stops')).length, 7);
    assertHas(await lasVegas(), {raceDate: '2024-11-23', lengthM: 6201, turns: null});
    assert.ok((await lasVegas()).earlierPitLaneMs > 20_000);

    await backend.operate('season.import', readF1db(F1DB));
    assertHas(await lasVegas(), {turns: 17, laps: 50});
    const results = await backend.get('/sessions/2026-miami-race/results');
    assertHas(results[7], {timePenaltyMs: 20_000});
  },
);
