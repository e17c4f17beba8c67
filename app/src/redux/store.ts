import { combineReducers, configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import { copyReducer } from './copy/slice';
import { createLink, type Link } from './link';
import { outboxSlice } from './outbox/slice';
import { remote } from './remote';
import { sessionSlice } from './session/slice';

const combined = combineReducers({
  session: sessionSlice.reducer,
  copy: copyReducer,
  outbox: outboxSlice.reducer,
  [remote.reducerPath]: remote.reducer,
});

export type RootState = ReturnType<typeof combined>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Link, UnknownAction>;

export const store = configureStore({
  // Nothing of one user's state outlives their session.
  reducer: (state: RootState | undefined, action: UnknownAction) =>
    combined(sessionSlice.actions.ended.match(action) ? undefined : state, action),
  // The development checks walk the whole state on every action, and the copy holds tens of thousands of rows in Maps.
  middleware: (defaults) =>
    defaults({
      thunk: { extraArgument: createLink() },
      immutableCheck: false,
      serializableCheck: false,
    }).concat(remote.middleware),
});

export type AppDispatch = typeof store.dispatch;
