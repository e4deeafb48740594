import { configureStore, createListenerMiddleware, type Store } from '@reduxjs/toolkit';

import type { Services } from '../services';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export function createStore(services: Services): AppStore {
  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These debug-build checks walk the whole history on every tick.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createListenerMiddleware({ extra: services }).middleware),
  });
}
