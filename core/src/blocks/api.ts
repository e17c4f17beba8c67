import { z } from 'zod';
import { was } from '../contract/edits';
import { done, endpoint } from '../contract/endpoint';
import { byId, id, instant, requiredText } from '../contract/fields';
import { LIMITS } from '../limits';
import { MINUTE, spanOf } from '../time';
import { blockSchema } from './model';

const blockFields = z.object({
  label: requiredText('Say what the time is blocked for'),
  stationId: id('Choose a station'),
  start: instant,
  end: instant,
});

/** A whole block, with the rules that hold between its fields. */
export const blockInput = blockFields.extend({ id: id().optional() }).superRefine((block, context) => {
  const { start, end } = spanOf(block);
  const refuse = (message: string): void => context.addIssue({ code: 'custom', path: ['end'], message });
  if (end <= start) refuse('The end must be after the start');
  if (end - start > LIMITS.bookingMin * MINUTE) refuse('Block at most 14 days at a time');
});

export const createBlock = endpoint({
  method: 'POST',
  path: '/blocks',
  summary: 'Block time on a station; 409 `station_busy` carries `nextFreeSlot`',
  status: 201,
  body: blockInput,
  response: blockSchema,
});

export const updateBlock = endpoint({
  method: 'PATCH',
  path: '/blocks/:id',
  summary: 'Move or rename blocked time',
  params: byId,
  body: blockFields.partial().extend({ was }),
  response: blockSchema,
});

export const removeBlock = endpoint({
  method: 'DELETE',
  path: '/blocks/:id',
  summary: 'Free blocked time',
  params: byId,
  response: done,
});
