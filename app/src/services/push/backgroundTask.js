/*
 * The two ways in which the system wakes a closed app: now and then, and once at the time that
 * wakeUps.js has planned. Both run the same work, none of which may wait for a timer.
 */
import {AppState, Platform} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import {store, watchStore} from '../../store';
import {selectAlertsWanted} from '../../store/alerts';
import {onPhoneClock} from '../clock';
import {saveOfflineCache} from '../offlineCache';
import {restoreSavedState} from '../startUp';
import {PushService} from './PushService';
import {planWakeUp} from './wakeUps';

const WHILE_CLOSED = {stopOnTerminate: false, startOnBoot: true, enableHeadless: true};
// In minutes; neither system allows less.
const NOW_AND_THEN = {...WHILE_CLOSED, minimumFetchInterval: 15};
const WAKE_UP = {
  ...WHILE_CLOSED,
  // iOS runs only the ids in Info.plist, and the library only those with this prefix.
  taskId: 'com.transistorsoft.wake-up',
  // Android would otherwise make it a job, which Doze holds back for hours.
  forceAlarmManager: true,
  requiresNetworkConnectivity: true,
};
// Android reads the delay as a 32-bit integer, which holds 24 days.
const LONGEST_DELAY_MS = 2 ** 31 - 1;

// iOS refuses when the fan has turned Background App Refresh off. Triggers fire all the same.
const ignoreRefusal = () => {};

// With both alerts off there is still work until the backend has deleted the registration.
const hasWork = state => selectAlertsWanted(state) || state.alerts.registration !== null;

const running = new Set();

/** Not while the last one runs: Android would end it, and its finish would delete the new one. */
const setWakeUp = () => {
  if (running.has(WAKE_UP.taskId)) return;
  const {wakeUp} = store.getState().alerts;
  const delayTo = at => Math.min(Math.max(onPhoneClock(at) - Date.now(), 0), LONGEST_DELAY_MS);
  const change = wakeUp
    ? BackgroundFetch.scheduleTask({...WAKE_UP, delay: delayTo(wakeUp.at)})
    : BackgroundFetch.stop(WAKE_UP.taskId);
  change.catch(ignoreRefusal);
};

/** Also for a task that has failed or run out of time, so that one wake-up always leads to the next. */
const finish = taskId => {
  planWakeUp();
  BackgroundFetch.finish(taskId);
  running.delete(taskId);
  setWakeUp();
};

const run = async taskId => {
  running.add(taskId);
  try {
    await restoreSavedState();
    await PushService.refresh();
    await saveOfflineCache();
    if (!hasWork(store.getState())) await BackgroundFetch.stop();
  } finally {
    finish(taskId);
  }
};

// Android's alarm goes by the phone's clock, and is exact only if that was allowed when it was set.
const whatWakeUpDependsOn = ({alerts, alertStatus, backend}) =>
  [alerts.wakeUp?.at, alertStatus.exact, backend.clockOffsetMs].join();

let following = false;

/** From now on, the system's tasks follow the store. */
const followStore = () => {
  if (following) return;
  following = true;
  watchStore(hasWork, needed => {
    const change = needed
      ? BackgroundFetch.configure(NOW_AND_THEN, run, finish)
      : BackgroundFetch.stop();
    change.catch(ignoreRefusal);
  });
  watchStore(whatWakeUpDependsOn, setWakeUp);
};

export const registerBackgroundTask = async () => {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  await restoreSavedState();
  // When a task has started the app, iOS hands it over only once it is set again. On Android that
  // would end the task, so there it waits for a screen.
  if (Platform.OS === 'ios' || AppState.currentState === 'active') followStore();
  else AppState.addEventListener('change', state => state === 'active' && followStore());
};
