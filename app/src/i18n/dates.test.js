import {region, resetRegion} from '../../test/fakeLocalize';
import {formatAge, formatDate} from './dates';

beforeEach(resetRegion);

test.each([
  ['America/Los_Angeles', 'Sat 20:00'],
  ['Europe/Berlin', 'Sun 05:00'],
  ['Asia/Kathmandu', 'Sun 09:45'],
])('the 2026 Las Vegas race in %s is at %s', (timeZone, shown) => {
  region.timeZone = timeZone;
  expect(formatDate('2026-11-22T04:00:00Z', 'weekdayTime')).toBe(shown);
});

test("times follow the phone's 12-hour clock, and a bare date is the same day everywhere", () => {
  Object.assign(region, {languageTag: 'en-US', timeZone: 'America/Los_Angeles', clock24: false});
  expect(formatDate('2026-11-22T04:00:00Z', 'time')).toMatch(/^8:00\sPM$/);
  expect(formatDate('2026-11-22', 'date')).toBe('Nov 22');
});

test('an age is given in its largest whole unit', () => {
  expect([59_000, 60_000, 7_200_000, 86_400_000 * 21].map(formatAge)).toEqual([
    'moments ago',
    '1 minute ago',
    '2 hours ago',
    '21 days ago',
  ]);
});
