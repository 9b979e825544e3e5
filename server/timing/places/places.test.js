import assert from 'node:assert/strict';
import {test} from 'node:test';
import {
  ENDS,
  FIGURE_EIGHT,
  HAIRPINS,
  heartbeats,
  positioned,
  raced,
  RING,
  truePlace,
  watched,
} from '../../../test/support/drive.js';
import {assertDotsRise, carIn, withoutPositions} from '../../../test/support/frames.js';
import {instant} from '../../../test/support/records.js';

const UNTIL = 480;
// Twice the distance that these cars cover in a second.
const LONGEST_STEP = 2 / 60;

const fieldOf = more => [1, 2, 3].map(number => ({number, start: number * 0.7, laps: 8, ...more}));
const CARS = fieldOf();

const positionsOn = (circuit, seenAt) => positioned({circuit, cars: CARS, until: UNTIL, seenAt});
const learnedOn = circuit => watched('Race', [raced(CARS), positionsOn(circuit)]).track;

/** Throws unless every car has a dot within `mostM` of its true place, for each of the seconds. */
const assertOnPlace = ({at, track}, [from, to], mostM) => {
  for (let seconds = from; seconds <= to; seconds++) {
    for (const car of CARS) {
      const {place} = carIn(at(seconds), car.number);
      const offM = Math.abs((place ?? NaN) - truePlace(car, seconds)) * track.lengthM;
      assert.ok(offM <= mostM, `Car ${car.number} is ${offM} m off at ${seconds} s`);
    }
  }
};

const rounded = shares => shares.map(share => Number(share.toFixed(3)));

test('the outline, the sectors and the mini-sector ends are learned from clean laps', () => {
  const track = learnedOn(RING);
  assert.equal(track.source, 'learned');
  assert.ok(Math.abs(track.lengthM - RING.lengthM) < 2);
  assert.ok(track.outline.every(({x, y}) => Math.abs(Math.hypot(x, y) - 600) < 1));
  assert.deepEqual(rounded(track.miniSectorEnds), ENDS);
  assert.deepEqual(rounded(track.sectorBounds), [0.33, 0.66, 1]);
});

test('a mini-sector that is never set lies between its neighbours, or where it was known to be', () => {
  const messages = [raced(fieldOf({unset: [0]})), positionsOn(RING)];
  assert.deepEqual(rounded(watched('Race', messages).track.miniSectorEnds), ENDS.with(0, 0.075));
  assert.deepEqual(rounded(watched('Race', messages, learnedOn(RING)).track.miniSectorEnds), ENDS);
});

test('ends are learned where two mini-sectors always arrive together', () => {
  const ends = ENDS.with(4, ENDS[5]);
  const {track} = watched('Race', [raced(fieldOf({ends})), positionsOn(RING)]);
  assert.deepEqual(rounded(track.miniSectorEnds), ends);
});

test('a known track that fits is left alone, and one that does not is learned again', () => {
  const messages = [raced(CARS), positionsOn(RING)];
  assert.equal(watched('Race', messages, learnedOn(RING)).learned, null);
  const run = watched('Race', messages, learnedOn(HAIRPINS));
  assert.ok(Math.abs(run.learned.lengthM - RING.lengthM) < 2);
  assertOnPlace(run, [200, 470], 2);
});

test('at a crossover a dot keeps to its own road, though the other is nearer', () => {
  const wide = ({x, y}) => ({x, y: y + 5});
  const run = watched(
    'Race',
    [raced(CARS), positionsOn(FIGURE_EIGHT, wide)],
    learnedOn(FIGURE_EIGHT),
  );
  assert.ok(Math.abs(run.track.lengthM / FIGURE_EIGHT.lengthM - 1) < 0.005);
  assertOnPlace(run, [5, 470], 8);
});

test('beside another straight a dot keeps to its own, though the other is nearer', () => {
  const wide = ({x, y}) => ({x, y: y < 106 ? y + 8 : y - 8});
  const run = watched('Race', [raced(CARS), positionsOn(HAIRPINS, wide)], learnedOn(HAIRPINS));
  assert.equal(run.at(300).estimated, false);
  // So wide a line cuts the hairpins short. On the wrong straight a dot would be up to 1.8 km off.
  assertOnPlace(run, [5, 470], 40);
});

test('a lap count that ticks before or after the position passes the line makes no jump', () => {
  for (const skew of [-1, 1]) {
    const timed = CARS.map(car => ({...car, start: car.start + skew}));
    assertOnPlace(watched('Race', [raced(timed), positionsOn(RING)], learnedOn(RING)), [5, 470], 2);
  }
});

test('positions of 0,0,0 leave a dot on its way round, placed by timing', () => {
  const lost = (point, seconds, car) =>
    car.number === 2 && seconds > 200 && seconds < 300 ? null : point;
  const run = watched('Race', [raced(CARS), positionsOn(RING, lost)], learnedOn(RING));
  assertDotsRise(run.frames, LONGEST_STEP);
  // With the short lag of positions, the dot waits at a crossing until the next is known.
  assertOnPlace(run, [200, 310], 0.125 * RING.lengthM);
  assertOnPlace(run, [310, 470], 2);
});

test('no outline is learned from laps with positions of 0,0,0', () => {
  const lost = (point, seconds) => (seconds % 30 < 0.5 ? null : point);
  const run = watched('Race', [raced(CARS), positionsOn(RING, lost)]);
  assert.equal(run.learned, null);
  assert.equal(run.at(400).estimated, true);
});

test('without positions, cars move between learned ends, 10 s behind', () => {
  const run = watched('Race', raced(CARS), learnedOn(RING));
  assertOnPlace(run, [10, 470], 3);
  assert.ok(run.at(2).cars.every(car => car.place > 0));
  assert.ok(run.frames.every(frame => frame.estimated));
  assert.deepEqual([...new Set(run.lags)], [10_000]);
});

test("with nothing learned, the ends come from the session's own times", () => {
  const drawn = {...learnedOn(RING), source: 'f1db', miniSectorEnds: null};
  assertOnPlace(watched('Race', raced(CARS), drawn), [200, 470], 3);
  assertOnPlace(watched('Race', raced(fieldOf({unset: [0]})), drawn), [260, 470], 3);
});

test('a car whose crossings end waits at the last one', () => {
  const {at} = watched('Race', raced(CARS.with(2, {...CARS[2], laps: 2.5})), learnedOn(RING));
  assert.deepEqual(rounded([160, 300].map(seconds => carIn(at(seconds), 3).place)), [2.52, 2.52]);
});

test('when positions go and come back, places and lag change over by themselves, and gradually', () => {
  const isLost = time => time > instant(150) && time < instant(300);
  const positions = withoutPositions(positionsOn(RING), isLost);
  const run = watched('Race', [raced(CARS), positions, heartbeats(UNTIL)], learnedOn(RING));
  const modeAt = seconds => [
    run.at(seconds).estimated,
    run.lags[run.frames.indexOf(run.at(seconds))],
  ];
  assert.deepEqual([140, 250, 400].map(modeAt), [
    [false, 500],
    [true, 10_000],
    [false, 500],
  ]);
  assert.ok(run.lags.slice(1).every((lagMs, index) => Math.abs(lagMs - run.lags[index]) <= 200));
  assertDotsRise(run.frames, LONGEST_STEP);
  assertOnPlace(run, [150, 200], 0.125 * RING.lengthM);
  assertOnPlace(run, [200, 470], 3);
});
