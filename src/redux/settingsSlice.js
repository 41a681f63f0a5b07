import {createSlice} from '@reduxjs/toolkit';

import {DEFAULT_SETTINGS} from '../storage/settingsRepository';
import {clientChanged} from './accountSlice';
import {createClientThunk} from './createClientThunk';

/** Needs no services, because the theme and text size also apply while signed out. */
export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {settingsChanged: (state, {payload}) => payload},
  extraReducers: builder => {
    builder.addCase(
      clientChanged,
      (state, {payload}) => payload.settings ?? DEFAULT_SETTINGS,
    );
  },
});

export const {settingsChanged} = settingsSlice.actions;

export const selectSettings = state => state.settings;

export const updateSettings = createClientThunk((client, changes) =>
  client.updateSettings(changes),
);
