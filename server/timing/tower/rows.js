import {coloursOf, followFastLap} from './fastLap.js';
import {addBestLapGaps, addRaceGaps} from './gaps.js';
import {addHeadings} from './heading.js';
import {withOvertakes} from './order.js';
import {lastStartOf} from './lastLaps.js';
import {followRestart} from './restart.js';
import {bestOf, lastLapMsOf, sectorsOf} from './shownLaps.js';
import {followState, startRankOf} from './states.js';

const lapOf = ({state, facts}, session) => {
  const laps = facts.laps ?? 0;
  // With no snapshot, a car's lap and place are unknown until timing gives one.
  const isUnknown = facts.laps === null && (facts.position === null || session.wasJoinedBlind());
  if (state === 'notStarted' || isUnknown) return 0;
  const isRacing = session.isRace && state !== 'finished' && session.phase !== 'notStarted';
  // In races the feed counts laps done, and otherwise laps begun.
  return isRacing && laps !== session.totalLaps ? laps + 1 : laps;
};

const pathOf = car => {
  if (car.garagedOnLap !== null) return 'garage';
  return car.facts.inPit ? 'pit' : 'track';
};

/** What a row takes from the car's sheet, which changes a few times a lap. */
const shownOf = (car, state) => {
  const {facts, shown} = car;
  const sheet = facts.sheet.read();
  const {knockedOut} = facts;
  const part = state.session.parts.current;
  if (shown?.sheet === sheet && shown.part === part && shown.knockedOut === knockedOut)
    return shown;
  const tyres = sheet.stints.at(-1);
  const compound = tyres?.compound ?? null;
  car.shown = {
    sheet,
    part,
    knockedOut,
    best: bestOf(facts, state.session),
    lastLapMs: lastLapMsOf(facts, state),
    compound,
    tyreAge: compound && tyres.startAge + Math.max(0, sheet.lastLap + 1 - tyres.fromLap),
  };
  return car.shown;
};

const rowOf = (car, {state, session, layout}) => {
  const {sheet, best, lastLapMs, compound, tyreAge} = shownOf(car, state);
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
    lastLapMs,
    bestLapMs: best?.timeMs ?? null,
    compound,
    tyreAge,
    stops: sheet.stopCount,
    onFastLap: false,
    segments: session.isRace ? [] : coloursOf(car, layout),
    crossings: car.way.takeFresh(),
    sectorsMs: session.isRace ? [] : sectorsOf(car.facts),
    heading: null,
  };
};

const raceRows = (order, t, field) => {
  const {session, layout} = field;
  if (session.phase === 'notStarted') return order.map(car => rowOf(car, field));
  const cars = session.isSuspended() || field.restart.isLedOut ? order : withOvertakes(order);
  const rankOf = car => startRankOf(car, t, session);
  if (cars.some(rankOf)) cars.sort((a, b) => rankOf(a) - rankOf(b));
  const rows = cars.map(car => rowOf(car, field));
  addRaceGaps(cars, rows, {t, count: layout.count});
  return rows;
};

const bestLapRows = (cars, t, field) => {
  const {session, pace, layout} = field;
  const rows = cars.map(car => rowOf(car, field));
  addBestLapGaps(
    cars.map(car => car.shown.best),
    rows,
  );
  if (session.isSuspended() || !pace.elapsed) return rows;
  // The pace is that of the quickest laps of the session, which rain may have put out of reach.
  const slowing = Math.max(1, rows[0]?.bestLapMs / pace.lapMs);
  const usualMs = done => pace.elapsed[Math.min(done, layout.count)] * slowing;
  const coolsDown = session.parts.current !== null;
  const par = {count: layout.count, usualMs, coolsDown, flagAt: lastStartOf(field.state)};
  rows.forEach((row, index) => {
    row.onFastLap = followFastLap(cars[index], t, par);
  });
  addHeadings({cars, rows, usualMs}, field);
  return rows;
};

/** A frame's cars as they stand now, in order, still without places. */
export const rowsAt = (t, field) => {
  const {state, session, cars} = field;
  const order = state.cars.inOrder().map(({number}) => cars.get(number));
  const now = {t, leaderLaps: order[0]?.facts.laps ?? 0};
  if (session.isRace) followRestart(order, t, field);
  for (const car of order) followState(car, now, field);
  return (session.isRace ? raceRows : bestLapRows)(order, t, field);
};
