/* A season as an iCalendar feed, whose alarms work even if the app never runs. */
import ical from 'ical-generator';
import {z} from 'zod';
import {ALERT_LEAD_MS} from '../../core/alerts.js';
import {grandPrixName} from '../../core/grandPrixNames.js';
import {FALLBACK_LOCALE} from '../../core/locales.js';
import {SESSION_TYPES} from '../../core/sessions.js';
import {readCalendar} from '../season/queries.js';
import {isCancelled, startOf} from '../season/sessionState.js';
import {localeNamed} from './languages.js';
import {phrase} from './phrases/index.js';

const MINUTES = {SQ: 45, Race: 120};
const USUAL_MINUTES = 60;
const REFRESH_S = 3600;

const typeNamed = text =>
  SESSION_TYPES.find(type => type.toLowerCase() === text.trim().toLowerCase());

const Choices = z.object({
  types: z
    .string()
    .transform(text => text.split(',').map(name => typeNamed(name) ?? name))
    .pipe(z.array(z.enum(SESSION_TYPES)))
    .transform(types => SESSION_TYPES.filter(type => types.includes(type)))
    .optional()
    .describe(`Some of ${SESSION_TYPES.join(',')}; all by default`),
  lang: z
    .string()
    .transform(text => localeNamed(text) ?? FALLBACK_LOCALE)
    .optional()
    .describe('English by default'),
});

/**
 * A calendar matches an entry by its id, and takes a copy with a higher `sequence` as a change. The
 * store's revision serves for that, since it rises with every move and cancellation.
 */
const entryOf = (session, event, {lang, sequence}) => {
  const start = new Date(startOf(session));
  const title = `${phrase(lang, `session${session.type}`)} · ${grandPrixName(event, lang)}`;
  const cancelled = isCancelled(session);
  return {
    id: `${session.id}@formula-one-companion`,
    sequence,
    start,
    end: new Date(start.getTime() + (MINUTES[session.type] ?? USUAL_MINUTES) * 60_000),
    // Not every calendar shows the status.
    summary: cancelled ? `${phrase(lang, 'cancelled')}: ${title}` : title,
    location: event.circuitName,
    status: cancelled ? 'CANCELLED' : 'CONFIRMED',
    transparency: 'TRANSPARENT',
    alarms: cancelled ? [] : [{type: 'display', trigger: ALERT_LEAD_MS / 1000}],
  };
};

export const calendarRoute = {
  path: '/seasons/:year/calendar.ics',
  summary: 'Every session that has a start, with an alarm 5 minutes before it',
  params: z.object({year: z.string().regex(/^\d{4}$/)}),
  query: Choices,
  contentType: 'text/calendar; charset=utf-8',
  handler: async ({db, demo, revision, params: {year}, query}) => {
    const {types = SESSION_TYPES, lang = FALLBACK_LOCALE} = query;
    const sequence = revision();
    const events = (await readCalendar(db, Number(year))).flatMap(event =>
      event.sessions
        .filter(session => startOf(session) && types.includes(session.type))
        .map(session => entryOf(session, event, {lang, sequence})),
    );
    // The demo's sessions are made up, and must say so wherever they are shown.
    if (demo) for (const event of events) event.summary = `DEMO · ${event.summary}`;
    const prodId = {company: 'Formula One Companion', product: 'Season', language: lang};
    return `${ical({name: `F1 ${year}`, prodId, method: 'PUBLISH', ttl: REFRESH_S, events})}\r\n`;
  },
};
