/* Reads the feed's SessionInfo, any part of which may be missing. */
import {z} from 'zod';
import {eventIdFor} from './dataset.js';
import {circuitNamed, grandPrixIdOf, grandPrixNameOf, slugOf} from './names.js';
import {textOf} from './sessionStart.js';
import {addDays} from './sessionState.js';

/** One of SESSION_TYPES, or null for a test day or anything else. */
export const sessionTypeOf = info => {
  const name = slugOf(info?.Name ?? info?.Type);
  if (/\btest/.test(slugOf(info?.Meeting?.Name))) return null;
  if (name.startsWith('sprint')) {
    // In 2021 the sprint itself was called "Sprint Qualifying".
    return /qualifying|shootout/.test(name) && info.Type !== 'Race' ? 'SQ' : 'Sprint';
  }
  if (name === 'qualifying') return 'Q';
  if (name === 'race') return 'Race';
  const practice = /practice-([123])\b/.exec(`${name}-${info?.Number}`);
  return practice && `FP${practice[1]}`;
};

/** The archive's path holds the race's date; without it, a race to come is on the Sunday. */
const raceDateOf = (info, date) => {
  if (sessionTypeOf(info) === 'Race') return date;
  const inPath = /^\d{4}\/([\d-]{10})_/.exec(info?.Path)?.[1];
  const daysToSunday = (7 - new Date(date).getUTCDay()) % 7;
  const isPlausible = inPath >= date && inPath <= addDays(date, 3);
  return isPlausible ? inPath : addDays(date, daysToSunday);
};

/**
 * The event of a session held on `date`, as the feed alone describes it. `season` and
 * `grandPrixId` replace what the feed says.
 */
export const eventFromFeed = (info, date, named = {}) => {
  const meeting = info?.Meeting ?? {};
  const {season = Number(date.slice(0, 4)), grandPrixId = grandPrixIdOf(meeting.Name)} = named;
  const places = [meeting.Circuit?.ShortName, meeting.Location].filter(textOf);
  const name = textOf(meeting.Name) ?? grandPrixNameOf(grandPrixId);
  const raceDate = raceDateOf(info, date);
  return {
    id: eventIdFor(season, grandPrixId),
    season,
    round: z.int().min(1).max(99).safeParse(meeting.Number).data ?? null,
    name,
    grandPrixId,
    ...circuitNamed(places.length ? places : [grandPrixId], season),
    circuitName: places[0] ?? name,
    country: textOf(meeting.Country?.Name) ?? '',
    startDate: [date, addDays(raceDate, -2)].sort()[0],
    raceDate,
  };
};
