/* An event's days as they are at its circuit. F1DB gives UTC's, which in Las Vegas are a day late. */
import {addDays, dateOf, startOf} from './sessionState.js';

// Model-written, for the circuits used since 2008 that are far enough from UTC for it to matter.
const CIRCUITS_BY_ZONE = {
  'America/Chicago': ['austin'],
  'America/Los_Angeles': ['las-vegas'],
  'America/Mexico_City': ['mexico-city'],
  'America/New_York': ['miami'],
  'America/Sao_Paulo': ['interlagos'],
  'America/Toronto': ['montreal'],
  'Asia/Bahrain': ['bahrain'],
  'Asia/Baku': ['baku'],
  'Asia/Dubai': ['yas-marina'],
  'Asia/Kolkata': ['buddh'],
  'Asia/Kuala_Lumpur': ['sepang'],
  'Asia/Qatar': ['lusail'],
  'Asia/Riyadh': ['jeddah'],
  'Asia/Seoul': ['yeongam'],
  'Asia/Shanghai': ['shanghai'],
  'Asia/Singapore': ['marina-bay'],
  'Asia/Tokyo': ['fuji', 'suzuka'],
  'Australia/Melbourne': ['melbourne'],
};

const SUNDAY = 0;
const WEEKEND_DAYS = 2;

// Swedish writes dates as ISO 8601 does.
const DAY_FORMATS = new Map(
  Object.entries(CIRCUITS_BY_ZONE).flatMap(([timeZone, circuitIds]) =>
    circuitIds.map(id => [id, new Intl.DateTimeFormat('sv', {timeZone})]),
  ),
);

const dayAt = (circuitId, instant) =>
  DAY_FORMATS.get(circuitId)?.format(new Date(instant)) ?? dateOf(instant);

/** The days to go by where no start is known. Las Vegas races on Saturday night. */
const untimedDaysOf = ({circuitId, startDate, raceDate}) => {
  if (circuitId !== 'las-vegas' || new Date(raceDate).getUTCDay() !== SUNDAY) {
    return {startDate, raceDate};
  }
  return {startDate: addDays(raceDate, -1 - WEEKEND_DAYS), raceDate: addDays(raceDate, -1)};
};

/** `{startDate, raceDate}` of an event row with its `sessions`, following any that were moved. */
export const localDaysOf = event => {
  const [first] = event.sessions;
  const race = event.sessions.find(session => session.type === 'Race');
  const untimed = untimedDaysOf(event);
  // A recording alone may bring only the weekend's later sessions.
  const weekendStart = first.type === 'FP1' ? startOf(first) : first.operatorStart;
  const raceStart = race && startOf(race);
  return {
    startDate: weekendStart ? dayAt(event.circuitId, weekendStart) : untimed.startDate,
    raceDate: raceStart ? dayAt(event.circuitId, raceStart) : untimed.raceDate,
  };
};
