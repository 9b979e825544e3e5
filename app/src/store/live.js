import {createSlice} from '@reduxjs/toolkit';

/*
 * What each of the two players, `live` and `watch`, has at its playhead. `status` is loading,
 * playing, reconnecting, early (the TV has yet to reach the first frame) or idle (nothing is on).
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
  battleEnd: null,
};

export const liveSlice = createSlice({
  name: 'live',
  initialState: {live: NOTHING_SHOWN, watch: NOTHING_SHOWN},
  reducers: {
    playbackChanged: (state, {payload: {source, ...changes}}) => {
      Object.assign(state[source], changes);
    },
    playbackClosed: (state, {payload: source}) => {
      state[source] = NOTHING_SHOWN;
    },
  },
});

export const {playbackChanged, playbackClosed} = liveSlice.actions;
export const selectPlayback = (state, source) => state.live[source];
