import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface ConnectionState {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the latest sync failed, or null if it succeeded. */
  failure: 'server' | 'storage' | null;
}

const initialState: ConnectionState = {
  isOnline: true,
  isSyncing: false,
  failure: null,
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionChanged(
      state,
      { payload }: PayloadAction<Partial<ConnectionState>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { connectionChanged } = connectionSlice.actions;
