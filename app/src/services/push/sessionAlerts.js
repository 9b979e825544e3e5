import {getTimeZone} from 'react-native-localize';
import {shallowEqual} from 'react-redux';
import {alertTimeOf, planAlerts} from '../../../../core/alerts';
import {i18n} from '../../i18n';
import {formatDate} from '../../i18n/dates';
import {sessionTitle} from '../../i18n/names';
import {store} from '../../store';
import {alertsNoted, selectDeliverable} from '../../store/alerts';
import {startOf} from '../../utils/calendar';
import {onPhoneClock, trueNow} from '../clock';
import {notifier} from './notifier';

const PREFIX = 'session/';

// With the start in the id, a trigger that the phone lists says which start it was set for.
const idOf = session => `${PREFIX}${session.id}/${startOf(session)}`;
const startIn = id => Number(id.split('/').at(-1));

/*
 * How each trigger was set by this run of the app. Android goes on listing triggers that a reboot,
 * a forced stop or a withdrawn permission has disarmed. All three also end the run, so a trigger is
 * trusted only if it is in here too.
 */
const armed = new Map();

const pendingIds = async () => (await notifier.pendingIds()).filter(id => id.startsWith(PREFIX));

// The text gives the clock time, so that it stays true when the alert comes late.
const alertOf = session => ({
  id: idOf(session),
  channel: 'sessions',
  sessionId: session.id,
  title: sessionTitle(session),
  body: i18n.t('alerts.startsAt', {time: formatDate(session.startUtc, 'time')}),
});

const disarm = id => {
  armed.delete(id);
  return notifier.cancel(id);
};

const arm = async (session, at, pending) => {
  const alert = alertOf(session);
  const timestamp = onPhoneClock(at);
  // iOS keeps a trigger's wall-clock time, so a new zone needs a new trigger for the same instant.
  const how = JSON.stringify([alert, timestamp, getTimeZone(), store.getState().alertStatus.exact]);
  if (pending.includes(alert.id) && armed.get(alert.id) === how) return;
  await notifier.schedule(alert, timestamp);
  armed.set(alert.id, how);
};

const isInLastMinutes = (session, settings, now) => {
  const at = alertTimeOf(session, settings);
  return at !== null && at <= now && now < startOf(session);
};

const noteHandedOver = handedOver => {
  if (!shallowEqual(handedOver, store.getState().alerts.handedOver))
    store.dispatch(alertsNoted({handedOver}));
};

/**
 * Makes the triggers in `pending` equal the plan for `sessions`, and returns that plan. An alert
 * whose time has passed is shown at once, unless the phone was handed it and has fired it. That
 * catches a session moved into its last minutes, and an alarm that is late or lost.
 */
const applyPlan = async (sessions, pending) => {
  const settings = selectDeliverable(store.getState());
  const now = trueNow();
  const plan = planAlerts({sessions, now, settings}).map(({sessionId, at}) => ({
    session: sessions.find(({id}) => id === sessionId),
    at,
  }));
  const due = sessions.filter(session => isInLastMinutes(session, settings, now));
  // What fell due before alerts were on is not owed.
  const known = store.getState().alerts.handedOver ?? due.map(idOf);
  const handedOver = new Set(known.filter(id => startIn(id) > now));

  try {
    const plannedIds = plan.map(({session}) => idOf(session));
    for (const id of pending.filter(each => !plannedIds.includes(each))) {
      await disarm(id);
      handedOver.delete(id);
    }
    for (const session of due.filter(each => !handedOver.has(idOf(each)))) {
      await notifier.show(alertOf(session));
      handedOver.add(idOf(session));
    }
    for (const {session, at} of plan) {
      await arm(session, at, pending);
      handedOver.add(idOf(session));
    }
  } finally {
    noteHandedOver(settings.alertSessions ? [...handedOver] : null);
  }
  return plan;
};

/** Sets one session's alert. A moved session's is replaced, and a cancelled one's removed. */
export const scheduleSession = async session => {
  const own = (await pendingIds()).filter(id => id.startsWith(`${PREFIX}${session.id}/`));
  await applyPlan([session], own);
};

/** The same for the whole calendar. Returns the next `{session, at}` that the phone then holds. */
export const scheduleCalendar = async sessions => {
  const plan = await applyPlan(sessions, await pendingIds());
  const held = await pendingIds();
  return plan.find(({session}) => held.includes(idOf(session)));
};
