/* A dataset's pit stops, and what earlier races say of a circuit's pit lane. */
import {isStopLength} from '../timing/state/stopLength.js';

/**
 * The stops among a race's visits to the pit lane, each `{number, lap, durationMs}`; F1DB lists
 * waits under a red flag too. A car that waited a lap early is sent round to join the others, so its
 * second wait is as short as a stop, but falls on the lap on which they wait.
 */
const raceStopsIn = visits => {
  const waits = visits.filter(visit => !isStopLength(visit.durationMs));
  const isSecondWait = ({number, lap}) =>
    waits.some(wait => wait.number === number && wait.lap === lap - 1) &&
    waits.some(wait => wait.lap === lap);
  return visits.filter(visit => !waits.includes(visit) && !isSecondWait(visit));
};

/** PitStop[] from the dataset, or null if it gave none. */
export const officialPitStops = async (db, sessionId) => {
  const [official] = await db.query(
    `select pit_stops, cars from classifications join entries using (session_id, source)
     where session_id = $1 and source = 'official'`,
    [sessionId],
  );
  if (!official?.pitStops) return null;
  const driverIds = new Map(official.cars.map(car => [car.number, car.driverId]));
  return raceStopsIn(official.pitStops)
    .filter(stop => driverIds.has(stop.number))
    .map(({number, ...stop}) => ({sessionId, driverId: driverIds.get(number), ...stop}));
};

const medianMsOf = stops => {
  const times = stops.map(stop => stop.durationMs).sort((a, b) => a - b);
  const middle = (times.length - 1) / 2;
  return Math.round((times[Math.floor(middle)] + times[Math.ceil(middle)]) / 2);
};

const RACE_VISITS = `
  select e.circuit_id, e.race_date, coalesce(c.pit_stops, (
    select json_agg(stop) from car_records r, json_array_elements(r.pit_stops) stop
    where r.session_id = s.id
  )) as visits
  from events e join sessions s on s.event_id = e.id and s.type = 'Race'
    left join classifications c on c.session_id = s.id and c.source = 'official'`;

/**
 * A map from a season's event ids to the median time in the pit lane in the last earlier Grand Prix
 * at that circuit whose stops are known: the dataset's, or else a recording's.
 */
export const earlierPitLaneTimes = async (db, year) => {
  const rows = await db.query(
    `select event.id, earlier.visits from events event, lateral (
       select visits from (${RACE_VISITS}) race
       where circuit_id = event.circuit_id and race_date < event.race_date and visits is not null
       order by race_date desc limit 1
     ) earlier
     where event.season = $1`,
    [year],
  );
  return new Map(
    rows
      .map(({id, visits}) => [id, raceStopsIn(visits)])
      .map(([id, stops]) => [id, stops.length > 0 ? medianMsOf(stops) : null]),
  );
};
