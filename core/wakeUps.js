/* When a closed app should be woken, to find a result or a late change to a start. */
import {ALERT_LEAD_MS, alertTimeOf} from './alerts.js';
import {startOf} from './horizon.js';

export const MOST_WAKE_UPS = 15;

const MINUTE_MS = 60_000;

/*
 * Minutes from a session's start at which its result is looked for. Timing finalises a result 2 to
 * 7 minutes after the flag. The looks are close together where most results come, and thin out
 * until the backend stops waiting, at 4 hours. Twelve leave three wake-ups for a start that moves.
 */
const looksFrom = first => [0, 4, 9, 15, 22, 30, 40, 55, 75, 100, 135, 175].map(n => first + n);
const LOOKS_AFTER_AN_HOUR = looksFrom(66);
const LOOKS = {
  SQ: looksFrom(50),
  Sprint: looksFrom(37),
  Race: [85, 90, 95, 100, 105, 110, 116, 125, 140, 160, 190, 240],
};

// An inexact alarm can be late by three quarters of its wait, so the first look is neared in steps.
const STEPS_BEFORE = [40, 15];

const resultLooks = (session, {alertResults}, exact) => {
  if (!alertResults || session.resultsAt || session.state === 'cancelled') return [];
  const looks = LOOKS[session.type] ?? LOOKS_AFTER_AN_HOUR;
  const steps = exact ? [] : STEPS_BEFORE.map(n => looks[0] - n);
  return [...steps, ...looks].map(n => startOf(session) + n * MINUTE_MS);
};

// A phone that rations alarms allows one in 9 minutes, and the alert's own must not have to wait.
const startLooks = (session, settings, rationed) =>
  alertTimeOf(session, settings) === null
    ? []
    : [startOf(session) - ALERT_LEAD_MS - (rationed ? 10 : 1) * MINUTE_MS];

/**
 * The first wake-up `after` an instant (epoch ms), as `{sessionId, at}`, or null. `spent` has a
 * session's id once for each wake-up that it has had. `exact` and `rationed` describe the phone's
 * alarms.
 */
export const nextWakeUp = ({
  sessions,
  after,
  settings,
  spent = [],
  exact = true,
  rationed = !exact,
}) =>
  sessions
    .filter(session => spent.filter(id => id === session.id).length < MOST_WAKE_UPS)
    .flatMap(session =>
      [...startLooks(session, settings, rationed), ...resultLooks(session, settings, exact)]
        .filter(at => at > after)
        .map(at => ({sessionId: session.id, at})),
    )
    .reduce((first, each) => (first && first.at <= each.at ? first : each), null);
