import { getCallStatusText } from '@fiveline/client/presentation/callText.js';
import { separateDigits } from '@fiveline/client/presentation/numberText.js';
import { parseNumber } from '@fiveline/contract/parseNumber.js';

/** Returns what a screen reader says when the dialer enters `state`. */
export function getAnnouncement({ call, pendingStep, input }) {
  if (call) return getCallStatusText(call);
  if (pendingStep) return 'Calling…';
  // A screen reader would say the field's own value as one quantity.
  const { digits, isComplete } = parseNumber(input);
  return isComplete ? separateDigits(`Ready to call ${digits}`) : '';
}
