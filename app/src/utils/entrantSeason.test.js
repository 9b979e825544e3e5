import {withoutLockedQualifying} from './entrantSeason';

test('a hidden qualifying is left out of its round and of the head-to-head', () => {
  const roundOf = eventId => ({eventId, cars: [{qualifying: {position: 1}}]});
  const whole = {rounds: ['2026-china', '2026-japan'].map(roundOf), duels: [{qualifying: [2, 0]}]};
  const sessions = [{eventId: '2026-japan', type: 'Race', gridLock: '2026-japan-q'}];
  const {rounds, duels} = withoutLockedQualifying(whole, {events: [{sessions}]});
  expect(rounds.map(({cars}) => cars[0].qualifying)).toEqual([{position: 1}, null]);
  expect(duels).toEqual([{qualifying: null}]);
});
