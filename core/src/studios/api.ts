import { isSupportedCountry } from 'libphonenumber-js/min';
import { z } from 'zod';
import { endpoint } from '../contract/endpoint';
import { clock, day, optionalText, requiredText, text, whole } from '../contract/fields';
import { isTimeZone } from '../time';
import { studioSchema } from './model';

export const studioProfile = z.object({
  name: requiredText('Enter the studio’s name'),
  timezone: text(60).refine(isTimeZone, 'Use a time zone like Europe/Warsaw'),
  currency: text(3)
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, 'Use three letters, like PLN'),
  country: text(2)
    .toUpperCase()
    .refine((code): boolean => isSupportedCountry(code), 'Use a two-letter country code, like PL'),
});

const workingDay = z
  .object({ open: clock, close: clock })
  .refine(({ open, close }) => open < close, { path: ['close'], message: 'Closing must be after opening' });

export const studioSettings = studioProfile.extend({
  reminderHoursBefore: whole(1, 336),
  qrBaseUrl: optionalText(200)
    .refine(
      (url) => url === null || /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(url),
      'Use an address like https://studio.example.com',
    )
    .transform((url) => url?.replace(/\/+$/, '') ?? null),
  openingHours: z
    .array(workingDay.nullable())
    .length(7)
    .refine((week) => week.some(Boolean), 'Keep at least one day open')
    .nullable(),
  closedDays: z.array(day).max(1000),
  checklist: z.array(requiredText('Enter the item')).max(40, 'Use at most 40 items'),
  certificateRetentionMonths: whole(0, 240),
});

export const getStudio = endpoint({
  method: 'GET',
  path: '/studio',
  summary: 'Read your studio',
  response: studioSchema,
});

export const updateStudio = endpoint({
  method: 'PATCH',
  path: '/studio',
  summary: 'Change the studio’s settings',
  access: 'admin',
  body: studioSettings.partial(),
  response: studioSchema,
});

export const uploadLogo = endpoint({
  method: 'PUT',
  path: '/studio/logo',
  summary: 'Replace the studio’s logo with a JPEG, PNG or WebP picture',
  access: 'admin',
  multipart: true,
  response: studioSchema,
});

export const removeLogo = endpoint({
  method: 'DELETE',
  path: '/studio/logo',
  summary: 'Remove the studio’s logo',
  access: 'admin',
  response: studioSchema,
});
