import {makeSamples} from '../../test/timing';
import {colours} from '../theme';
import {traceLine, traceLooks} from './traces';

test('the brake is drawn as upright steps, exactly where it changes', () => {
  const {points} = traceLine({samples: makeSamples(90_000)}, 'brake');
  expect(points.map(({x, y}) => `${x}:${y}`).join(' ')).toBe(
    '0:0 2250:0 2250:1 2750:1 2750:0 5000:0',
  );
});

test("the second trace is dashed, and white unless the first's colour is pale", () => {
  const laps = [{driverId: 'a'}, {driverId: 'b'}];
  const secondBeside = colour => traceLooks(laps, id => ({id, code: id, colour}))[1];
  expect(secondBeside('#FF8000')).toMatchObject({colour: colours.white, dashed: true});
  expect(secondBeside('#DEE1E2').colour).not.toBe(colours.white);
});
