/** Letters that Unicode decomposition leaves alone. */
const PLAIN_LETTERS: Record<string, string> = {
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const NOT_ASCII = /[^ -~]/;
const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const UNSPOKEN = /['`\u02bc\u2018\u2019\u200b-\u200f\u202a-\u202e]/g;
const SEPARATORS = /[\s.,()\-\u2010-\u2015]+/g;

function foldLetters(text: string): string {
  if (!NOT_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter);
}

/** Lower-case words without accents or apostrophes, with one space between them. */
export const foldText = (text: string): string =>
  foldLetters(text).replace(UNSPOKEN, '').replace(SEPARATORS, ' ').trim();

/** Folded text as plates are compared: without spaces, and with O as 0 and I as 1. */
export const asCode = (folded: string): string =>
  folded.replace(/ /g, '').replace(/o/g, '0').replace(/i/g, '1');

export const foldCode = (text: string): string => asCode(foldText(text));
