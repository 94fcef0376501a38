import { isOutcomeUnknown } from '@fiveline/client/isOutcomeUnknown.js';
import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { MAX_TEXT_CODE_POINTS } from '@fiveline/contract/limits.js';

/** Whether `error` is about the recipient's number, and so belongs beside its field. */
export function isRecipientError(error) {
  return [ERROR_CODES.ownNumber, ERROR_CODES.numberNotInUse].includes(error?.code);
}

export function formatCount(count) {
  return count.toLocaleString('en');
}

export function getLengthErrorText(characterCount) {
  const excessCount = characterCount - MAX_TEXT_CODE_POINTS;
  if (excessCount <= 0) return null;
  return `Too long by ${formatCount(excessCount)} ${excessCount === 1 ? 'character' : 'characters'}`;
}

export function getSendErrorText(error) {
  return isOutcomeUnknown(error)
    ? "Couldn't confirm it was sent. Send again: it won't arrive twice."
    : getErrorText(error, "Couldn't send your message. Try again.");
}
