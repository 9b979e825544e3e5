import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {alertsSlice, alertStatusSlice} from './alerts';
import {backendSlice, connectionSlice} from './backend';
import {liveSlice} from './live';
import {quizScoresSlice} from './quizScores';
import {settingsSlice} from './settings';
import {storageSlice} from './storage';
import {votesSlice} from './votes';
import {watchedSlice} from './watched';

export const SAVED_SLICES = [
  settingsSlice,
  backendSlice,
  alertsSlice,
  quizScoresSlice,
  votesSlice,
  watchedSlice,
];

export const store = configureStore({
  reducer: combineSlices(
    ...SAVED_SLICES,
    alertStatusSlice,
    connectionSlice,
    liveSlice,
    storageSlice,
  ),
  // Both checks walk the whole state on each action, and a frame arrives every second.
  middleware: defaults => defaults({immutableCheck: false, serializableCheck: false}),
});

/** Calls `listener` with the selected value now and whenever it changes. Returns the way to stop. */
export const watchStore = (select, listener) => {
  let value = select(store.getState());
  const stop = store.subscribe(() => {
    const next = select(store.getState());
    if (next === value) return;
    value = next;
    listener(next);
  });
  listener(value);
  return stop;
};
