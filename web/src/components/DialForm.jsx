import { NUMBER_ERROR_TEXT } from '@fiveline/client/presentation/numberText.js';
import { parseNumber } from '@fiveline/contract/parseNumber.js';
import { LoaderCircle, Phone } from 'lucide-react';
import { useRef, useState } from 'react';

import { isCallingSupported } from '../browser/isCallingSupported.js';
import { getDialNotice } from '../calls/getDialNotice.js';
import { useIsOnline } from '../hooks/useIsOnline.js';
import Button from './Button.jsx';
import Notice from './Notice.jsx';
import NumberAvatar from './NumberAvatar.jsx';
import NumberField from './NumberField.jsx';
import ReloadButton from './ReloadButton.jsx';

const PENDING_STEP_TEXT = {
  preparing: 'Allow the microphone if your browser asks.',
  dialing: 'Reaching the number…',
};

export default function DialForm({ state, dialer }) {
  const { input, pendingStep, error, hasLoadFailed } = state;
  const callButtonRef = useRef(null);
  const [isSubmittedIncomplete, setIsSubmittedIncomplete] = useState(false);
  const isOnline = useIsOnline();
  const isSupported = isCallingSupported();

  const { digits = '', isComplete = false, error: inputError } = parseNumber(input);
  const incompleteText = isSubmittedIncomplete ? 'Enter all 5 digits' : null;
  const notice = getDialNotice({ isSupported, isOnline, hasLoadFailed, error });
  const canCall = isComplete && isOnline && isSupported && !pendingStep;

  function handleInputChange(text) {
    setIsSubmittedIncomplete(false);
    dialer.setInput(text);
  }

  function handleSubmit(event) {
    event.preventDefault();
    setIsSubmittedIncomplete(!isComplete);
    if (canCall) dialer.placeCall();
  }

  function handleCancel() {
    dialer.cancelCall();
    callButtonRef.current.focus();
  }

  return (
    <form className="dial-form" autoComplete="off" onSubmit={handleSubmit}>
      <NumberAvatar digits={digits} />
      <NumberField
        value={input}
        errorText={NUMBER_ERROR_TEXT[inputError] ?? incompleteText}
        isReadOnly={Boolean(pendingStep)}
        onChange={handleInputChange}
      />
      {notice && <Notice key={notice.title} {...notice} />}
      {hasLoadFailed && isOnline ? (
        <ReloadButton />
      ) : (
        <Button
          ref={callButtonRef}
          type="submit"
          isInactive={!canCall}
          data-is-pending={Boolean(pendingStep)}
        >
          {pendingStep ? <LoaderCircle size={18} className="spinner" /> : <Phone size={18} />}
          {pendingStep ? 'Calling…' : 'Call'}
        </Button>
      )}
      {!notice && (
        <p className="caption">
          {PENDING_STEP_TEXT[pendingStep] ?? 'Your browser will ask for the microphone.'}
        </p>
      )}
      {pendingStep && (
        <Button variant="quiet" onClick={handleCancel}>
          Cancel
        </Button>
      )}
    </form>
  );
}
