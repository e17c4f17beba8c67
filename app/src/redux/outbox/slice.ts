import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Problem } from '@studio/core/contract/problem';
import type { RowOf, SyncedTable } from '@studio/core/sync/api';
import type { Request } from '../../api/client';

/** How an edit shows on this phone until the server's own rows arrive. */
export type Effect = {
  [Name in SyncedTable]: { table: Name; id: string } & (
    { set: Partial<RowOf<Name>> } | { create: RowOf<Name> } | { remove: true }
  );
}[SyncedTable];

export type Edit = {
  /** Its Idempotency-Key. */
  key: string;
  /** What it does, in the user's words: "Move KR7H219 to 11:00". */
  label: string;
  request: Request;
  effects: Effect[];
  /** The keys of earlier edits that it builds on. It is held back while one of them stands refused. */
  after?: string[];
  /** Set once the server has it. The edit stays as an overlay until the copy reaches this version. */
  appliedAt?: number;
  /** Set if the server refused it. */
  problem?: Problem;
};

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Edit[],
  reducers: { replaced: (_state, { payload }: PayloadAction<Edit[]>) => payload },
});
