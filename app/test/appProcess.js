/*
 * The app's services as a process that can be killed and started again, on either system. Only the
 * fake phone and its storage outlive a process.
 */
import * as toolkit from '@reduxjs/toolkit';
import * as zod from 'zod';
import * as localize from './fakeLocalize';
import {notifeeModule, phone} from './fakePhone';
import {PERIODIC_TASK} from './fakeTasks';

export const storage = new Map();

const asyncStorage = {
  getItem: async key => storage.get(key) ?? null,
  setItem: async (key, value) => storage.set(key, value),
  removeItem: async key => storage.delete(key),
};

/** Long enough for requests to be answered and the cache to be written. */
export const settle = () => jest.advanceTimersByTimeAsync(1500);

/** A process starts in the background, and stays there until the fan opens it. */
const fakeAppState = ({AppState}) => {
  const listeners = new Set();
  AppState.currentState = 'background';
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  };
  return state => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  };
};

const loadAfresh = backgroundFetch => {
  // Clearing the timers also winds the clock back.
  const now = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(now);
  jest.resetModules();
  // These two hold no state, and are slow to load.
  jest.doMock('zod', () => zod);
  jest.doMock('@reduxjs/toolkit', () => toolkit);
  jest.doMock('react-native-localize', () => localize);
  jest.doMock('react-native-background-fetch', () => backgroundFetch);
  jest.doMock('@react-native-async-storage/async-storage', () => asyncStorage);
  const {NativeModules, Platform} = require('react-native');
  Platform.OS = phone.os;
  Object.defineProperty(Platform, 'Version', {value: phone.apiLevel});
  NativeModules.NotifeeApiModule = notifeeModule;
};

/** Ends any running process and starts another, with no screen shown yet, perhaps `forTask`. */
export const startProcess = async ({forTask} = {}) => {
  const native = phone.tasks.startProcess(forTask);
  loadAfresh(native.library);
  const goTo = fakeAppState(require('react-native'));
  const {store} = require('../src/store');
  const {settingsChanged} = require('../src/store/settings');
  const {watchBackend} = require('../src/services/backendWatch');
  const {watchAlerts} = require('../src/services/push/alertWatch');
  await require('../src/services/push/backgroundTask').registerBackgroundTask();
  if (forTask) await native.handOver();

  let stops = [];
  const app = {
    store,
    PushService: require('../src/services/push/PushService').PushService,
    open: async () => {
      native.headless = false;
      goTo('active');
      stops = [watchBackend(), watchAlerts()];
      await settle();
    },
    leave: () => {
      stops.splice(0).forEach(stop => stop());
      goTo('background');
    },
    /** The fan looks at the app for a moment. */
    visit: async () => {
      app.leave();
      await app.open();
      app.leave();
    },
    /** Runs one of the system's tasks to its end. No timer fires meanwhile, as on Android. */
    wakeInBackground: (taskId = PERIODIC_TASK) => native.wake(taskId),
    timeOut: native.timeOut,
    set: async settings => {
      store.dispatch(settingsChanged(settings));
      await settle();
    },
  };
  return app;
};
