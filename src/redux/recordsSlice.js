import { createSlice } from '@reduxjs/toolkit';

import { RECORD_TYPES } from '../constants/records';
import { sessionEnded } from './sessionSlice';

// state[type][id] is the data of a live record. Tombstones and stamps stay in the sync layer.
const initialState = Object.fromEntries(RECORD_TYPES.map((type) => [type, {}]));

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsChanged(state, { payload: records }) {
      for (const { type, id, data } of records) {
        if (data === null) delete state[type][id];
        else state[type][id] = data;
      }
    },
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
});

export const { recordsChanged } = recordsSlice.actions;
