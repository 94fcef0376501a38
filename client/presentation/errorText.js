import { ERROR_CODES } from '@fiveline/contract/errors.js';

const ERROR_TEXT = {
  [ERROR_CODES.numberNotInUse]: 'Number not in use',
  [ERROR_CODES.ownNumber]: "That's your own number",
  [ERROR_CODES.keyChanged]: "This number's key changed",
  [ERROR_CODES.poolExhausted]: 'Every number is taken right now. Try again tomorrow.',
  [ERROR_CODES.inboxFull]:
    "This number can't take more messages yet. Try again tomorrow, or once some are read.",
  [ERROR_CODES.blockListFull]: 'Your blocked list is full. Unblock a number first.',
  [ERROR_CODES.noConnection]: 'No connection',
  [ERROR_CODES.timeout]: 'That took too long. Try again.',
  [ERROR_CODES.microphoneDenied]: 'Fiveline needs the microphone for calls',
  [ERROR_CODES.microphoneUnavailable]: "Can't use the microphone. Is another app using it?",
  [ERROR_CODES.callInProgress]: "You're already on a call",
  [ERROR_CODES.imageTooLarge]: 'That image is too large. The limit is 3 MB once compressed.',
  [ERROR_CODES.imageUnreadable]: "That file can't be read as an image",
  [ERROR_CODES.phonebookFull]: 'Phonebook full',
  [ERROR_CODES.alreadySaved]: 'Already in your phonebook',
};

function formatDelay(seconds) {
  const minutes = Math.ceil(seconds / 60);
  if (minutes <= 1) return 'a minute';
  if (minutes < 60) return `${minutes} minutes`;
  const hours = Math.ceil(minutes / 60);
  return hours === 1 ? 'an hour' : `${hours} hours`;
}

/** Returns what the user reads for `error`, or `fallbackText` if its code has no text of its own. */
export function getErrorText(error, fallbackText = 'Something went wrong. Try again.') {
  if (error.code === ERROR_CODES.rateLimited) {
    return `That's the limit for now. Try again in ${formatDelay(error.retryAfterSeconds ?? 0)}.`;
  }
  return ERROR_TEXT[error.code] ?? fallbackText;
}
