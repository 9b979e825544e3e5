import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';
import {createSavedSlice} from './saved';

/** What the backend last said of itself that still matters offline. */
export const backendSlice = createSavedSlice({
  name: 'backend',
  schema: z.object({
    demo: z.boolean().catch(false),
    // The backend's clock minus the phone's.
    clockOffsetMs: z.int().catch(0),
  }),
  keptOnClear: state => state,
  reducers: {backendDescribed: (state, {payload}) => Object.assign(state, payload)},
});

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {online: true, onAirSessionId: null, onAirKind: null, outdated: false},
  reducers: {connectionChanged: (state, {payload}) => Object.assign(state, payload)},
});

export const {backendDescribed} = backendSlice.actions;
export const {connectionChanged} = connectionSlice.actions;
export const selectDemo = state => state.backend.demo;
export const selectOnline = state => state.connection.online;
export const selectOutdated = state => state.connection.outdated;
export const selectConnection = state => state.connection;
