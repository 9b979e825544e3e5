import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {decodeFrame, encodeFrame} from '../../core/frameCodec.js';
import {Frame} from '../../core/schemas/live.js';
import {inTimeOrder, positioned, raced, RING, watched} from '../../test/support/drive.js';
import {play} from '../../test/support/frames.js';
import {instant, sent} from '../../test/support/records.js';
import {createEngine} from './engine.js';

const CARS = [1, 2, 3].map(number => ({number, start: number, laps: 2}));
const RACE = inTimeOrder(raced(CARS));

test('frames go on while the feed is silent, as far as its clock is advanced', () => {
  const engine = createEngine({type: 'Race'});
  engine.push(RACE[0]);
  engine.advance(instant(20));
  assert.equal(engine.takeFrames().at(-1).t, instant(20) - engine.lagMs());
});

test('one message with a wild time changes no frame', () => {
  const {frames} = play({type: 'Race', messages: RACE});
  for (const time of [0, NaN, -1, Infinity, instant(3000), instant(1e9)]) {
    const messages = RACE.toSpliced(30, 0, {topic: 'Heartbeat', data: {}, time});
    assert.deepEqual(play({type: 'Race', messages}).frames, frames, `time ${time}`);
  }
});

test('a silence of an hour is filled with frames, and one of a week is not', () => {
  const countAfter = seconds =>
    watched('Race', [RACE[0], [0, 1].map(more => sent(seconds + more, 'Heartbeat', {}))]).frames
      .length;
  assert.deepEqual([3600, 7 * 86_400].map(countAfter), [3612, 2]);
});

test('whatever the feed sends, every frame fits its schema and can be stored', () => {
  const odd = fc.oneof(
    fc.jsonValue({maxDepth: 1}),
    fc.nat(30),
    fc.boolean(),
    fc.constantFrom('2', '1L', '+1.5', 2049, 2064, 1088),
  );
  const some = fields =>
    fc.oneof({arbitrary: fc.record(fields, {requiredKeys: []}), weight: 5}, odd);
  const oddFields = names => Object.fromEntries(names.split(' ').map(name => [name, odd]));
  const indexed = item => some({0: item, 1: item, 2: item, 7: item});
  const value = some({Value: odd});
  const line = some({
    ...oddFields(
      'Position NumberOfLaps NumberOfPitStops InPit Stopped KnockedOut Status GapToLeader',
    ),
    IntervalToPositionAhead: value,
    LastLapTime: value,
    BestLapTimes: indexed(value),
    Sectors: indexed(some({Segments: indexed(some({Status: odd}))})),
    Stints: indexed(some(oddFields('Compound TotalLaps'))),
  });
  const data = some({
    ...oddFields('SessionPart CurrentLap TotalLaps Remaining Utc Extrapolating Position'),
    Status: fc.oneof(odd, fc.constantFrom('Started', 'Aborted', 'Finished')),
    NoEntries: indexed(odd),
    Lines: indexed(line),
  });
  const others = [
    'TimingAppData',
    'SessionStatus',
    'TrackStatus',
    'LapCount',
    'ExtrapolatedClock',
    'Position',
  ];
  const topic = fc.oneof(fc.constant('TimingData'), fc.constantFrom(...others));
  const message = fc.record({topic, data, time: fc.nat(120).map(instant), snapshot: fc.boolean()});
  const positions = positioned({circuit: RING, cars: CARS, until: 125});
  const {track} = watched('Race', [RACE, positions]);

  const holds = (type, messages, hasPositions) => {
    for (const frame of watched(type, [RACE, hasPositions ? positions : [], messages], track)
      .frames) {
      Frame.parse(decodeFrame(encodeFrame(Frame.parse(frame))));
    }
  };
  fc.assert(fc.property(fc.constantFrom('Race', 'Q'), fc.array(message), fc.boolean(), holds), {
    seed: 2026,
    numRuns: 60,
  });
});
