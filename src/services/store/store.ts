import {
  combineSlices,
  configureStore,
  Tuple,
  type Store,
} from '@reduxjs/toolkit';
import { connectionSlice } from './connectionSlice';
import { queueSlice } from './queueSlice';
import { replicaSlice } from './replicaSlice';

const reducer = combineSlices(replicaSlice, queueSlice, connectionSlice);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

/** Each session has a store of its own, so one user's late response cannot reach the next user's state. */
export function createAppStore(): AppStore {
  // The default middleware walks the whole state after every action.
  return configureStore({
    reducer,
    middleware: () => new Tuple(),
    devTools: false,
  });
}
