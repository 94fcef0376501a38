import { WEB_CALLER } from '@fiveline/contract/fields.js';

/** What the user reads for each `error` of `parseNumber`. */
export const NUMBER_ERROR_TEXT = {
  invalidCharacter: 'A Fiveline number has only digits',
  tooLong: 'Too long: a Fiveline number has 5 digits',
  leadingZero: 'Fiveline numbers never start with 0',
};

export function getPeerName(peerNumber) {
  return peerNumber === WEB_CALLER ? 'Web caller' : peerNumber;
}

/** Separates the digits of every number in `text`, so that a screen reader says them one by one. */
export function separateDigits(text) {
  return text.replace(/\b\d{5}\b/g, (number) => [...number].join(' '));
}
