import fc from 'fast-check';
import {qualifyingGroups, segmentBests} from './classification';

const field = (cars, inQ2) =>
  Array.from({length: cars}, (_, index) => ({
    position: index + 1,
    q1Ms: 92_000 + index,
    q2Ms: index < inQ2 ? 91_000 + index : null,
    q3Ms: index < 10 ? 90_000 + index : null,
  }));

const sizesOf = results => qualifyingGroups(results).map(group => group.results.length);

test('five of 20 cars go out in each segment, and six of 22', () => {
  expect(sizesOf(field(20, 15))).toEqual([10, 5, 5]);
  expect(sizesOf(field(22, 16))).toEqual([10, 6, 6]);
});

test('a driver who went through and set no time is above the cut', () => {
  const results = field(20, 15);
  results[9].q3Ms = null;
  results[14].q2Ms = null;
  expect(sizesOf(results)).toEqual([10, 5, 5]);
});

test('a driver demoted to the first segment after running in the second moves no line', () => {
  const results = field(22, 15);
  results[18].q2Ms = 91_011;
  expect(sizesOf(results)).toEqual([10, 6, 6]);
});

test('a disqualification moves nobody into Q3, and holds no fastest time', () => {
  const [disqualified, ...rest] = field(22, 16);
  const results = [
    ...rest.map(row => ({...row, position: row.position - 1})),
    {...disqualified, position: null},
  ];
  expect(sizesOf(results)).toEqual([9, 6, 6, 1]);
  expect(segmentBests(results)).toEqual([92_001, 91_001, 90_001]);
});

test('whatever times are missing, the groups hold every row once and in order', () => {
  const time = fc.option(fc.integer({min: 60_000, max: 120_000}));
  const rows = fc.array(fc.record({q1Ms: time, q2Ms: time, q3Ms: time}), {
    maxLength: 26,
    size: 'max',
  });
  fc.assert(
    fc.property(rows, times => {
      const results = times.map((row, index) => ({...row, position: index + 1}));
      expect(qualifyingGroups(results).flatMap(group => group.results)).toEqual(results);
    }),
    {seed: 1},
  );
});
