import {inTimingOrder} from '../state/order.js';
import {coloursOf, followFastLap} from './fastLap.js';
import {addBestLapGaps, addRaceGaps} from './gaps.js';
import {headingOf} from './heading.js';
import {withOvertakes} from './order.js';
import {lastStartOf} from './lastLaps.js';
import {bestOf, lastLapMsOf, sectorsOf} from './shownLaps.js';
import {followState, startRankOf} from './states.js';

const lapOf = ({state, facts}, session) => {
  const laps = facts.laps ?? 0;
  if (state === 'notStarted') return 0;
  const isRacing = session.isRace && state !== 'finished' && session.phase !== 'notStarted';
  // In races the feed counts laps done, and otherwise laps begun.
  return isRacing && laps !== session.totalLaps() ? laps + 1 : laps;
};

const pathOf = car => {
  if (car.garagedOnLap !== null) return 'garage';
  return car.facts.inPit ? 'pit' : 'track';
};

const rowOf = (car, {state, session, layout}) => {
  const {facts} = car;
  const {laps, stints, stopCount} = facts.sheet.read();
  const tyres = stints.at(-1);
  const compound = tyres?.compound ?? null;
  return {
    number: car.number,
    place: null,
    path: pathOf(car),
    state: car.state,
    lap: lapOf(car, session),
    miniSector: car.way.miniSector,
    gapToAheadMs: null,
    gapToLeaderMs: null,
    lapsDown: 0,
    lastLapMs: lastLapMsOf(facts, state),
    bestLapMs: bestOf(facts, session)?.timeMs ?? null,
    compound,
    tyreAge: compound && tyres.startAge + Math.max(0, (laps.at(-1)?.lap ?? 0) + 1 - tyres.fromLap),
    stops: stopCount,
    onFastLap: false,
    segments: session.isRace ? [] : coloursOf(car, layout),
    crossings: car.way.takeFresh(),
    sectorsMs: session.isRace ? [] : sectorsOf(facts),
    heading: null,
  };
};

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
  const {session, pace} = field;
  const rows = cars.map(car => rowOf(car, field));
  addBestLapGaps(
    cars.map(car => bestOf(car.facts, session)),
    rows,
  );
  if (session.isSuspended()) return rows;
  // The pace is that of the quickest laps of the session, which rain may have put out of reach.
  const slowing = Math.max(1, rows[0]?.bestLapMs / pace.lapMs);
  const durations = pace.durations?.map(ms => ms * slowing);
  const par = {cars, durations, flagAt: lastStartOf(field.state)};
  rows.forEach((row, index) => {
    row.onFastLap = followFastLap(cars[index], t, par);
    if (row.onFastLap) row.heading = headingOf(cars[index], par, field);
  });
  return rows;
};

/** A frame's cars as they stand now, in order, still without places. */
export const rowsAt = (t, field) => {
  const {state, session, cars} = field;
  const order = inTimingOrder(state.cars.all(), session).map(({number}) => cars.get(number));
  for (const car of order) followState(car, {t, leaderLaps: order[0].facts.laps ?? 0}, field);
  return (session.isRace ? raceRows : bestLapRows)(order, t, field);
};
