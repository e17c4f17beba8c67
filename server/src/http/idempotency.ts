import { badInput, ruleRefuses } from '@studio/core/contract/problem';
import type { FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import type { z } from 'zod';
import type { UserScope } from '../scope';

/** Runs `work` at most once for each Idempotency-Key. Its answer is stored in the same transaction. */
export async function answerOnce<T>(
  { tx, user }: UserScope,
  request: FastifyRequest,
  shape: z.ZodType,
  work: () => Promise<T>,
): Promise<T> {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return work();
  if (key.length > 200) throw badInput({ 'Idempotency-Key': 'Use at most 200 characters' });

  const requestHash = hash('sha256', JSON.stringify([request.method, request.url, request.body]));
  const stored = await tx
    .selectFrom('storedAnswers')
    .select(['requestHash', 'answer'])
    .where('userId', '=', user.id)
    .where('key', '=', key)
    .executeTakeFirst();
  if (stored?.requestHash === requestHash) return stored.answer as T;
  if (stored)
    throw ruleRefuses('idempotency_key_reused', 'This Idempotency-Key was used for a different request');

  const answer = await work();
  await tx
    .insertInto('storedAnswers')
    .values({ userId: user.id, key, requestHash, answer: JSON.stringify(shape.parse(answer)) })
    .execute();
  return answer;
}
