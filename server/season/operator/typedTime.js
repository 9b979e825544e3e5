/* A start time as an operator types it. Whatever could mean two instants is refused. */
import {Refusal} from '../../errors.js';
import {dateOf, DAY_MS} from '../sessionState.js';

const MONTHS =
  'january february march april may june july august september october november december';
const WEEKDAYS = 'sunday monday tuesday wednesday thursday friday saturday';
const ZONES = 'UTC, an offset like +08:00, or a zone like Asia/Shanghai';

const ZONE_NAME = /\b[a-z]+(?:\/[a-z][\w+-]*)+/;
const OFFSET = /^(?:z|utc|gmt)?\s*(?:([+-])(\d\d?):?([0-5]\d)?)?$/;
const NUMERIC_DATE = /(?<![\d:])(\d{4}|\d\d?)([-/.])(\d\d?)\2(\d{4}|\d\d?)(?![\d:])t?/;
const CLOCK =
  /(?<![\d+])(\d\d?)(?:[:.h](\d\d)(?::(\d\d)(?:\.(\d+))?)?|h\b|(?=\s*[ap]\.?m\b))\s*(?:([ap])\.?m\b\.?)?/;
const NAMED_OFFSET = /\b(?:utc|gmt)\b(?:\s*[+-][\d:]+)?/;
const OFFSET_AFTER_CLOCK = /^\s*(?:[+-][\d:]+|z\b)/;

const indexIn = (names, word) =>
  word.length < 3 ? -1 : names.split(' ').findIndex(name => name.startsWith(word));

const clockMsOf = ([, hour, minute = 0, second = 0, fraction = 0, half]) => {
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) throw new Refusal('is no time of day');
  const hours = half ? (hour % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  return Date.UTC(1970, 0, 1, hours, minute, second, `0.${fraction}` * 1000);
};

/** As [year, month, day]. Dots are only ever written day first. */
const numericDateOf = ([, first, separator, second, last]) => {
  if (first.length === 4) return [first, second, last];
  if (last.length !== 4) throw new Refusal('needs its year in four digits');
  if (separator === '.' || first > 12 || Number(first) === Number(second))
    return [last, second, first];
  if (second > 12) return [last, first, second];
  throw new Refusal("could have the day or the month first; write the month's name");
};

const wordedDateOf = words => {
  const month = words.map(word => indexIn(MONTHS, word)).find(index => index >= 0) + 1;
  const day = words.map(word => /^(\d\d?)(st|nd|rd|th)?$/.exec(word)?.[1]).find(Boolean);
  const year = words.find(word => /^\d{4}$/.test(word));
  if (!month || !day || words.length > (year ? 3 : 2)) {
    throw new Refusal('has no date like 2026-03-15 or 15 March 2026');
  }
  return [year, month, day];
};

/** The text's `{zoneName, offset, clockMs, date, weekday}`, of which only the clock is sure. */
const partsOf = text => {
  let rest = text.normalize('NFKC').toLowerCase().replace(/[−–]/g, '-');
  const take = pattern => {
    const match = pattern.exec(rest);
    rest = rest.replace(pattern, ' ');
    return match;
  };
  const zoneName = take(ZONE_NAME)?.[0];
  const numericDate = take(NUMERIC_DATE);
  const clock = take(CLOCK);
  if (!clock) throw new Refusal('has no time of day like 15:00 or 3pm');
  rest = `${rest.slice(clock.index)} ${rest.slice(0, clock.index)}`;
  const offset = (take(OFFSET_AFTER_CLOCK) ?? take(NAMED_OFFSET))?.[0].trim();

  const words = rest.split(/[\s,./()[\]-]+/).filter(word => !/^(at|on|of|the|)$/.test(word));
  const weekday = words.find(word => indexIn(WEEKDAYS, word) >= 0);
  const others = words.filter(word => word !== weekday);
  const stray = others.find(word => numericDate || (/^\D/.test(word) && indexIn(MONTHS, word) < 0));
  if (stray) throw new Refusal(`holds "${stray}", which names no single time zone; use ${ZONES}`);
  const date = numericDate ? numericDateOf(numericDate) : others.length > 0 && wordedDateOf(others);
  return {zoneName, offset, clockMs: clockMsOf(clock), date, weekday};
};

const offsetMsOf = text => {
  const [known, sign, hours = 0, minutes = 0] = OFFSET.exec(text) ?? [];
  if (!known || hours > 14) throw new Refusal(`has the offset ${text}, which no place uses`);
  return (sign === '-' ? -1 : 1) * Date.UTC(1970, 0, 1, hours, minutes);
};

/** A function from an instant to the offset from UTC that holds then. */
const zoneOf = ({zoneName, offset}) => {
  if (offset && zoneName) throw new Refusal('has two time zones; keep one');
  if (offset) return () => offsetMsOf(offset);
  if (!zoneName) throw new Refusal(`could be the circuit's time, yours or UTC; add ${ZONES}`);
  try {
    const zone = new Intl.DateTimeFormat('en', {timeZone: zoneName, timeZoneName: 'longOffset'});
    return time => offsetMsOf(zone.formatToParts(time).at(-1).value.toLowerCase());
  } catch (cause) {
    throw new Refusal(`has an unknown time zone; use ${ZONES}`, {cause});
  }
};

const midnightOf = (year, month, day) => {
  const midnight = new Date(Date.UTC(year, month - 1, day));
  if (year < 1950 || midnight.getUTCMonth() !== month - 1)
    throw new Refusal('is not on the calendar');
  return midnight.getTime();
};

const instantOf = (wallMs, offsetAt) => {
  const offsets = new Set([offsetAt(wallMs - DAY_MS), offsetAt(wallMs + DAY_MS)]);
  const fitting = [...offsets].filter(offset => offsetAt(wallMs - offset) === offset);
  if (fitting.length === 1) return wallMs - fitting[0];
  const fault = fitting.length === 0 ? 'is skipped' : 'comes twice';
  throw new Refusal(`${fault} when the clocks change; give it in UTC`);
};

const readTime = (text, {season, current, now}) => {
  const {date, clockMs, weekday, ...zone} = partsOf(text);
  const offsetAt = zoneOf(zone);
  if (!date && !current) throw new Refusal('needs a date');
  const currentMs = Date.parse(current);
  const midnight = date
    ? midnightOf(date[0] ?? season, date[1], date[2])
    : Date.parse(dateOf(currentMs + offsetAt(currentMs)));
  if (weekday && indexIn(WEEKDAYS, weekday) !== new Date(midnight).getUTCDay()) {
    throw new Refusal(date ? `names the wrong weekday for ${dateOf(midnight)}` : 'needs a date');
  }
  const instant = instantOf(midnight + clockMs, offsetAt);
  if (!date && Math.abs(instant - currentMs) >= DAY_MS / 2) {
    throw new Refusal('could be on either of two days; add the date');
  }
  if (date && !date[0] && instant < now) throw new Refusal(`has passed in ${season}; add the year`);
  return new Date(instant).toISOString();
};

/** The instant, in ISO 8601. A missing year is the `season`, and a missing date that of `current`. */
export const parseTypedTime = (text, {season, current = null, now = Date.now()}) => {
  try {
    return readTime(text, {season, current, now});
  } catch (cause) {
    if (!(cause instanceof Refusal)) throw cause;
    throw new Refusal(`The time "${text}" ${cause.message}`, {cause});
  }
};
