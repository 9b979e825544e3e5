import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {Refusal} from '../../errors.js';
import {parseTypedTime} from './typedTime.js';

const SESSION = {season: 2026, current: '2026-03-15T05:00:00.000Z', now: Date.parse('2026-03-01')};
const read = text => parseTypedTime(text, SESSION);

test('one instant can be typed in many ways', () => {
  for (const text of [
    '2026-03-15T07:00Z',
    '2026-03-15T07:00:00.000Z',
    '2026-03-15T15:00:00+0800',
    '2026-03-15 02:00 −05:00',
    '2026/3/15 12:45 UTC+5:45',
    '15.03.2026 08.00 Europe/Berlin',
    '3/15/2026 3:00 AM America/New_York',
    '15/03/2026 8h00 GMT+1',
    '15-Mar-2026 07:00 utc',
    'Sun, 15 Mar 2026 07:00:00 GMT',
    'Sun Mar 15 07:00:00 UTC 2026',
    'Sunday the 15th of March at 3 p.m. Asia/Shanghai',
    '12am March 15, 2026 America/Los_Angeles',
    '２０２６-03-15 07:00 Z',
    '07:00 15 March 2026 UTC',
    '2026-03-15 07:00 (UTC)',
    '15:00 +08',
  ]) {
    assert.equal(read(text), '2026-03-15T07:00:00.000Z', text);
  }
});

test('what could mean two instants, or none, is refused with the cause', () => {
  for (const [text, cause] of [
    ['2026-03-15 15:00', /circuit's time, yours or UTC/],
    ['2026-03-15 15:00 CST', /"cst", which names no single time zone/],
    ['2026-03-15 15:00 Asia/Atlantis', /unknown time zone/],
    ['2026-03-15 15:00 +19:00', /which no place uses/],
    ['2026-03-15T15:00Z Asia/Shanghai', /two time zones/],
    ['04/05/2026 15:00Z', /day or the month first/],
    ['15/03/26 15:00Z', /four digits/],
    ['2026-02-30 15:00Z', /not on the calendar/],
    ['2026-03-15 25:00Z', /no time of day/],
    ['2026-03-15', /no time of day/],
    ['Monday 15 March 15:00Z', /wrong weekday/],
    ['2026-03-29 01:30 Europe/London', /is skipped/],
    ['2026-10-25 01:30 Europe/London', /comes twice/],
    ['23:00Z', /either of two days/],
    ['1 February 15:00Z', /add the year/],
  ]) {
    assert.throws(() => read(text), cause, text);
  }
});

test('any instant, written for any zone, is read back or called ambiguous', () => {
  const minutes = fc.integer({min: 0, max: 365 * 24 * 60});
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const locales = fc.constantFrom('en-GB', 'en-US');
  const styles = fc.constantFrom('medium', 'long', 'full');
  fc.assert(
    fc.property(minutes, zones, locales, styles, (minute, timeZone, locale, dateStyle) => {
      const instant = new Date(Date.UTC(2026, 0, 1, 0, minute));
      const local = instant.toLocaleString(locale, {timeZone, dateStyle, timeStyle: 'short'});
      try {
        assert.equal(read(`${local} ${timeZone}`), instant.toISOString());
      } catch (error) {
        assert.match(error.message, /comes twice/);
      }
    }),
    {seed: 5, numRuns: 500},
  );
});

test('any jumble of date parts gives an instant or a refusal', () => {
  const parts = '2026 03 15 99 0 - / . : T Z + pm March Sun UTC Asia/Tokyo 07:00 2026-03-15';
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(' ', ...parts.split(' '))}), text => {
      try {
        assert.match(read(text), /^\d{4}-.*Z$/);
      } catch (error) {
        assert.ok(error instanceof Refusal, error);
      }
    }),
    {seed: 6, numRuns: 3000},
  );
});
