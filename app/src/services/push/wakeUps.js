import {Platform} from 'react-native';
import {shallowEqual} from 'react-redux';
import {nextWakeUp} from '../../../../core/wakeUps';
import {store} from '../../store';
import {alertsNoted, selectDeliverable, wakeUpSpent} from '../../store/alerts';
import {cachedSessions} from '../calendar';
import {trueNow} from '../clock';

// A wake-up may come a moment early by the backend's clock, and must not then be set again.
const AS_GOOD_AS_NOW_MS = 20_000;
const ANDROID_12 = 31;

/** In Doze, Android rations inexact alarms and, before version 12, exact ones too. */
const areAlarmsRationed = ({alertStatus}) =>
  Platform.OS === 'android' && (!alertStatus.exact || Platform.Version < ANDROID_12);

/** Notes in the store when the app should next be woken. backgroundTask.js tells the system. */
export const planWakeUp = () => {
  const after = trueNow() + AS_GOOD_AS_NOW_MS;
  if (store.getState().alerts.wakeUp?.at <= after) store.dispatch(wakeUpSpent());

  const state = store.getState();
  const wakeUp = nextWakeUp({
    sessions: cachedSessions(),
    after,
    settings: selectDeliverable(state),
    spent: state.alerts.wokenFor,
    exact: state.alertStatus.exact,
    rationed: areAlarmsRationed(state),
  });
  if (!shallowEqual(wakeUp, state.alerts.wakeUp)) store.dispatch(alertsNoted({wakeUp}));
};
