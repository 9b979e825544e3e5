/*
 * The app's services as a process that can be killed and started again, on either system. Only the
 * fake phone and its storage outlive a process.
 */
import * as toolkit from '@reduxjs/toolkit';
import * as zod from 'zod';
import * as localize from './fakeLocalize';
import {notifeeModule, phone} from './fakePhone';

export const storage = new Map();

const asyncStorage = {
  getItem: async key => storage.get(key) ?? null,
  setItem: async (key, value) => storage.set(key, value),
  removeItem: async key => storage.delete(key),
};

/** Long enough for requests to be answered and the cache to be written. */
export const settle = () => jest.advanceTimersByTimeAsync(1500);

const fakeBackgroundFetch = () => {
  const fake = {
    scheduled: false,
    registerHeadlessTask: task => (fake.task = task),
    configure: async () => (fake.scheduled = true),
    stop: async () => (fake.scheduled = false),
    finish: jest.fn(),
  };
  return fake;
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
  NativeModules.NotifeeApiModule = notifeeModule;
};

/** Ends any running process and starts another, with no screen shown yet. */
export const startProcess = async () => {
  const backgroundFetch = fakeBackgroundFetch();
  loadAfresh(backgroundFetch);
  const {store} = require('../src/store');
  const {settingsChanged} = require('../src/store/settings');
  const {watchBackend} = require('../src/services/backendWatch');
  const {watchAlerts} = require('../src/services/push/alertWatch');
  await require('../src/services/push/backgroundTask').registerBackgroundTask();

  let stops = [];
  const app = {
    store,
    backgroundFetch,
    PushService: require('../src/services/push/PushService').PushService,
    open: async () => {
      stops = [watchBackend(), watchAlerts()];
      await settle();
    },
    leave: () => stops.splice(0).forEach(stop => stop()),
    /** The fan looks at the app for a moment. */
    visit: async () => {
      app.leave();
      await app.open();
      app.leave();
    },
    wakeInBackground: () => Promise.all([backgroundFetch.task({taskId: 'fetch'}), settle()]),
    set: async settings => {
      store.dispatch(settingsChanged(settings));
      await settle();
    },
  };
  return app;
};
