import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../constants/time';
import {i18n} from './index';

const STYLES = {
  time: {hour: true},
  day: {day: 'numeric'},
  weekday: {weekday: 'short'},
  month: {month: 'short'},
  date: {day: 'numeric', month: 'short'},
  fullDate: {day: 'numeric', month: 'short', year: 'numeric'},
  weekdayTime: {weekday: 'short', hour: true},
  dateTime: {weekday: 'short', day: 'numeric', month: 'short', hour: true},
};

const CLOCK_24 = {hour: '2-digit', minute: '2-digit', hourCycle: 'h23'};
const CLOCK_12 = {hour: 'numeric', minute: '2-digit', hourCycle: 'h12'};
const BARE_DATE = /^\d{4}-\d\d-\d\d$/;

// Making a formatter is slow on phones, and a list of sessions needs hundreds of dates.
const formatters = new Map();

/** The app's language in the phone's regional form where it has one: en-GB rather than en. */
const localeTag = () =>
  getLocales().find(({languageCode}) => languageCode === i18n.language)?.languageTag ??
  i18n.language;

/** An instant (ISO or epoch ms) in the phone's zone, or a bare YYYY-MM-DD as that very day. */
export const formatDate = (moment, style) => {
  const tag = localeTag();
  const options = {
    ...STYLES[style],
    ...(STYLES[style].hour && (uses24HourClock() ? CLOCK_24 : CLOCK_12)),
    timeZone: BARE_DATE.test(moment) ? 'UTC' : getTimeZone(),
  };
  const key = [tag, style, options.hourCycle, options.timeZone].join();
  if (!formatters.has(key)) formatters.set(key, new Intl.DateTimeFormat(tag, options));
  return formatters.get(key).format(new Date(moment));
};

/** "5 min ago". Hermes has no Intl.RelativeTimeFormat. */
export const formatAge = ms => {
  if (ms < MINUTE_MS) return i18n.t('age.moments');
  if (ms < HOUR_MS) return i18n.t('age.minutes', {count: Math.floor(ms / MINUTE_MS)});
  if (ms < DAY_MS) return i18n.t('age.hours', {count: Math.floor(ms / HOUR_MS)});
  return i18n.t('age.days', {count: Math.floor(ms / DAY_MS)});
};
