import {createSlice} from '@reduxjs/toolkit';
import {dataCleared} from './saved';

/*
 * What each of the two players, `live` and `watch`, has at its playhead. The `timeline` is cut to
 * the `frame`. `status` is loading, playing, reconnecting, early (the TV has yet to reach the first
 * frame), idle (nothing is on) or hidden (the fan must first agree to see session `hiddenId`).
 */
const NOTHING_SHOWN = {
  status: 'loading',
  timeline: null,
  track: null,
  frame: null,
  motion: null,
  kind: null,
  speed: 1,
  paused: false,
  behind: false,
  atEnd: false,
  battleEnd: null,
  hiddenId: null,
  // The moment that is being played again.
  replaying: null,
  // On Live, `{fromT, toT}` of what went by while the fan was away.
  missed: null,
  // On Watch, `{fromT, toT, flags, blind}` of what the scrubber may show.
  span: null,
  inHighlights: false,
  // On Watch, whether the playhead has all but reached the present of a running session.
  caughtUp: false,
};

const NEITHER_PLAYS = {live: NOTHING_SHOWN, watch: NOTHING_SHOWN};

export const liveSlice = createSlice({
  name: 'live',
  initialState: NEITHER_PLAYS,
  reducers: {
    playbackChanged: (state, {payload: {source, ...changes}}) => {
      Object.assign(state[source], changes);
    },
    playbackClosed: (state, {payload: source}) => {
      state[source] = NOTHING_SHOWN;
    },
  },
  extraReducers: builder => builder.addCase(dataCleared, () => NEITHER_PLAYS),
});

export const {playbackChanged, playbackClosed} = liveSlice.actions;
export const selectPlayback = (state, source) => state.live[source];
