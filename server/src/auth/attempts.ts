import { Refusal } from '@studio/core/contract/problem';
import { MINUTE } from '@studio/core/time';
import { LRUCache } from 'lru-cache';

const WINDOW_MINUTES = 10;

export type Attempts = {
  /** Counts an attempt, and refuses with 429 past the limit. */
  count: (key: string) => void;
  forget: (key: string) => void;
};

export function limitAttempts(most: number): Attempts {
  const counts = new LRUCache<string, number>({
    max: 100_000,
    ttl: WINDOW_MINUTES * MINUTE,
    noUpdateTTL: true,
  });
  return {
    count(key) {
      const count = (counts.get(key) ?? 0) + 1;
      counts.set(key, count);
      if (count > most) {
        throw new Refusal(429, {
          code: 'rate_limited',
          message: `Too many attempts. Try again in ${WINDOW_MINUTES} minutes.`,
        });
      }
    },
    forget: (key) => void counts.delete(key),
  };
}
