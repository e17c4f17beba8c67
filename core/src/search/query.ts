import { asCode, foldText } from './fold';

export const MAX_QUERY_LENGTH = 200;

/** What was typed, in each form in which it is compared. */
export type Query = {
  text: string;
  words: string[];
  wordCodes: string[];
  code: string;
  /** Empty unless the text could be part of a phone number. */
  digits: string;
  /** The digits after a leading 00 or 0, which a stored number does not have. */
  dialled: string;
};

export function readQuery(typed: string): Query {
  const text = foldText(typed.replace(/^(\s*(?:\+|00)\d{1,3}\s*)\(0\)/, '$1'));
  const words = text === '' ? [] : text.split(' ');
  const digits = /^\+?[\d /]+$/.test(text) ? text.replace(/\D/g, '') : '';
  return {
    text,
    words,
    wordCodes: words.map(asCode),
    code: asCode(text),
    digits,
    dialled: digits.replace(/^00?/, ''),
  };
}
