import AsyncStorage from '@react-native-async-storage/async-storage';
import {createAction, createSlice} from '@reduxjs/toolkit';
import {saveSettled} from './storage';

const VERSION = 1;

/** "Clear my data": every saved slice goes back to its defaults, but for its `keptOnClear`. */
export const dataCleared = createAction('dataCleared');

/**
 * A slice that is kept on the phone as `{version, values}` under its name. Each field of `schema`
 * has a `.catch()` default, so a damaged or missing value resets that value alone.
 */
export const createSavedSlice = ({name, schema, reducers, keptOnClear = () => ({})}) => ({
  schema,
  ...createSlice({
    name,
    initialState: () => schema.parse({}),
    reducers: {...reducers, restored: (_state, {payload}) => payload},
    extraReducers: builder =>
      builder.addCase(dataCleared, state => schema.parse(keptOnClear(state))),
  }),
});

const valuesIn = text => {
  try {
    return {...JSON.parse(text).values};
  } catch {
    return {};
  }
};

/** Loads a slice into the store, then writes each change. Returns a way to await the writes. */
export const keepSaved = async (store, {name, schema, actions}) => {
  store.dispatch(actions.restored(schema.parse(valuesIn(await AsyncStorage.getItem(name)))));

  let written = store.getState()[name];
  let writing = Promise.resolve();
  const write = values =>
    AsyncStorage.setItem(name, JSON.stringify({version: VERSION, values})).then(
      () => store.dispatch(saveSettled({name, failed: false})),
      () => store.dispatch(saveSettled({name, failed: true})),
    );

  store.subscribe(() => {
    const values = store.getState()[name];
    if (values === written) return;
    written = values;
    writing = writing.then(() => write(values));
  });
  return () => writing;
};
