import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {EpochMs, Id} from '../../../core/schemas/common';
import {PushRegistration} from '../../../core/schemas/push';
import {MOST_WAKE_UPS} from '../../../core/wakeUps';
import {createSavedSlice} from './saved';

// Only the last day's results are ever announced, so this is far more than can come up again.
const REMEMBERED_RESULTS = 50;
// All that a weekend's five sessions can have.
const REMEMBERED_WAKE_UPS = 5 * MOST_WAKE_UPS;

const Registration = PushRegistration.extend({confirmed: z.boolean(), sentAt: EpochMs.catch(0)});

export const alertsSlice = createSavedSlice({
  name: 'alerts',
  schema: z.object({
    // What the backend holds or, until it is `confirmed`, may hold.
    registration: Registration.nullable().catch(null),
    // The ids of the session alerts that the phone holds or has shown; null while they are off.
    handedOver: z.array(z.string()).nullable().catch(null),
    resultsSince: EpochMs.nullable().catch(null),
    announced: z.array(Id).catch([]),
    wakeUp: z.object({sessionId: Id, at: EpochMs}).nullable().catch(null),
    wokenFor: z.array(Id).catch([]),
  }),
  // The registration is needed to delete it from the backend, which may be out of reach just then.
  keptOnClear: ({registration}) => ({registration}),
  reducers: {
    alertsNoted: (state, {payload}) => Object.assign(state, payload),
    resultAnnounced: (state, {payload: sessionId}) => {
      state.announced = [...state.announced, sessionId].slice(-REMEMBERED_RESULTS);
    },
    wakeUpSpent: state => {
      state.wokenFor = [...state.wokenFor, state.wakeUp.sessionId].slice(-REMEMBERED_WAKE_UPS);
      state.wakeUp = null;
    },
  },
});

/** What the phone allowed, and what was really armed, when the alerts were last set. */
export const alertStatusSlice = createSlice({
  name: 'alertStatus',
  initialState: {
    sessionsAllowed: true,
    resultsAllowed: true,
    exact: true,
    nextSessionId: null,
    nextAt: null,
    failed: false,
  },
  reducers: {alertStatusChanged: (state, {payload}) => Object.assign(state, payload)},
});

export const {alertsNoted, resultAnnounced, wakeUpSpent} = alertsSlice.actions;
export const {alertStatusChanged} = alertStatusSlice.actions;
export const selectAlertStatus = state => state.alertStatus;
export const selectAlertsWanted = ({settings}) => settings.alertSessions || settings.alertResults;

/** The settings, with each kind of alert on only if the phone allows it too. */
export const selectDeliverable = ({settings, alertStatus}) => ({
  ...settings,
  alertSessions: settings.alertSessions && alertStatus.sessionsAllowed,
  alertResults: settings.alertResults && alertStatus.resultsAllowed,
});

/** What stands between the fan and a channel's alerts: "blocked", "failed", "inexact" or null. */
export const selectAlertTrouble = ({settings, alertStatus}, channel) => {
  const forSessions = channel === 'sessions';
  if (!(forSessions ? settings.alertSessions : settings.alertResults)) return null;
  if (!(forSessions ? alertStatus.sessionsAllowed : alertStatus.resultsAllowed)) return 'blocked';
  if (alertStatus.failed) return 'failed';
  // One permission mends both channels, so only the first that is on speaks of it.
  return !alertStatus.exact && (forSessions || !settings.alertSessions) ? 'inexact' : null;
};

/** The trouble, if any, that keeps either kind of alert from coming at all. */
export const selectSilence = state =>
  ['sessions', 'results']
    .map(channel => selectAlertTrouble(state, channel))
    .find(trouble => trouble && trouble !== 'inexact');
