import { NUMBER_LENGTH } from './limits.js';

// White space, invisible formatting characters, dashes, brackets, quotes and grouping punctuation.
const SEPARATORS = /[\s\p{Cf}\p{Pd}\p{Ps}\p{Pe}\p{Pi}\p{Pf}.,'"#/_·•−٫٬،、。]/gu;
// The two code points that turn a digit into a keycap emoji.
const KEYCAP_MARKS = /\ufe0f|\u20e3/g;
const DECIMAL_DIGIT = /^\p{Nd}$/u;
const MAX_INPUT_LENGTH = 100;

function isDecimalDigit(character) {
  return DECIMAL_DIGIT.test(character);
}

// Unicode encodes each script's digits as consecutive code points, 0 to 9. Such ranges can be
// adjacent, hence the remainder.
function getDigitValue(character) {
  const codePoint = character.codePointAt(0);
  let rangeStart = codePoint;
  while (isDecimalDigit(String.fromCodePoint(rangeStart - 1))) rangeStart -= 1;
  return (codePoint - rangeStart) % 10;
}

/**
 * Parses a complete or partial number as it was typed or pasted. It never truncates.
 *
 * @param {string} input
 * @returns {{ digits: string, isComplete: boolean } |
 *   { error: 'invalidCharacter' | 'tooLong' | 'leadingZero' }}
 */
export function parseNumber(input) {
  const trimmedInput = input.trim();
  if (trimmedInput.length > MAX_INPUT_LENGTH) return { error: 'tooLong' };

  const characters = [...trimmedInput.replace(SEPARATORS, '').replace(KEYCAP_MARKS, '')];
  if (!characters.every(isDecimalDigit)) return { error: 'invalidCharacter' };
  if (characters.length > NUMBER_LENGTH) return { error: 'tooLong' };

  const digits = characters.map(getDigitValue).join('');
  if (digits.startsWith('0')) return { error: 'leadingZero' };
  return { digits, isComplete: digits.length === NUMBER_LENGTH };
}
