import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {EpochMs, Id} from '../../../core/schemas/common';
import {PushRegistration} from '../../../core/schemas/push';
import {createSavedSlice} from './saved';

// Only the last day's results are ever announced, so this is far more than can come up again.
const REMEMBERED_RESULTS = 50;

export const alertsSlice = createSavedSlice({
  name: 'alerts',
  schema: z.object({
    // What the backend holds or, until it is `confirmed`, may hold.
    registration: PushRegistration.extend({confirmed: z.boolean()}).nullable().catch(null),
    resultsSince: EpochMs.nullable().catch(null),
    announced: z.array(Id).catch([]),
  }),
  // The registration is needed to delete it from the backend, which may be out of reach just then.
  keptOnClear: ({registration}) => ({registration}),
  reducers: {
    alertsNoted: (state, {payload}) => Object.assign(state, payload),
    resultAnnounced: (state, {payload: sessionId}) => {
      state.announced = [...state.announced, sessionId].slice(-REMEMBERED_RESULTS);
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

export const {alertsNoted, resultAnnounced} = alertsSlice.actions;
export const {alertStatusChanged} = alertStatusSlice.actions;
export const selectAlertStatus = state => state.alertStatus;
export const selectAlertsWanted = ({settings}) => settings.alertSessions || settings.alertResults;

/** What stands between the fan and a channel's alerts: "blocked", "failed", "inexact" or null. */
export const selectAlertTrouble = ({settings, alertStatus}, channel) => {
  const forSessions = channel === 'sessions';
  if (!(forSessions ? settings.alertSessions : settings.alertResults)) return null;
  if (!(forSessions ? alertStatus.sessionsAllowed : alertStatus.resultsAllowed)) return 'blocked';
  if (alertStatus.failed) return 'failed';
  return forSessions && !alertStatus.exact ? 'inexact' : null;
};
