import assert from 'node:assert/strict';
import {join} from 'node:path';
import {after, test} from 'node:test';
import ICAL from 'ical.js';
import {DATA, needs} from '../../test/support/needs.js';
import {startSeasonBackend} from '../../test/support/season.js';

const {f1c, list, request, close} = await startSeasonBackend();
after(close);

/** The feed's entries by session id, as another library than the writer reads them. */
const entriesOf = async (year, query = '') => {
  const response = await request(`/seasons/${year}/calendar.ics${query}`);
  assert.equal(response.headers.get('content-type'), 'text/calendar; charset=utf-8');
  const calendar = new ICAL.Component(ICAL.parse(await response.text()));
  const entries = calendar.getAllSubcomponents('vevent').map(component => {
    const {uid, summary, sequence, startDate, location} = new ICAL.Event(component);
    const alarms = component
      .getAllSubcomponents('valarm')
      .map(alarm => String(alarm.getFirstPropertyValue('trigger')));
    const status = component.getFirstPropertyValue('status');
    const start = startDate.toJSDate().toISOString();
    return [uid.split('@')[0], {summary, sequence, start, location, status, alarms}];
  });
  return Object.fromEntries(entries);
};

test('a move and a cancellation change the same entry, under a higher sequence', async () => {
  await list(2090, [{place: 'north', day: '03-10'}]);
  const race = async () => (await entriesOf(2090))['2090-north-race'];
  const listed = await race();
  assert.deepEqual([listed.start, listed.alarms], ['2090-03-10T14:00:00.000Z', ['-PT5M']]);

  await f1c('session', 'move', '2090-north-race', '2090-03-10 11:00Z');
  const moved = await race();
  assert.equal(moved.start, '2090-03-10T11:00:00.000Z');
  assert.ok(moved.sequence > listed.sequence);

  await f1c('session', 'cancel', '2090-north-race');
  const {status, alarms, summary, sequence} = await race();
  assert.deepEqual([status, alarms], ['CANCELLED', []]);
  assert.match(summary, /^Cancelled: Race/);
  assert.ok(sequence > moved.sequence);
});

test('an unknown season or session type is refused', async () => {
  assert.equal((await request('/seasons/1901/calendar.ics')).status, 404);
  const response = await request('/seasons/2090/calendar.ics?types=Race,Warmup');
  assert.equal(response.status, 400);
  assert.match((await response.json()).message, /types/);
});

test(
  'a real season has the right instants, in the chosen types and language',
  needs('data'),
  async () => {
    await f1c('import', join(DATA, 'f1db'));
    const all = await entriesOf(2026);
    // Saturday evening in Las Vegas, and the morning on which Europe's clocks go forward.
    assert.equal(all['2026-las-vegas-race'].start, '2026-11-22T04:00:00.000Z');
    assert.equal(all['2026-japan-q'].start, '2026-03-28T06:00:00.000Z');
    assert.equal(all['2026-japan-race'].start, '2026-03-29T05:00:00.000Z');
    assert.match(all['2026-japan-race'].location, /Suzuka/);

    const chosen = await entriesOf(2026, '?types=race,%20Q&lang=ja');
    assert.deepEqual(
      Object.keys(chosen),
      Object.keys(all).filter(id => /-(q|race)$/.test(id)),
    );
    assert.equal(chosen['2026-japan-race'].summary, '決勝 · 日本グランプリ');
    // F1DB has no session times before 2024.
    assert.deepEqual(await entriesOf(2023, '?types=FP1'), {});
  },
);
