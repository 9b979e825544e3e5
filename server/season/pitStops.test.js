import assert from 'node:assert/strict';
import {test} from 'node:test';
import {raceRows, startSeasonBackend} from '../../test/support/season.js';
import {markChanged} from '../db/meta.js';
import {saveCars, saveRecordingRow} from '../recordings/storage.js';

test('the earlier pit-lane time is from the last race whose stops a dataset or recording has', async t => {
  const backend = await startSeasonBackend();
  t.after(() => backend.close());
  const race = {place: 'norway', day: '05-10', results: raceRows()};
  const earlierMs = async () => (await backend.event('2022-norway')).earlierPitLaneMs;
  const stops = ['20.000', '21.000', '31:00.000'].map((time, index) => ({
    driverId: 'ana-aho',
    lap: 9 * (index + 1),
    time,
  }));
  await backend.list(2020, [race], {'data/seasons/2020/races/01-norway/pit-stops.yml': stops});
  for (const year of [2021, 2022]) await backend.list(year, [race]);
  assert.equal(await earlierMs(), 20_500);

  await backend.db.transaction(async tx => {
    const pitStops = [{lap: 12, durationMs: 23_400}];
    await saveRecordingRow(tx, '2021-norway-race', {final: true});
    await saveCars(tx, '2021-norway-race', [{number: 7, laps: [], stints: [], pitStops}]);
    await markChanged(tx);
  });
  assert.equal(await earlierMs(), 23_400);
});
