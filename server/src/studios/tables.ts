import type { Studio } from '@studio/core/studios/model';
import type { SyncedTable } from '@studio/core/sync/api';
import type { User } from '@studio/core/users/model';
import type { Generated } from 'kysely';
import type { DefaultedJson, Json, StudioRow, Synced } from '../database/columns';

type StudioColumns = Omit<Studio, 'openingHours' | 'templates'>;

export type StudioTables = {
  serverState: { tokenSecret: string; epoch: Generated<string> };
  studios: Synced<
    StudioColumns,
    'reminderHoursBefore' | 'closedDays' | 'checklist' | 'certificateRetentionMonths'
  > & {
    openingHours: DefaultedJson<Studio['openingHours']>;
    templates: DefaultedJson<Studio['templates']>;
  };
  studioLogos: { studioId: Generated<string>; token: string; png: Uint8Array };
  changeCounters: { studioId: string; version: Generated<number> };
  tombstones: { studioId: string; table: SyncedTable; id: string; version: number };
  users: Synced<User, 'authSubject' | 'active'>;
  credentials: {
    studioId: Generated<string>;
    userId: string;
    passwordHash: string | null;
    linkHash: string | null;
    linkExpiresAt: string | null;
  };
  sessions: StudioRow & { userId: string; generation: Generated<number>; refreshedAt: Generated<string> };
  storedAnswers: {
    studioId: Generated<string>;
    userId: string;
    key: string;
    requestHash: string;
    answer: Json<unknown>;
    createdAt: Generated<string>;
  };
};
