import { DAY } from '@studio/core/time';
import { storage } from '../../infrastructure/storage';
import { sessionSlice } from '../session/slice';
import type { Thunk } from '../store';
import { outboxSlice, type Edit } from './slice';

/** Unsent edits cannot be fetched again, so a new format must come with a reader for this one. */
const FORMAT = 1;
const NOT_SAVED = 'Not saved: this phone has no storage left. Free some space and try again.';

const EXPIRY = '/expires';
const keyFor = (userId: string): string => `outbox/${userId}`;

function parse(text: string): Edit[] | null {
  try {
    const { format, edits } = JSON.parse(text) as { format: number; edits: Edit[] };
    return format === FORMAT && Array.isArray(edits) ? edits : null;
  } catch {
    return null;
  }
}

/**
 * Saves a change to the outbox and only then shows it. A failed save throws, unless `evenUnsaved` is set:
 * that suits the server's verdicts, which sending the edit again would bring back.
 */
export const changeOutbox =
  (change: (edits: Edit[]) => Edit[], { evenUnsaved = false } = {}): Thunk<Promise<void>> =>
  (dispatch, getState, link) => {
    const { user } = getState().session;
    const stillSignedIn = (): boolean => getState().session.user === user;
    const saved = Promise.resolve(link.savingOutbox).then(async () => {
      if (!user || !stillSignedIn()) return;
      const edits = change(getState().outbox);
      await storage.write([[keyFor(user.id), JSON.stringify({ format: FORMAT, edits })]]).catch(() => {
        if (!evenUnsaved) throw new Error(NOT_SAVED);
      });
      if (stillSignedIn()) dispatch(outboxSlice.actions.replaced(edits));
    });
    link.savingOutbox = saved.catch(() => undefined);
    return saved;
  };

/** What cannot be read is set aside rather than overwritten, and reported. */
export const loadOutbox =
  (userId: string): Thunk<Promise<void>> =>
  async (dispatch) => {
    const key = keyFor(userId);
    const [text] = await storage.read([key]).catch(() => ['']);
    if (text === null || text === undefined) return;
    const edits = parse(text);
    if (edits) return void dispatch(outboxSlice.actions.replaced(edits));
    dispatch(sessionSlice.actions.outboxUnreadable());
    if (text === '') return;
    await storage
      .write([[`${key}/unreadable`, text]])
      .then(() => storage.remove([key]))
      .catch(() => undefined);
  };

/** A deactivated user's unsent edits wait a week, in case the account is turned back on. */
export const expireOutbox = (userId: string): Promise<void> =>
  storage.write([[keyFor(userId) + EXPIRY, String(Date.now() + 7 * DAY)]]);

/** Removes the edits whose week is over. Those of a user who signs in again in time stop expiring. */
export async function sweepOutboxes(returningUserId?: string): Promise<void> {
  for (const marker of (await storage.keys()).filter((key) => key.endsWith(EXPIRY))) {
    const key = marker.slice(0, -EXPIRY.length);
    const [expiresAt] = await storage.read([marker]);
    if (Number(expiresAt) <= Date.now()) await storage.remove([key, `${key}/unreadable`, marker]);
    else if (returningUserId && key === keyFor(returningUserId)) await storage.remove([marker]);
  }
}
