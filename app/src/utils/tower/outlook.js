/* What is forecast at the playhead. The sums are core/pitWall.js's. */
import {
  canForecast,
  CAUGHT_MS,
  chaseOf,
  fightsToCome,
  forecastField,
  rejoinOf,
} from '../../../../core/pitWall';
import {isRace} from '../../../../core/sessions';

// Further off than this, a stop will usually come first.
const FIGHTS_WITHIN_LAPS = 10;
const NOTHING = {fights: [], rejoin: null, chases: []};
const made = new WeakMap();

/** Made once for each timeline and flag, which is every ten seconds or so and not for each frame. */
const fieldOf = (frame, timeline, earlierPitLaneMs) => {
  if (made.get(timeline)?.flag !== frame.flag) {
    const field = forecastField(timeline, frame, earlierPitLaneMs);
    const fights = fightsToCome(frame, field).filter(
      ({lap}) => lap - frame.lap <= FIGHTS_WITHIN_LAPS,
    );
    made.set(timeline, {flag: frame.flag, field, fights});
  }
  return made.get(timeline);
};

const isStillToCome = ({numbers, position}, {cars}) => {
  const [target, chaser] = cars.slice(position - 1);
  return (
    chaser?.number === numbers[0] &&
    target.number === numbers[1] &&
    chaser.gapToAheadMs > CAUGHT_MS &&
    [target, chaser].every(car => car.path === 'track')
  );
};

/**
 * `fights` to come in the whole field and, for the `chosen` car, its `rejoin` after a stop and its
 * `chases` with its neighbours and the `reference` car.
 */
export const outlookAt = (frame, timeline, {chosen, reference, earlierPitLaneMs}) => {
  if (!isRace(timeline.type) || !canForecast(frame, timeline)) return NOTHING;
  const {field, fights} = fieldOf(frame, timeline, earlierPitLaneMs);
  const outlook = {...NOTHING, fights: fights.filter(fight => isStillToCome(fight, frame))};
  const racing = frame.cars.filter(car => car.state === 'running');
  const rank = racing.findIndex(car => car.number === chosen);
  if (rank < 0) return outlook;

  const others = [racing.find(car => car.number === reference), racing[rank - 1], racing[rank + 1]];
  const chases = [...new Set(others)]
    .filter(other => other && other !== racing[rank])
    .map(other => chaseOf(frame, field, racing[rank], other))
    .filter(chase => chase?.gapMs > CAUGHT_MS);
  return {...outlook, rejoin: rejoinOf(frame, field, chosen), chases};
};

/** Tower rows that say whether each car is `closing`, and its gap to the `reference` car. */
export const withOutlook = (rows, {fights}, reference) => {
  const datum = rows.find(row => row.number === reference);
  if (!datum && fights.length === 0) return rows;
  const gapOf = ({gapToLeaderMs}) =>
    gapToLeaderMs === null || datum.gapToLeaderMs === null
      ? null
      : gapToLeaderMs - datum.gapToLeaderMs;
  return rows.map(row => {
    const closing = fights.some(({numbers}) => numbers[0] === row.number);
    const marked = closing ? {...row, closing} : row;
    return datum ? {...marked, toReferenceMs: row === datum ? null : gapOf(row)} : marked;
  });
};
