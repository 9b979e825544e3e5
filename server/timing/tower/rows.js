import {coloursOf, isOnFastLap} from './fastLap.js';
import {addBestLapGaps, addRaceGaps} from './gaps.js';
import {fedOrderOf, withOvertakes} from './order.js';
import {noteFinishers, startRankOf, stateOf} from './states.js';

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

const raceRows = (order, t, field) => {
  const {session, layout} = field;
  if (session.phase === 'notStarted') return order.map(car => rowOf(car, field));
  const cars = session.isSuspended() ? order : withOvertakes(order);
  const rankOf = car => startRankOf(car, t, session);
  if (cars.some(rankOf)) cars.sort((a, b) => rankOf(a) - rankOf(b));
  const rows = cars.map(car => rowOf(car, field));
  addRaceGaps(cars, rows, {t, count: layout.count});
  return rows;
};

const bestLapRows = (cars, t, field) => {
  const rows = cars.map(car => rowOf(car, field));
  addBestLapGaps(cars, rows);
  if (field.session.isSuspended()) return rows;
  const par = {pace: field.pace, bestLapMs: cars[0]?.bestLapMs};
  rows.forEach((row, index) => {
    row.onFastLap = isOnFastLap(cars[index], t, par);
  });
  return rows;
};

/** A frame's cars as they stand now, in order, still without places. */
export const rowsAt = (t, field) => {
  const {session} = field;
  const order = fedOrderOf(field);
  if (session.isRace) noteFinishers(order, session);
  for (const car of order) car.state = stateOf(car, t, field);
  return (session.isRace ? raceRows : bestLapRows)(order, t, field);
};
