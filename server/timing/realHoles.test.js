import assert from 'node:assert/strict';
import {test} from 'node:test';
import {timingAt} from '../../test/support/feed.js';
import {carIn, play} from '../../test/support/frames.js';
import {needs} from '../../test/support/needs.js';
import {recordingNamed} from '../../test/support/recordings.js';
import {columns, finishedRecordsOf, recordsOf} from '../../test/support/records.js';

const HOLE_MS = 120_000;
const FACTS = ['timeMs', 's1Ms', 's2Ms', 's3Ms', 'position', 'pitIn', 'pitOut'];

const withHole = (messages, from) => {
  const to = from + HOLE_MS;
  const {topics} = recordsOf(
    'Race',
    messages.filter(({time}) => time < to),
  );
  return [
    ...messages.filter(({time}) => time < from),
    ...Object.entries(topics).map(([topic, data]) => ({topic, data, time: to, snapshot: true})),
    ...messages.filter(({time}) => time >= to),
  ];
};

const compoundOn = (stints, {number, lap}) =>
  stints.findLast(stint => stint.number === number && stint.fromLap <= lap)?.compound;

const assertInventsNothing = (holed, whole) => {
  const laps = new Map(whole.laps().map(lap => [`${lap.number} ${lap.lap}`, lap]));
  const [stints, trueStints] = [holed.stints(), whole.stints()];
  for (const lap of holed.laps().filter(each => !each.timeEstimated)) {
    const key = `${lap.number} ${lap.lap}`;
    const known = FACTS.filter(fact => lap[fact]);
    assert.deepEqual(columns([lap], ...known), columns([laps.get(key)], ...known), key);
    assert.equal(compoundOn(stints, lap), compoundOn(trueStints, lap), key);
  }
};

for (const [name, during, times] of [
  [
    '2026-australia-race',
    'the start and two rounds of stops',
    ['04:02:50', '04:19:30', '04:29:58'],
  ],
  ['2024-great-britain-race', 'the stops for rain', ['14:44:50']],
]) {
  test(
    `${name}: after a hole in ${during}, all that is known is right`,
    needs('data'),
    async () => {
      const all = await timingAt(recordingNamed(name).path);
      const instantOf = time =>
        Date.parse(`${new Date(all[0].time).toISOString().slice(0, 11)}${time}Z`);
      const messages = all.filter(({time}) => time < instantOf(times.at(-1)) + 3 * HOLE_MS);
      const whole = play({type: 'Race', messages});
      for (const time of times.slice(0, -1)) {
        assertInventsNothing(
          finishedRecordsOf('Race', withHole(messages, instantOf(time))),
          whole.records,
        );
      }

      const holed = play({type: 'Race', messages: withHole(messages, instantOf(times.at(-1)))});
      assertInventsNothing(holed.records, whole.records);
      const towerOf = cars => columns(cars, 'number', 'lap', 'stops', 'compound', 'tyreAge');
      const racing = whole.frames.at(-1).cars.filter(({state}) => state === 'running');
      assert.deepEqual(
        towerOf(racing.map(({number}) => carIn(holed.frames.at(-1), number))),
        towerOf(racing),
      );
    },
  );
}
