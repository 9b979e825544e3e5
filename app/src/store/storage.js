import {createSlice} from '@reduxjs/toolkit';

/** Which saved slices could not be written the last time, so that the fan can be told. */
export const storageSlice = createSlice({
  name: 'storage',
  initialState: {},
  reducers: {
    saveSettled: (state, {payload: {name, failed}}) => {
      state[name] = failed;
    },
  },
});

export const {saveSettled} = storageSlice.actions;
export const selectSaveFailed = state => Object.values(state.storage).includes(true);
