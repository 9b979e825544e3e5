import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {encodeFrame} from '../../../core/frameCodec.js';
import {LOCALES} from '../../../core/locales.js';
import {cuesOf} from '../../../test/support/episodes.js';
import {
  frameOf,
  LAP_S,
  LETTERS as GRID,
  momentsOf,
  numberOf,
} from '../../../test/support/madeUpRace.js';
import {picturesOf} from './art/picture.js';
import {scriptOf} from './script.js';
import {tellRace} from './story.js';

const NAMES = {A: 'Alpha', B: 'Bravo', C: 'Charlie', D: 'Delta', E: 'Echo'};

/** A race of laps, each an order such as "BACDE" or `{order, flag, pitting}`, from its middle on. */
const recordOf = (plans, {result, flagged = true} = {}) => {
  const laps = [GRID, ...plans].map(plan => (plan.order ? plan : {order: plan}));
  const frames = Array.from({length: plans.length * LAP_S}, (_, second) =>
    frameOf(laps[Math.round(second / LAP_S)], second),
  );
  if (flagged) frames.push(frameOf({...laps.at(-1), phase: 'finished'}, frames.length));
  return {
    id: '2026-china-race',
    type: 'Race',
    event: {id: '2026-china', grandPrixId: 'china', name: 'Chinese Grand Prix', season: 2026},
    frames: Buffer.concat(frames.map(frame => encodeFrame(frame))),
    moments: momentsOf(frames),
    results: [...(result ?? laps.at(-1).order)].map(letter => ({
      number: numberOf(letter),
      gridPosition: numberOf(letter),
      driverId: letter,
      teamId: 'team',
      laps: plans.length,
    })),
    drivers: [...GRID].map(id => ({id, code: id, lastName: NAMES[id]})),
    teams: [{id: 'team', name: 'Team', colour: '#3366FF'}],
  };
};

const told = (...race) => cuesOf(scriptOf(tellRace(recordOf(...race))).subtitles.en);

test('the start, each pass, the safety car and the podium are told in order', () => {
  assert.deepEqual(
    told(['ABCDE', 'BACDE', 'ABCDE', 'ACBDE', 'ACDBE', {order: 'ACDBE', flag: 'sc'}]),
    [
      'Chinese Grand Prix 2026: the story of the race.',
      'Alpha starts at the front, ahead of Bravo.',
      'They’re away! Alpha leads after the first lap.',
      'Lap 2: Bravo takes the lead from Alpha!',
      'Lap 3: Alpha takes the lead back from Bravo!',
      'Lap 4: Charlie passes Bravo for P2.',
      'Lap 5: Delta passes Bravo for P3.',
      'Lap 6: the safety car comes out, with Alpha in the lead.',
      'Alpha wins for Team!',
      'Charlie is second, and Delta third.',
    ],
  );
});

test('a lead gained in the pits is told, but not as a pass', () => {
  const cues = told([GRID, {order: 'BACDE', pitting: 'A'}, 'BACDE']);
  assert.ok(cues.includes('Lap 2: Bravo moves to the front, and stays there to the flag.'));
  assert.doesNotMatch(cues.join(), /passes|takes the lead/);
});

test('places gained on a car that spins, or under a safety car, are not passes', () => {
  const cues = told([GRID, 'ACDEB', 'ACDEB', {order: 'ADCEB', flag: 'vsc'}]);
  assert.doesNotMatch(cues.join(), /passes/);
});

test('a win lost to a penalty goes to the classified winner', () => {
  assert.deepEqual(told([GRID, GRID], {result: 'BCADE'}).slice(-2), [
    'Alpha takes the flag first, but the win goes to Bravo.',
    'Charlie is second, and Alpha third.',
  ]);
});

test('a recording that stops before the flag is refused', () => {
  assert.throws(() => told([GRID, GRID], {flagged: false}), /from the start to the flag/);
});

test('any race gives 45 to 60 s that can be drawn, with a whole cue a scene in each language', () => {
  const swapped = at => GRID.slice(0, at) + GRID[at + 1] + GRID[at] + GRID.slice(at + 2);
  const lap = fc.record({
    order: fc.constantFrom(GRID, 'EABCD', ...[0, 1, 2, 3].map(swapped)),
    flag: fc.constantFrom('green', 'green', 'green', 'green', 'sc', 'vsc', 'red'),
  });
  const laps = fc.array(lap, {minLength: 2, maxLength: 8});
  const kinds = new Set();
  const property = fc.property(laps, fc.constantFrom(undefined, GRID), (plans, result) => {
    const story = tellRace(recordOf(plans, {result}));
    const {toS} = story.scenes.at(-1);
    assert.ok(toS >= 45 && toS <= 60);
    const {title, subtitles} = scriptOf(story);
    for (const locale of LOCALES) {
      assert.equal(cuesOf(subtitles[locale]).length, story.scenes.length);
      assert.doesNotMatch(title[locale] + subtitles[locale], /undefined|null|NaN|[{}]/);
    }
    const pictureAt = picturesOf(story, {width: 64, height: 36});
    for (const {kind, fromS} of story.scenes.filter(scene => !kinds.has(scene.kind))) {
      kinds.add(kind);
      const [early, late] = [1, 3].map(atS => Buffer.from(pictureAt(fromS + atS).data()));
      assert.ok(!early.equals(late), `${kind} stands still`);
    }
  });
  fc.assert(property, {seed: 6, numRuns: 60});
  assert.equal(kinds.size, 11);
});
