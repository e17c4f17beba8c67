import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { badInput } from '../contract/problem';

const INTERNATIONAL = /^\+\d{8,15}$/;

/** A phone as typed, in international format, or null if it cannot be one. */
export function readPhone(typed: string, country: string): string | null {
  const compact = typed
    .normalize('NFKC')
    .replace(/^(\s*(?:\+|00)\d{1,3}\s*)\(0\)/, '$1')
    .replace(/[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/^00(?!11)/, '+');
  if (!/^\+?\d+$/.test(compact)) return null;
  const parsed = parsePhoneNumberFromString(compact, country as CountryCode);
  const number = parsed?.isValid() ? parsed.number : compact;
  return INTERNATIONAL.test(number) ? number : null;
}

/** As `readPhone`, but an unreadable phone is refused at its field. An empty one stays empty. */
export function requirePhone<Empty extends null | undefined>(
  typed: string | Empty,
  country: string,
): string | Empty {
  if (typeof typed !== 'string') return typed;
  const phone = readPhone(typed, country);
  if (phone === null) throw badInput({ phone: 'Enter a full phone number, or + and 8–15 digits' });
  return phone;
}

export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
