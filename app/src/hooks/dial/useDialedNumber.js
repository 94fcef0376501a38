import { NUMBER_ERROR_TEXT } from '@fiveline/client/presentation/numberText.js';
import { parseNumber } from '@fiveline/contract/parseNumber.js';
import { useState } from 'react';

import { usePrefetchKey } from '../keys/usePrefetchKey';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

/**
 * The digits on the Dial pad. Refused input leaves them unchanged.
 * `error` is an `Error`, or `{ text }` for refused input, and the next accepted input clears it.
 */
export function useDialedNumber() {
  const { clipboard } = useServices();
  const [digits, setDigits] = useState('');
  const [error, setError] = useState(null);
  usePrefetchKey(digits);

  function enterText(text) {
    const result = parseNumber(text);
    setError(result.error ? { text: NUMBER_ERROR_TEXT[result.error] } : null);
    if (!result.error) setDigits(result.digits);
  }

  function enterPastedText(text) {
    if (parseNumber(text).digits === '') setError({ text: 'Copy a number first, then paste it' });
    else enterText(text);
  }

  const paste = useAsyncAction(clipboard.getText, {
    onSuccess: enterPastedText,
    onError: setError,
  });

  return { digits, error, setError, enterText, pasteText: paste.runAction };
}
