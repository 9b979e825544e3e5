import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {bestLap, inSegment, Q_SEGMENTS} from '../../../core/laps.js';
import {isQualifying, isRace} from '../../../core/sessions.js';
import {parseDuration} from '../../../core/times.js';
import {needs} from '../../../test/support/needs.js';
import {
  assertFitsSchemas,
  columns,
  finishedRecordsOf,
  officialRows,
  recordedMessages,
  trueLaps,
} from '../../../test/support/records.js';

const RESULT_FILES = {
  FP1: 'free-practice-1-results',
  SQ: 'sprint-qualifying-results',
  Sprint: 'sprint-race-results',
  Q: 'qualifying-results',
  Race: 'race-results',
};

const session = (path, eventId, type) => {
  const read = async (withheld = /^(CarData|Position)$/) => {
    const messages = [];
    for (const message of await recordedMessages(path)) {
      if (!withheld.test(message.topic)) messages.push(message);
    }
    return finishedRecordsOf(type, messages);
  };
  let whole;
  const official = () => officialRows(eventId, RESULT_FILES[type]);
  return {path, type, read, official, records: () => (whole ??= read())};
};

const china = session('recordings/2026-china-sprint', '2026-china', 'Sprint');
const australia = session('recordings/2026-australia-race', '2026-australia', 'Race');
const miami = session('recordings/2025-miami-sprint', '2025-miami', 'Sprint');
const mexico = session('recordings/2025-mexico-qualifying', '2025-mexico', 'Q');
const shanghai = session('recordings/2024-china-sprint-qualifying', '2024-china', 'SQ');
const baku = session('recordings/2023-azerbaijan-qualifying', '2023-azerbaijan', 'Q');
const britain = session('recordings/2024-great-britain-practice-1', '2024-great-britain', 'FP1');
const live = (name, ...rest) => session(`recorder-formats/${name}`, ...rest);
const imola = live('undercut-2024-emilia-romagna-qualifying', '2024-emilia-romagna', 'Q');
const britainLate = live('undercut-2024-great-britain-practice-1', '2024-great-britain', 'FP1');
const japanEnd = live('fastf1-2026-japan-race-end.txt', '2026-japan', 'Race');
const brazilLate = live('fastf1-2025-sao-paulo-sprint-joined-late.txt', '2025-sao-paulo', 'Sprint');
const qatarStart = live('fastf1-2023-qatar-sprint-start.txt', '2023-qatar', 'Sprint');
const monacoPart = live('signalr-2023-monaco-practice-2.txt', '2023-monaco', 'FP2');

const WHOLE = [china, australia, miami, mexico, shanghai, baku, britain, imola];
const TO_THE_END = [...WHOLE, britainLate, japanEnd];

const ofCar = (rows, number) => rows.filter(row => row.number === Number(number));
const bestMs = laps => bestLap(laps)?.timeMs ?? null;
const numbersOf = rows => rows.map(row => Number(row.number ?? row.driverNumber));

describe('records of real sessions', needs('data'), () => {
  for (const {path, records} of [...TO_THE_END, brazilLate, qatarStart, monacoPart]) {
    test(`${path}: every record fits its schema, and no lap is doubled`, async () => {
      const kept = await records();
      assertFitsSchemas(kept);
      const keys = columns(kept.laps(), 'number', 'lap').map(String);
      assert.ok(keys.length > 0);
      assert.equal(new Set(keys).size, keys.length);
      assert.equal(kept.isCancelled(), false);
    });
  }

  for (const {path, records, official} of WHOLE) {
    test(`${path}: lap counts are F1DB's`, async () => {
      const laps = (await records()).laps();
      for (const row of official()) {
        assert.equal(ofCar(laps, row.driverNumber).length, Number(row.laps), row.driverId);
      }
    });
  }

  for (const {path, type, records, official} of TO_THE_END.filter(each => !isRace(each.type))) {
    test(`${path}: best counting laps are F1DB's`, async () => {
      const laps = (await records()).laps();
      for (const row of official()) {
        for (const segment of isQualifying(type) ? Q_SEGMENTS : [null]) {
          const own = inSegment(ofCar(laps, row.driverNumber), segment);
          const expected = parseDuration(row[segment?.toLowerCase() ?? 'time']);
          assert.equal(bestMs(own), expected, `${row.driverId} ${segment}`);
        }
      }
    });
  }

  for (const {path, type, records, official} of TO_THE_END.filter(each => each !== miami)) {
    test(`${path}: the provisional classification is F1DB's`, async () => {
      const rows = (await records()).classification();
      assert.deepEqual(numbersOf(rows), numbersOf(official()));
      official().forEach((expected, index) => {
        const row = rows[index];
        assert.equal(String(row.position ?? row.status), expected.position);
        assert.equal(row.laps, Number(expected.laps));
        const time = parseDuration(expected.q3 ?? expected.q2 ?? expected.q1 ?? expected.time);
        assert.ok(Math.abs(row.time - time) <= (isRace(type) ? 15 : 0), expected.driverId);
        if (expected.gap) assert.equal(row.gapMs, parseDuration(expected.gap.slice(1)));
      });
    });
  }

  for (const {path, records} of [china, mexico, australia]) {
    test(`${path}: laps equal the reference from lap 2`, async () => {
      const laps = (await records()).laps();
      const trusted = trueLaps(path.split('/')[1]).filter(row => row.lap > 1 && row.accurate !== 0);
      assert.ok(trusted.length > 100);
      for (const {accurate, topSpeedKph, deleted, ...expected} of trusted) {
        const lap = ofCar(laps, expected.number).find(each => each.lap === expected.lap);
        assert.deepEqual(lap, {...lap, ...expected, deleted: Boolean(deleted ?? lap.deleted)});
      }
    });
  }

  for (const {path, records} of [china, australia, miami, brazilLate, qatarStart]) {
    test(`${path}: every lap has one car in each position`, async () => {
      const laps = (await records()).laps().filter(lap => lap.position);
      const leaders = laps.filter(lap => lap.position === 1);
      assert.ok(leaders.length > 0);
      for (const {lap} of leaders) {
        const positions = laps.filter(each => each.lap === lap).map(each => each.position);
        assert.deepEqual(
          positions.toSorted((a, b) => a - b),
          positions.map((_, index) => index + 1),
        );
      }
    });
  }

  test("the China sprint's last lap is in F1DB's order, after a safety car from lap 13", async () => {
    const kept = await china.records();
    const lastLaps = kept
      .laps()
      .filter(({lap}) => lap === 19)
      .sort((a, b) => a.position - b.position);
    assert.deepEqual(numbersOf(lastLaps), numbersOf(china.official()).slice(0, 19));
    const {flags, startT, roster} = kept.header();
    assert.deepEqual(
      columns(
        flags.filter(({fromLap}) => fromLap),
        'flag',
        'fromLap',
        'toLap',
      ),
      [
        ['yellow', 1, 1],
        ['yellow', 13, 13],
        ['sc', 13, 16],
      ],
    );
    assert.equal(startT, Date.parse('2026-03-14T03:03:53.832Z'));
    assert.deepEqual(columns(ofCar(roster, 63), 'code', 'name', 'colour', 'gridPosition'), [
      ['RUS', 'George Russell', '#00D7B6', 1],
    ]);
  });

  for (const [topics, withheld, toleranceMs] of [
    ['the pit topics', /^$/, 99],
    ['pit entries and exits alone', /^Pit/, 500],
  ]) {
    test(`Australia has F1DB's 30 stops from ${topics}`, async () => {
      const stops = (await australia.read(withheld)).pitStops();
      assert.equal(stops.length, 30);
      for (const row of officialRows('2026-australia', 'pit-stops')) {
        const stop = ofCar(stops, row.driverNumber).find(({lap}) => lap === Number(row.lap));
        assert.ok(Math.abs(stop.durationMs - parseDuration(row.time)) <= toleranceMs, row.driverId);
      }
    });
  }

  test('a pit lane time reported late and without its lap is exact', async () => {
    const stops = ofCar((await australia.records()).pitStops(), 14);
    assert.deepEqual(stops, [{number: 14, lap: 11, durationMs: 25895, stationaryMs: 10_000}]);
  });

  test('laps down, NC, DNF and DNS in the provisional result of Australia', async () => {
    const rows = (await australia.records()).classification();
    const named = [87, 11, 18, 14, 81, 27].flatMap(number => ofCar(rows, number));
    assert.deepEqual(columns(named, 'position', 'status', 'laps', 'lapsDown'), [
      [7, 'Finished', 57, 1],
      [16, 'Finished', 55, 3],
      [null, 'NC', 43, 15],
      [null, 'DNF', 21, 0],
      [null, 'DNS', 0, 0],
      [null, 'DNS', 0, 0],
    ]);
  });

  test("each driver's fastest lap in Australia is F1DB's", async () => {
    const kept = await australia.records();
    const official = officialRows('2026-australia', 'fastest-laps');
    for (const row of official) {
      assert.equal(bestMs(ofCar(kept.laps(), row.driverNumber)), parseDuration(row.time));
    }
    const fastest = kept.classification().filter(row => row.fastestLap);
    assert.deepEqual(numbersOf(fastest), numbersOf(official.slice(0, 1)));
  });

  test('Albon is 4th in the recording, with only the penalties given in the race', async () => {
    const rows = (await miami.records()).classification();
    const named = [23, 1].flatMap(number => ofCar(rows, number));
    assert.deepEqual(columns(named, 'position', 'gapMs'), [
      [4, 2522],
      [17, 12059],
    ]);
    assert.equal(rows[0].time, null, 'a start from the pit lane has no known race time');
  });

  test('stints begin at the stop, although the feed has their lengths wrong', async () => {
    const stints = ofCar((await miami.records()).stints(), 4);
    assert.deepEqual(columns(stints, 'compound', 'fromLap', 'toLap'), [
      ['intermediate', 1, 14],
      ['soft', 15, 18],
    ]);
  });

  test('runs on one set are one stint, also in a recording that began late', async () => {
    for (const {records} of [britain, britainLate]) {
      const stints = ofCar((await records()).stints(), 1);
      assert.deepEqual(columns(stints, 'compound', 'fromLap', 'toLap', 'startAge'), [
        ['hard', 1, 8, 0],
        ['medium', 9, 13, 0],
        ['hard', 14, 25, 8],
      ]);
    }
  });

  test("Norris's pole lap in Shanghai is reinstated, and the one before stays deleted", async () => {
    const laps = ofCar((await shanghai.records()).laps(), 4).slice(10, 12);
    assert.deepEqual(columns(laps, 'timeMs', 'deleted'), [
      [120863, true],
      [117940, false],
    ]);
  });

  test('a race joined under a red flag with no snapshot ranks every car that ran on', async () => {
    const kept = await brazilLate.records();
    // Lawson's penalty came after the recording's end.
    const unpunished = ([number]) => number !== 30;
    const expected = brazilLate.official().map(row => [Number(row.driverNumber), Number(row.laps)]);
    assert.deepEqual(
      columns(kept.classification(), 'number', 'laps').filter(unpunished),
      expected.slice(0, 18).filter(unpunished),
    );
    assert.equal(kept.header().startT, null);
    assert.deepEqual(kept.pitStops(), []);
  });

  test('a recording that ends early has no classification', async () => {
    for (const {records} of [qatarStart, monacoPart]) {
      assert.equal((await records()).classification(), null);
    }
  });
});
