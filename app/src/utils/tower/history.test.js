import {stintsOf} from './history';

const stop = (lap, oldCompound, compound) => ({
  t: lap,
  lap,
  kind: 'pitStop',
  numbers: [1],
  oldCompound,
  compound,
});
const red = lap => ({t: lap, lap, kind: 'flag', flag: 'red', numbers: []});
const stints = (moments, compound) =>
  stintsOf(moments, {number: 1, compound, laps: 30}).map(each => Object.values(each).join(' '));

test('new tyres begin a stint, even of the same compound, and a drive-through does not', () => {
  const moments = [stop(10, 'hard', 'hard'), stop(15, 'hard', null)];
  expect(stints(moments, 'hard')).toEqual(['hard 1 10', 'hard 11 30']);
});

test('tyres that were taken off under a red flag are unknown, unless a stop had fitted them', () => {
  expect(stints([red(8)], 'hard')).toEqual([' 1 8', 'hard 9 30']);
  expect(stints([stop(4, 'soft', 'medium'), red(8)], 'hard')).toEqual([
    'soft 1 4',
    'medium 5 8',
    'hard 9 30',
  ]);
});
