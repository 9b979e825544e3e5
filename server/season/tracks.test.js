import assert from 'node:assert/strict';
import {mkdirSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {runF1c, startTestBackend} from '../../test/support/backend.js';
import {fileWith, linesOf, readRecording} from '../../test/support/feed.js';
import {firstReleaseStore} from '../../test/support/firstRelease.js';
import {needs, ROOT} from '../../test/support/needs.js';
import {recordingNamed} from '../../test/support/recordings.js';

// A fixed place, so that the store made from these files is kept between runs.
const CUTS = join(ROOT, '.cache', 'cuts');

/** A file of a race until 150 s after lights out, by when the first release has gone wrong. */
const openingOf = async name => {
  const messages = [];
  let until = Infinity;
  for (const message of (await readRecording(recordingNamed(name).path)).withoutCarData) {
    if (message.time > until) break;
    if (message.data.Status === 'Started') until = message.time + 150_000;
    if (message.topic === 'SessionData' && /"Started"/.test(JSON.stringify(message.data))) {
      until = Math.min(until, message.time + 150_000);
    }
    messages.push(message);
  }
  mkdirSync(CUTS, {recursive: true});
  return fileWith(linesOf(messages), `${name}.txt`, CUTS);
};

describe('a store in which the first release learned wrongly', needs('data', 'history'), () => {
  const MIAMI = '2026-miami-race';
  const SILVERSTONE = '2024-great-britain-race';
  let backend;
  let paths;

  const stored = async id =>
    (await backend.db.query('select track from learned_tracks where session_id = $1', [id]))[0]
      .track;
  const served = id => backend.get(`/timelines/${id}/track`);
  const laneM = ({pitLane: {entry, exit}, lengthM}) => ((1 + exit - entry) % 1) * lengthM;

  before(async () => {
    paths = [await openingOf(MIAMI), await openingOf(SILVERSTONE)];
    backend = await startTestBackend(await firstReleaseStore(['import', ...paths]));
  });
  after(() => backend?.close());

  test('an outline of two laps is not served', async () => {
    assert.ok((await stored(MIAMI)).lengthM > 10_000);
    assert.equal(await served(MIAMI), null);
  });

  test('a pit lane that stops short of the line gives way to an estimate', async () => {
    assert.ok(laneM(await stored(SILVERSTONE)) < 100);
    const track = await served(SILVERSTONE);
    assert.equal(track.pitLane.estimated, true);
    assert.deepEqual(track.outline, (await stored(SILVERSTONE)).outline);
  });

  test('the next recordings there put the right ones in their place', async () => {
    const {code, stderr} = await runF1c(['import', ...paths, '--store', backend.store]);
    assert.equal(code, 0, stderr);
    for (const read of [stored, served]) {
      assert.ok(Math.abs((await read(MIAMI)).lengthM - 5350) < 10);
      assert.ok(laneM(await read(SILVERSTONE)) > 1000);
    }
  });
});
