import {i18n} from '../../i18n';
import {store} from '../../store';
import {alertStatusChanged} from '../../store/alerts';
import {oneAtATime} from '../../utils/oneAtATime';
import {checkBackend} from '../backendWatch';
import {cachedSessions, refreshCalendar} from '../calendar';
import {whenSaved} from '../startUp';
import {notifier} from './notifier';
import {register, settleRegistration, unregister} from './registration';
import {announceResults, onResultsAlert} from './resultAlerts';
import {scheduleCalendar, scheduleSession} from './sessionAlerts';
import {planWakeUp} from './wakeUps';

const TEST_ALERT_IN_MS = 5000;

// Two queues, so that a slow network never holds up the phone's triggers.
const onPhone = oneAtATime();
const onBackend = oneAtATime();

const setAlerts = async () => {
  try {
    await notifier.nameChannels({
      sessions: i18n.t('alerts.sessions'),
      results: i18n.t('alerts.results'),
    });
    store.dispatch(alertStatusChanged(await notifier.readAccess()));
    const sessions = cachedSessions();
    const next = await scheduleCalendar(sessions);
    store.dispatch(
      alertStatusChanged({
        nextSessionId: next?.session.id ?? null,
        nextAt: next?.at ?? null,
        failed: false,
      }),
    );
    await announceResults(sessions);
  } catch {
    // Home and Settings say so, and the next sync tries again.
    store.dispatch(alertStatusChanged({nextSessionId: null, nextAt: null, failed: true}));
  }
  planWakeUp();
};

/** Brings triggers, results, the wake-up and the registration in line with calendar and settings. */
const sync = async () => {
  // A registration that fails stays unsettled in the store, so the next sync sends it again.
  await Promise.allSettled([onPhone(setAlerts), onBackend(settleRegistration)]);
  await whenSaved();
};

/** A sync for when the app wakes: the phone's clock and the calendar may both have changed. */
const refresh = async () => {
  if (await onPhone(checkBackend)) await refreshCalendar();
  await sync();
};

export const PushService = {
  register,
  unregister,
  scheduleSession: session => onPhone(() => scheduleSession(session)),
  onResultsAlert,

  sync,
  refresh,
  onTap: notifier.listenForTaps,
  openSettings: notifier.openSettings,
  openAlarmSettings: notifier.openAlarmSettings,

  /** Asks the fan, if the system still lets us, and returns what is allowed then. */
  askPermission: async () => {
    await notifier.askPermission();
    return notifier.readAccess();
  },

  /** It goes through a trigger, as a session's alert does, and so tests the whole path. */
  sendTestAlert: () =>
    notifier.schedule(
      {
        id: 'test',
        channel: 'sessions',
        title: i18n.t('alerts.testTitle'),
        body: i18n.t('alerts.testBody'),
      },
      Date.now() + TEST_ALERT_IN_MS,
    ),
};
