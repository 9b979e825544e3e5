import BackgroundFetch from 'react-native-background-fetch';
import {watchStore} from '../../store';
import {selectAlertsWanted} from '../../store/alerts';
import {saveOfflineCache} from '../offlineCache';
import {restoreSavedState} from '../startUp';
import {PushService} from './PushService';

const OPTIONS = {
  // In minutes; neither system allows less.
  minimumFetchInterval: 15,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

const finish = taskId => BackgroundFetch.finish(taskId);

const run = async taskId => {
  try {
    await restoreSavedState();
    await PushService.refresh();
    await saveOfflineCache();
  } finally {
    finish(taskId);
  }
};

// With both alerts off there is still work until the backend has deleted the registration.
const hasWork = state => selectAlertsWanted(state) || state.alerts.registration !== null;

/** Has the system wake the app now and then, for as long as there is work for it. */
export const registerBackgroundTask = async () => {
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) =>
    timeout ? finish(taskId) : run(taskId),
  );
  await restoreSavedState();
  watchStore(hasWork, needed => {
    const change = needed
      ? BackgroundFetch.configure(OPTIONS, run, finish)
      : BackgroundFetch.stop();
    // iOS refuses when the fan has turned Background App Refresh off. Triggers fire all the same.
    change.catch(() => {});
  });
};
