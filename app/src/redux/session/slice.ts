import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { User } from '@studio/core/users/model';

export type SessionState = {
  restored: boolean;
  /** As of sign-in. The copy has the current row. */
  user: User | null;
  server: string;
  /** Why the last session ended, for the sign-in screen. */
  notice: string | null;
  online: boolean;
  copySaveFailed: boolean;
  outboxUnreadable: boolean;
};

const initialState: SessionState = {
  restored: false,
  user: null,
  server: '',
  notice: null,
  online: true,
  copySaveFailed: false,
  outboxUnreadable: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    started: (_state, { payload }: PayloadAction<{ user: User; server: string }>) => ({
      ...initialState,
      ...payload,
      restored: true,
    }),
    ended: (_state, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      restored: true,
      notice: payload,
    }),
    reached(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
    copySaveFailed(state, { payload }: PayloadAction<boolean>) {
      state.copySaveFailed = payload;
    },
    outboxUnreadable(state) {
      state.outboxUnreadable = true;
    },
  },
});
