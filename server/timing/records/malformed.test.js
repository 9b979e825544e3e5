import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {SESSION_TYPES} from '../../../core/sessions.js';
import {
  assertFitsSchemas,
  driven,
  finishedRecordsOf,
  sent,
  status,
} from '../../../test/support/records.js';

/** The keys that each topic has at each depth, so that odd values reach the code that reads them. */
const SHAPES = {
  TimingData: [
    'Lines SessionPart',
    '1 2',
    'NumberOfLaps InPit Position GapToLeader Sectors Speeds LastLapTime BestLapTime BestLapTimes',
    '0 1 2 Value Lap',
    'Value Lap Segments',
  ],
  TimingAppData: ['Lines', '1 2', 'Stints GridPos', '0 1', 'Compound StartLaps TotalLaps'],
  DriverList: ['1 2', 'Tla FullName TeamColour'],
  SessionData: ['Series StatusSeries', '0 1', 'Utc Lap SessionStatus TrackStatus'],
  TrackStatus: ['Status'],
  LapCount: ['CurrentLap'],
  RaceControlMessages: ['Messages', '0 1', 'Utc Message Lap Flag'],
  PitLaneTimeCollection: ['PitTimes', '1 2', 'Lap Duration'],
  PitStopSeries: ['PitTimes', '1 2', '0', 'Timestamp PitStop', 'Lap PitLaneTime'],
  CarData: ['Entries', '0', 'Utc Cars', '1 length', 'Channels', '2 3 4 5'],
  Position: ['Position', '0', 'Timestamp Entries', '1 length', 'X Y'],
};

const leaf = fc.oneof(
  fc.constantFrom(null, true, false, 0, 3, -1, 1.5, 1e21, [], {toString: 1}),
  fc.constantFrom('', '2', 'SOFT', '1:30.000', '9'.repeat(30), '2030-01-01T00:03:20Z'),
);

const shaped = ([level, ...deeper]) => {
  if (!level) return leaf;
  const keys = level.split(' ');
  const inner = shaped(deeper);
  const keyed = fc.dictionary(fc.constantFrom(...keys), inner, {minKeys: 1, maxKeys: keys.length});
  return fc.oneof(leaf, fc.array(inner, {maxLength: 2}), {arbitrary: keyed, weight: 8});
};

const message = fc.oneof(
  ...Object.entries(SHAPES).map(([topic, shape]) =>
    fc
      .tuple(shaped(shape), fc.boolean())
      .map(([data, snapshot]) => ({...sent(200, topic, data), snapshot})),
  ),
);

test('messages of any shape leave records that fit their schemas', () => {
  const opening = [status(0, 'Started'), ...driven({start: 0, count: 2})];
  const messages = fc.array(message, {minLength: 20});
  fc.assert(
    fc.property(fc.constantFrom(...SESSION_TYPES), messages, (type, odd) => {
      const records = finishedRecordsOf(type, [...opening, ...odd, status(300, 'Finalised')]);
      assertFitsSchemas(records);
      assert.deepEqual(records.takeTelemetry(null), []);
      assert.equal(typeof records.isCancelled(), 'boolean');
    }),
    {seed: 2026, numRuns: 500},
  );
});
