import {coloursOf, isOnFastLap} from './fastLap.js';
import {addBestLapGaps, addRaceGaps} from './gaps.js';
import {isLeftBehind, noteFinishers, stateOf} from './states.js';

const byProgress = (a, b) => b.laps - a.laps || a.lineAt - b.lineAt || 0;
const byBestLap = (a, b) => (a.bestLapMs ?? Infinity) - (b.bestLapMs ?? Infinity) || 0;

/**
 * The feed's order. It sends a position only when that changes, so without a snapshot some cars
 * have none: they fill the free positions on merit.
 */
const orderOf = ({cars, session}) => {
  const byMerit = session.isRace ? byProgress : byBestLap;
  const all = [...cars.values()];
  const unplaced = all.filter(car => !car.position).sort(byMerit);
  const placed = all.filter(car => car.position);
  const order = [];
  for (const car of placed.sort((a, b) => a.position - b.position || byMerit(a, b))) {
    while (unplaced.length > 0 && order.length + 1 < car.position) order.push(unplaced.shift());
    order.push(car);
  }
  return order.concat(unplaced);
};

const lapOf = (car, session) => {
  const laps = car.laps ?? 0;
  // In races the feed counts laps done, and otherwise laps begun.
  return session.isRace && !car.finishedOn && session.phase !== 'notStarted' ? laps + 1 : laps;
};

const rowOf = (car, {session, layout}) => ({
  number: car.number,
  place: null,
  path: car.inPit ? 'pit' : 'track',
  state: car.state,
  lap: car.state === 'notStarted' ? 0 : lapOf(car, session),
  miniSector: car.way.miniSector,
  gapToAheadMs: null,
  gapToLeaderMs: null,
  lapsDown: 0,
  lastLapMs: car.lastLapMs,
  bestLapMs: car.bestLapMs,
  compound: car.compound,
  tyreAge: car.tyreAge,
  stops: car.stops,
  onFastLap: false,
  segments: session.isRace ? [] : coloursOf(car, layout),
  crossings: car.way.takeFresh(),
});

/** A frame's cars as they stand now, in order, still without places. */
export const rowsAt = (t, field) => {
  const {session, layout, pace} = field;
  const order = orderOf(field);
  if (session.isRace) noteFinishers(order, session);
  for (const car of order) car.state = stateOf(car, t, field);
  const last = order.filter(car => isLeftBehind(car, t, session));
  const cars = last.length > 0 ? [...order.filter(car => !last.includes(car)), ...last] : order;
  const rows = cars.map(car => rowOf(car, field));

  if (session.isRace) {
    if (session.phase !== 'notStarted') addRaceGaps(cars, rows, {t, count: layout.count});
    return rows;
  }
  addBestLapGaps(cars, rows);
  rows.forEach((row, index) => {
    row.onFastLap = isOnFastLap(cars[index], t, {pace, bestLapMs: cars[0].bestLapMs});
  });
  return rows;
};
