import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import fc from 'fast-check';
import {needs} from '../../../test/support/needs.js';
import {
  columns,
  finishedRecordsOf,
  recordedMessages,
  recordsOf,
} from '../../../test/support/records.js';

const TIMES = ['timeMs', 's1Ms', 's2Ms', 's3Ms'];
const FACTS = ['number', 'lap', ...TIMES, 'qSegment', 'deleted', 'position', 'pitIn', 'pitOut'];
const RUNS = {seed: 2026, numRuns: 8};

const keyOf = ({number, lap}) => `car ${number} lap ${lap}`;

for (const [name, type] of [
  ['2025-miami-sprint', 'Sprint'],
  ['2023-azerbaijan-qualifying', 'Q'],
]) {
  describe(`${name}, interrupted`, needs('data'), () => {
    let messages, whole, wholeLaps, startIndex;

    before(async () => {
      messages = [...(await recordedMessages(`recordings/${name}`))];
      whole = finishedRecordsOf(type, messages);
      wholeLaps = new Map(whole.laps().map(lap => [keyOf(lap), lap]));
      startIndex = messages.findIndex(({time}) => time >= whole.header().startT);
    });

    const forAnyCut = check => {
      const cuts = fc.noBias(fc.integer({min: startIndex, max: messages.length - 1000}));
      fc.assert(fc.property(fc.noShrink(cuts), check), RUNS);
    };

    const snapshotAt = cut =>
      Object.entries(recordsOf(type, messages.slice(0, cut)).topics).map(([topic, data]) => ({
        topic,
        data,
        time: messages[cut].time,
        snapshot: true,
      }));

    const assertSame = records => {
      assert.deepEqual(
        columns(records.laps(), ...FACTS).map(String),
        columns(whole.laps(), ...FACTS).map(String),
      );
      assert.deepEqual(records.pitStops(), whole.pitStops());
      assert.deepEqual(records.stints(), whole.stints());
      assert.deepEqual(records.classification(), whole.classification());
    };

    /** Every time is on its own lap, and each lap begun after the cut has its time. */
    const assertRightFrom = (records, cut) => {
      const laps = new Map(records.laps().map(lap => [keyOf(lap), lap]));
      for (const [key, lap] of laps) {
        if (lap.timeEstimated) {
          assert.ok(Math.abs(lap.timeMs - wholeLaps.get(key).timeMs) < 500, key);
          continue;
        }
        for (const field of TIMES.filter(each => lap[each] && wholeLaps.get(key)[each])) {
          assert.equal(lap[field], wholeLaps.get(key)[field], `${key} ${field}`);
        }
      }
      for (const [key, {timeMs, timeEstimated, endedAt}] of wholeLaps) {
        if (timeMs && !timeEstimated && endedAt - timeMs > messages[cut].time) {
          assert.equal(laps.get(key)?.timeMs, timeMs, key);
        }
      }
    };

    test('reading the records on the way changes nothing', () => {
      const records = recordsOf(type);
      for (let index = 0; index < messages.length; index += 200) {
        records.feed(messages.slice(index, index + 200));
        for (const read of ['header', 'laps', 'stints', 'pitStops', 'classification'])
          records[read]();
      }
      records.finish();
      assertSame(records);
    });

    test('a second snapshot changes nothing', () =>
      forAnyCut(cut => {
        const records = finishedRecordsOf(type, messages.toSpliced(cut, 0, ...snapshotAt(cut)));
        assertSame(records);
        assert.deepEqual(records.header(), whole.header());
      }));

    const withRepeats = (cut, length) => {
      const {time} = messages[cut - 1];
      const again = messages.slice(Math.max(0, cut - length), cut).map(each => ({...each, time}));
      return finishedRecordsOf(type, messages.toSpliced(cut, 0, ...again));
    };

    test('a few messages sent twice change nothing', () =>
      forAnyCut(cut => assertSame(withRepeats(cut, 20))));

    test('whole laps sent twice are neither lost nor doubled', () =>
      forAnyCut(cut =>
        assert.deepEqual(withRepeats(cut, 2000).laps().map(keyOf), [...wholeLaps.keys()]),
      ));

    test('a start in mid-session from a snapshot gives the same order', () =>
      forAnyCut(cut => {
        const records = finishedRecordsOf(type, [...snapshotAt(cut), ...messages.slice(cut)]);
        assertRightFrom(records, cut);
        const fields = ['number', 'position', 'status', 'laps', 'gapMs'];
        assert.deepEqual(
          columns(records.classification(), ...fields),
          columns(whole.classification(), ...fields),
        );
      }));

    test('a start in mid-session without a snapshot keeps the lap numbers', () =>
      forAnyCut(cut => assertRightFrom(finishedRecordsOf(type, messages.slice(cut)), cut)));

    for (const length of [100, 900]) {
      test(`${length} messages lost put no time on the wrong lap`, () =>
        forAnyCut(cut => {
          const resumed = cut + length;
          for (const snapshot of [[], snapshotAt(resumed)]) {
            const records = finishedRecordsOf(type, messages.toSpliced(cut, length, ...snapshot));
            assertRightFrom(records, resumed);
          }
        }));
    }
  });
}
