import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { readItem, writeItems } from '../storage/items';
import type { AppThunk } from '../types';

/** The choice belongs to the phone, which stays on one boat while its crews change. */
const STORAGE_KEY = 'my-vessel';

export const myVesselSlice = createSlice({
  name: 'myVesselId',
  initialState: null as string | null,
  reducers: { myVesselChanged: (_state, { payload }: PayloadAction<string | null>) => payload },
});

const { myVesselChanged } = myVesselSlice.actions;

export function loadMyVessel(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    dispatch(myVesselChanged((await readItem(services.storage, STORAGE_KEY)) || null));
  };
}

export function saveMyVessel(vesselId: string | null): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await writeItems(services.storage, { [STORAGE_KEY]: vesselId ?? '' });
    dispatch(myVesselChanged(vesselId));
  };
}
