import assert from 'node:assert/strict';
import {test} from 'node:test';
import {advanceBattle, listBattles, miniSectorDeltas} from '../../core/battle.js';
import {stewardsAt} from '../../core/moments.js';
import {chaseOf, rejoinOf} from '../../core/pitWall.js';
import {isRace} from '../../core/sessions.js';
import {parseDuration} from '../../core/times.js';
import {
  assertDotsRise,
  carIn,
  frameAt,
  orderIn,
  play,
  withoutPositions,
} from '../../test/support/frames.js';
import {changesOf, otherRecordings, recording} from '../../test/support/recordedFrames.js';
import {columns, officialRows, trueLaps} from '../../test/support/records.js';
import {pitWallAt} from '../../test/support/rejoins.js';
import {median, shareBetween} from './maths.js';

const numbersOf = rows => rows.map(row => Number(row.driverNumber));

const statesOf = ({frames}, number) => changesOf(frames, frame => carIn(frame, number)?.state);

recording('2026-china-sprint', run => {
  test("the final order and gaps are F1DB's", () => {
    const official = officialRows('2026-china', 'sprint-race-results');
    assert.deepEqual(orderIn(run.last), numbersOf(official));
    const gaps = run.last.cars.map(car => car.gapToLeaderMs);
    assert.deepEqual(
      gaps.slice(1),
      official.slice(1).map(row => parseDuration(row.gap?.slice(1))),
    );
  });

  test('all 22 dots move, in the order of the tower', () => {
    const [frame, next] = ['03:15:00', '03:15:01'].map(run.at);
    assert.equal(frame.estimated, false);
    assert.equal(frame.cars.filter(car => carIn(next, car.number).place > car.place).length, 22);
    assert.deepEqual(
      frame.cars,
      frame.cars.toSorted((a, b) => b.place - a.place),
    );
  });

  test('the safety car, the stops under it and the retirements show', () => {
    const frame = run.at('03:25:30');
    assert.deepEqual([frame.flag, frame.lap, frame.totalLaps], ['sc', 14, 19]);
    assert.deepEqual(columns([carIn(frame, 12)], 'path', 'stops'), [['pit', 0]]);
    assert.equal(carIn(run.at('03:26:00'), 12).stops, 1);
    assert.deepEqual(statesOf(run, 27), ['running', 'stopped', 'retired']);
    assert.deepEqual(statesOf(run, 41), ['running', 'stopped', 'retired']);
  });

  test("Russell's tyres age with his laps, though the feed stops counting them", () => {
    assert.deepEqual(columns([carIn(run.last, 63)], 'compound', 'tyreAge'), [['soft', 6]]);
  });

  test('on lap 1, no delta between the first two cars comes from the formation lap', () => {
    const now = run.at('03:04:40');
    const frames = run.frames.filter(({t}) => t > now.t - 200_000 && t <= now.t);
    const deltas = miniSectorDeltas(frames, ...orderIn(now).slice(0, 2));
    assert.ok(deltas.length > 5 && deltas.every(({deltaMs}) => Math.abs(deltaMs) < 1000));
  });

  test('the battle for the lead ends two laps after it was last within 1.5 s', () => {
    const frames = run.frames.filter(({t}) => t >= run.at('03:10:00').t);
    let [battle] = listBattles(frames[0]);
    let lastClose;
    const parted = frames.find(frame => {
      battle = advanceBattle(battle, frame);
      if (frame.cars[1].gapToAheadMs <= 1500) lastClose = frame;
      return battle.end || !battle.numbers.includes(frame.cars[0].number);
    });
    assert.ok(Math.abs(parted.cars[1].place - lastClose.cars[1].place - 2) < 0.1);
  });

  test("the learned outline is within 2% of the circuit's 5,451 m", () => {
    assert.ok(Math.abs(run.track.lengthM / 5451 - 1) < 0.02);
    assert.equal(run.track.miniSectorEnds.length, 24);
  });

  test('with no positions and no ends, every car has a dot near it from lap 1', () => {
    const track = {...run.track, miniSectorEnds: null};
    const {frames} = play({type: 'Sprint', track, messages: withoutPositions(run.messages)});
    assertDotsRise(frames, 0.03);
    const errors = frames
      .filter(frame => frame.lap === 1)
      .flatMap(({t, cars}) =>
        cars
          .filter(car => car.path === 'track')
          .map(({number, place}) => {
            assert.notEqual(place, null);
            return Math.abs(shareBetween(place, carIn(frameAt(run.frames, t), number).place));
          }),
      );
    assert.ok(median(errors) * track.lengthM < 80);
  });
});

recording('2026-australia-race', run => {
  test("the finishers, their laps down and the cars that are out are F1DB's", () => {
    assert.deepEqual(orderIn(run.last), numbersOf(officialRows('2026-australia', 'race-results')));
    assert.deepEqual(
      [87, 11, 18].map(number => carIn(run.last, number).lapsDown),
      [1, 3, 15],
    );
    assert.deepEqual(
      [6, 81, 27].map(number => carIn(run.last, number).state),
      ['retired', 'notStarted', 'notStarted'],
    );
  });

  test('a car that is in its garage at lights out is behind the field at once', () => {
    assert.deepEqual(orderIn(run.at('04:03:27')).slice(-2), [27, 81]);
  });

  test('a car that rejoins from its garage is running again', () => {
    assert.deepEqual(statesOf(run, 18), ['running', 'stopped', 'running', 'finished']);
  });

  test('a car in its garage is shown there, and its visit is no stop', () => {
    const garaged = carIn(run.at('04:35:00'), 14);
    assert.deepEqual(columns([garaged], 'state', 'path', 'gapToAheadMs'), [
      ['stopped', 'garage', null],
    ]);
    assert.deepEqual(
      [14, 18].map(number => carIn(run.last, number).stops),
      [1, 3],
    );
  });

  test("first laps, from the start signal, are within 0.4 s of Jolpica's", () => {
    const laps = run.records.laps().filter(({lap}) => lap === 1);
    assert.equal(laps.length, 20);
    for (const {number, timeMs} of trueLaps('2026-australia-race').filter(({lap}) => lap === 1)) {
      const lap = laps.find(each => each.number === number);
      assert.ok(lap.timeEstimated && Math.abs(lap.timeMs - timeMs) < 400, `car ${number}`);
    }
  });

  test('Antonelli is ahead of Lindblad a minute before this feed says so', () => {
    const order = orderIn(run.at('04:09:45'));
    assert.equal(order.indexOf(41), order.indexOf(12) + 1);
  });

  test('every car that is racing has a dot, from lights out to the flag', () => {
    const racing = run.frames
      .filter(frame => frame.phase === 'running')
      .flatMap(frame => frame.cars)
      .filter(car => car.state === 'running' && car.path === 'track');
    assert.ok(racing.length > 80_000);
    assert.equal(racing.filter(car => car.place === null).length, 0);
  });

  const onLap = (lap, seconds) => run.frames.find(frame => frame.lap === lap).t + seconds * 1000;

  test('each VSC for a stopped car names it, and the race is won in the pits', () => {
    const vscs = run.ofKind('flag').filter(({flag}) => flag === 'vsc');
    assert.deepEqual(
      vscs.map(({numbers}) => numbers),
      [[6], [77], []],
    );
    const outcome = run.ofKind('stopOutcome').find(({numbers}) => numbers.join() === '63,16');
    assert.deepEqual([outcome.cause, outcome.swapped], ['earlier', true]);
  });

  test('on lap 12 a stop under the VSC is cheap, and would have kept Leclerc fourth', () => {
    const [underVsc, underGreen] = [onLap(12, 20), onLap(10, 20)].map(t => {
      const {frame, field} = pitWallAt(run, t);
      return rejoinOf(frame, field, 16);
    });
    assert.equal(underVsc.position, 4);
    assert.ok(underVsc.lossMs < 0.8 * underGreen.lossMs);
  });

  test('Hamilton is gaining on Leclerc on lap 54, and faster by lap 57', () => {
    const [early, late] = [54, 57].map(lap => {
      const {frame, field} = pitWallAt(run, onLap(lap, 60));
      return chaseOf(frame, field, carIn(frame, 16), carIn(frame, 44));
    });
    assert.deepEqual(early.numbers, [44, 16]);
    assert.ok(early.gainMs > 150);
    assert.ok(late.gainMs > early.gainMs);
  });
});

recording('2025-miami-sprint', run => {
  test('through the red flag and the wait for the rain, the sprint has not started', () => {
    const heads = columns(['16:05:00', '16:28:00', '16:28:10'].map(run.at), 'phase', 'flag', 'lap');
    assert.deepEqual(heads, [
      ['notStarted', 'red', null],
      ['notStarted', 'green', null],
      ['running', 'green', 1],
    ]);
  });

  test('of 20 cars all move but Leclerc, who crashed on the way to the grid', () => {
    const [frame, next] = ['16:40:00', '16:40:01'].map(run.at);
    const still = frame.cars.filter(car => !(carIn(next, car.number).place > car.place));
    assert.deepEqual([frame.cars.length, frame.estimated], [20, true]);
    assert.deepEqual(columns(still, 'number', 'state'), [[16, 'notStarted']]);
  });

  test('the race starts on lap 3, and Verstappen finishes with 10 s to come', () => {
    assert.equal(run.ofKind('firstLap')[0].lap, 3);
    assert.equal(stewardsAt(run.timeline.moments).get(1).penaltyMs, 10_000);
  });

  test('the safety car leads until the standing start, though timing calls the track clear', () => {
    const frames = ['16:29:00', '16:31:00', '16:34:00', '16:34:40'].map(run.at);
    assert.deepEqual(columns(frames, 'ledOut').flat(), [true, true, true, false]);
    assert.deepEqual(
      frames.map(frame => listBattles(frame).length > 0),
      [false, false, false, true],
    );
  });
});

recording('fastf1-2026-japan-race-end.txt', run => {
  test('joined after the flag, cars have finished, on the last lap and with their final gaps', () => {
    const secondPlace = ({lap, totalLaps, cars: [, car]}) =>
      `${lap}/${totalLaps} ${car.state} ${car.gapToLeaderMs}`;
    assert.deepEqual(changesOf(run.frames, secondPlace), ['53/53 finished 13722']);
  });
});

recording('fastf1-2025-sao-paulo-sprint-joined-late.txt', run => {
  test("joined with no snapshot, the top ten are F1DB's, and cars that crashed before are out", () => {
    const official = numbersOf(officialRows('2025-sao-paulo', 'sprint-race-results'));
    assert.deepEqual(orderIn(run.last).slice(0, 10), official.slice(0, 10));
    assert.deepEqual(
      [81, 43].map(number => carIn(run.last, number).state),
      ['retired', 'retired'],
    );
  });

  test('the restart is no start, and a car that unlapped itself neither leads nor has stopped', () => {
    assert.deepEqual(orderIn(run.at('14:37:00')).slice(0, 4), [4, 12, 63, 1]);
    assert.deepEqual(['start', 'leadChange', 'notStarted'].flatMap(run.ofKind), []);
    assert.deepEqual(statesOf(run, 27), ['running', 'finished']);
  });
});

const assertTimeIsNear = (run, eventId) => {
  const [{time}] = officialRows(eventId, 'race-results');
  assert.ok(Math.abs(run.records.classification()[0].time - parseDuration(time)) < 100);
};

recording('2026-austria-race.ndjson', run => {
  test('a retirement into the garage is no stop', () => {
    assert.deepEqual(
      columns(
        [11, 77].map(number => carIn(run.last, number)),
        'state',
        'stops',
      ),
      [
        ['retired', 0],
        ['retired', 0],
      ],
    );
  });

  test('a new set that the feed is slow to name is unknown, and not the old one', () => {
    const compounds = ['13:52:00', '13:56:00', '13:58:00'].map(
      time => carIn(run.at(time), 6).compound,
    );
    assert.deepEqual(compounds, ['medium', null, 'hard']);
  });

  test('the race time is right, though the flag is signalled late', () =>
    assertTimeIsNear(run, '2026-austria'));

  test('a car that passes one in the pit lane keeps its own gap', () => {
    assert.ok(carIn(run.at('13:50:42'), 31).gapToLeaderMs > 100_000);
  });
});

recording('2026-miami-race', run => {
  test('a car that is recovered over the timing loops stays retired', () => {
    assert.deepEqual(statesOf(run, 6), ['running', 'stopped', 'retired']);
  });

  test('a stop has its stationary time', () => {
    const [stop] = run.records.pitStops().filter(({number}) => number === 3);
    assert.deepEqual(stop, {number: 3, lap: 6, durationMs: 22_547, stationaryMs: 2400});
  });
});

recording('2025-mexico-race', run => {
  test('all three penalties are served', () => {
    assert.deepEqual(
      run.ofKind('served').map(({numbers, penalty, lap}) => [...numbers, penalty, lap]),
      [
        [44, 'time', 23],
        [55, 'time', 46],
        [55, 'driveThrough', 56],
      ],
    );
  });

  test('Sainz is not passed as he spins out, and is classified', () => {
    assert.deepEqual(
      run.ofKind('pass').filter(({lap, numbers}) => lap > 66 && numbers[1] === 55),
      [],
    );
    assert.equal(run.records.classification().find(({number}) => number === 55).status, 'Finished');
  });
});

recording('2024-great-britain-race', run => {
  test('the rain comes and goes', () => {
    const spells = changesOf(run.frames, ({weather}) => (weather?.rain ? 'wet' : 'dry'));
    assert.ok(spells.length > 2 && spells.at(-1) === 'dry');
  });

  test('the rain is told, and nothing is forecast while it changes the track', () => {
    const [{t, raining}] = run.ofKind('rain');
    assert.equal(raining, true);
    assert.equal(pitWallAt(run, t + 60_000).field, null);
  });
});

recording('winner-demoted-after-flag', run => {
  test('the order and gaps stand while timing goes on through the cool-down lap', () => {
    const since = run.frames.filter(({t}) => t >= run.at('08:44:50').t);
    const towerOf = ({cars}) => columns(cars, 'number', 'gapToLeaderMs').join(' ');
    assert.deepEqual(changesOf(since, towerOf), ['1,0 4,13773 11,19160']);
  });
});

recording('cool-down-lap-passes.txt', run => {
  test('with no status the race still ends, and a penalty after the flag applies', () => {
    assert.deepEqual([run.last.phase, orderIn(run.last)], ['finished', [1, 16, 63, 11, 4]]);
  });
});

recording('lap-one-crash', run => {
  test('cars that crash before any sector line did start', () => {
    assert.deepEqual(columns(run.records.classification().slice(1), 'number', 'status'), [
      [31, 'DNF'],
      [35, 'DNF'],
    ]);
  });
});

recording('phantom-tyres-and-cars.jsonl', run => {
  test('tyres listed with no stop are not fitted, and a course car is not in the race', () => {
    assert.deepEqual(columns(run.at('05:04:00').cars, 'number', 'compound'), [
      [1, 'hard'],
      [4, 'hard'],
    ]);
  });
});

otherRecordings(isRace);
