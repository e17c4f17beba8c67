import { z } from 'zod';
import { LIMITS } from '../limits';
import { readDecimal } from '../money';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const id = (message = 'Not a valid id'): z.ZodGUID => z.guid(message).toLowerCase();
export const byId = z.object({ id: id() });

export function text(max: number): z.ZodString {
  return z
    .string('Enter some text')
    .trim()
    .max(max, `Use at most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a character that cannot be stored');
}

export const requiredText = (message: string, max: number = LIMITS.name): z.ZodType<string, string> =>
  z.string(message).pipe(text(max).min(1, message));

/** Text that may be left empty, which is stored as null. */
export const optionalText = (max: number = LIMITS.note): z.ZodType<string | null, string | null> =>
  text(max)
    .nullable()
    .transform((value) => value || null);

const EMAIL = /^[^\s@<>(),;:"\\[\]]+@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/;
const EMAIL_HINT = 'Enter an email like name@example.com';

export const email = text(254).toLowerCase().regex(EMAIL, EMAIL_HINT);

export const optionalEmail = text(254)
  .toLowerCase()
  .refine((value) => value === '' || EMAIL.test(value), EMAIL_HINT)
  .nullable()
  .transform((value) => value || null);

/** A decimal with two places, from a number or from text with a decimal point or comma. */
export function decimal(max: number): z.ZodType<string, string | number> {
  return z.union([z.string().max(30), z.number()], 'Enter a number').transform((value, context) => {
    const read = readDecimal(String(value));
    if (read !== null && Number(read) <= max) return read;
    context.addIssue(
      read === null ? 'Enter a number with at most 2 decimals, like 1250.50' : `At most ${max}`,
    );
    return z.NEVER;
  });
}

export const money = decimal(99_999_999.99);

/** A whole number, also as typed into a form or a query string. */
export function whole(min: number, max: number): z.ZodType<number, string | number> {
  const hint = `Enter a whole number from ${min} to ${max}`;
  const typed = z
    .string()
    .trim()
    .regex(/^(\d+|\d{1,3}([\s,.]\d{3})+)([.,]00?)?$/, hint)
    .transform((value) => Number(value.replace(/[.,]00?$|\D/g, '')));
  return z.union([z.number(), typed], hint).pipe(z.number(hint).int(hint).min(min, hint).max(max, hint));
}

/** A whole number that may be left empty. */
export function optionalWhole(min: number, max: number): z.ZodType<number | null, string | number | null> {
  return z
    .union([z.number(), z.string(), z.null()], 'Enter a whole number')
    .transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value))
    .pipe(whole(min, max).nullable());
}

const YEAR_HINT = 'Choose a date between 1990 and 2099';
const inKnownYears = (value: string): boolean => value >= '1990' && value < '2100';

export const instant = z.iso
  .datetime({ offset: true, error: 'Use ISO 8601 with an offset, like 2027-03-29T10:00:00+02:00' })
  .refine(inKnownYears, YEAR_HINT)
  .transform((value) => new Date(value).toISOString());

export const day = z.iso.date('Use a date like 2027-03-29').refine(inKnownYears, YEAR_HINT);

export const clock = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, 'Use a time like 08:30');
