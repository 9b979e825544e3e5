import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {clipOf, highlightsOf, lapStartsOf, lengthOf} from './highlights.js';

const RACE_MS = 5_400_000;
const momentOf = (kind, t, more) => ({kind, t, lap: 1, numbers: [], ...more});
const ENDS = [momentOf('start', 0), momentOf('finish', RACE_MS)];
const shows = (clips, {t}) => clips.some(({fromT, toT}) => fromT < t && t < toT);

test('a clip begins just before the action, and does not wait minutes for its outcome', () => {
  assert.deepEqual(clipOf(momentOf('pass', 60_000, {fromT: 50_000})), {fromT: 46_000, toT: 64_000});
  assert.deepEqual(clipOf(momentOf('retired', 900_000, {fromT: 0})), {fromT: -4000, toT: 14_000});
});

test('highlights run in order from start to finish, within five minutes, however much happens', () => {
  const happenings = fc.record({
    kind: fc.constantFrom('pass', 'leadChange', 'penalty', 'message', 'unheardOf'),
    t: fc.nat(RACE_MS),
    position: fc.integer({min: 1, max: 20}),
    numbers: fc.constant([]),
  });
  const property = fc.property(fc.array(happenings, {size: 'large', maxLength: 200}), moments => {
    const clips = highlightsOf([...moments, ...ENDS]);
    assert.ok(lengthOf(clips) <= 300_000);
    assert.ok(ENDS.every(moment => shows(clips, moment)));
    assert.ok(clips.every((clip, index) => index === 0 || clips[index - 1].toT < clip.fromT));
  });
  fc.assert(property, {seed: 1});
});

test('a pass at the back is left out, unless it is by a favourite', () => {
  const pass = momentOf('pass', 600_000, {position: 18, numbers: [44, 1]});
  assert.equal(shows(highlightsOf([pass]), pass), false);
  assert.equal(shows(highlightsOf([pass], [44]), pass), true);
});

test('when not all fits, the lead changes stay and the penalties go', () => {
  const spread = (kind, offset) =>
    Array.from({length: 37}, (_, index) => momentOf(kind, offset + index * 100_000));
  const [leads, penalties] = [spread('leadChange', 50_000), spread('penalty', 0)];
  const clips = highlightsOf([...penalties, ...leads]);
  assert.ok(leads.every(moment => shows(clips, moment)));
  assert.ok(!penalties.some(moment => shows(clips, moment)));
});

test('a lap begins when the first car ends the one before', () => {
  const laps = [
    {lap: 2, endedAt: 205},
    {lap: 2, endedAt: 200},
    {lap: 1, endedAt: null},
    {lap: 1, endedAt: 101},
  ];
  assert.deepEqual(lapStartsOf(laps), [
    {lap: 2, t: 101},
    {lap: 3, t: 200},
  ]);
});
