import fc from 'fast-check';
import {roundTicks} from './chartScale';

test('ticks are round', () => {
  expect(roundTicks(0, 58, 6)).toEqual([0, 10, 20, 30, 40, 50]);
  expect(roundTicks(1, 1, 6)).toEqual([1]);
});

test('ticks lie on the axis, and there are never too many or none', () => {
  fc.assert(
    fc.property(
      fc.nat(10_000),
      fc.nat(10_000),
      fc.integer({min: 3, max: 8}),
      (low, span, count) => {
        const ticks = roundTicks(low, low + span, count);
        expect(ticks[0]).toBeGreaterThanOrEqual(low);
        expect(ticks.at(-1)).toBeLessThanOrEqual(low + span);
        expect(ticks.length).toBeLessThanOrEqual(count + 1);
      },
    ),
    {seed: 1},
  );
});
