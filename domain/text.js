// Letters that Unicode normalization does not decompose into a base letter and a mark.
const BASE_LETTERS = { æ: 'ae', đ: 'd', ð: 'd', ı: 'i', ł: 'l', ø: 'o', œ: 'oe', ß: 'ss' };
const MAX_FILE_NAME_PART_LENGTH = 48;

export const formatCount = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const compareNames = new Intl.Collator('en-US', { sensitivity: 'base' }).compare;

/** Compares by code unit, which orders ISO dates without the cost of a collator. */
export function compareStrings(left, right) {
  if (left === right) return 0;
  return left < right ? -1 : 1;
}

/** Removes case, accents, apostrophes and extra spaces: " Zoë  O’Neil" becomes "zoe oneil". */
export function normalizeText(text) {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[æđðıłøœß]/g, (letter) => BASE_LETTERS[letter])
    .replace(/[\s,-]+/g, ' ')
    .trim();
}

/** Reduces user text to one path segment that is valid on iOS, Android, Windows and in a ZIP. */
export function sanitizeFileName(text) {
  const visibleText = text.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ').trim();
  return [...visibleText].slice(0, MAX_FILE_NAME_PART_LENGTH).join('').trim() || 'Client';
}
