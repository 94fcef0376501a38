import { getCallStatusText } from '@fiveline/client/presentation/callText.js';
import { separateDigits } from '@fiveline/client/presentation/numberText.js';
import { Lock, MicOff, Phone, PhoneOff } from 'lucide-react';
import { useEffect, useRef } from 'react';

import Button from './Button.jsx';
import CallAvatar from './CallAvatar.jsx';
import CallTimer from './CallTimer.jsx';
import VerificationCode from './VerificationCode.jsx';

const END_DETAIL_TEXT = {
  busy: "They're on another call. Try again in a moment.",
  noAnswer: 'They may be away, or their phone may be off.',
  failed: 'Your network may be blocking calls. Try again, or use another network.',
  connectionLost: 'The network dropped on one side.',
  verificationFailed: "The keys didn't match, so the call was stopped.",
};

function getDetailText({ state, endReason }) {
  if (state !== 'ended') return 'They see “Web caller”. Closing this tab ends the call.';
  return END_DETAIL_TEXT[endReason] ?? 'Your microphone is off, and this page kept no record.';
}

export default function CallPanel({ call, dialer }) {
  const headingRef = useRef(null);
  const isConnected = call.state === 'connected';
  const isEnded = call.state === 'ended';

  // The focused button has just been removed. Focusing its replacement would let a repeated Enter
  // end the new call, or redial the ended one.
  useEffect(() => headingRef.current.focus(), [isEnded]);

  return (
    <div className="call-panel" data-state={call.isReconnecting ? 'reconnecting' : call.state}>
      {call.endReason !== 'verificationFailed' && (
        <p className="caption call-encryption">
          <Lock size={14} />
          End-to-end encrypted
        </p>
      )}
      <CallAvatar call={call} getPeerAudioLevel={dialer.getPeerAudioLevel} />
      <h2
        ref={headingRef}
        className="call-number"
        tabIndex={-1}
        aria-label={separateDigits(call.peerNumber)}
      >
        {call.peerNumber}
      </h2>
      <p className="call-status">
        {getCallStatusText(call)}
        {isConnected && <CallTimer connectedAt={call.connectedAt} />}
      </p>
      <div className="call-detail">
        {isConnected ? (
          <VerificationCode code={call.verificationCode} />
        ) : (
          <p className="caption">{getDetailText(call)}</p>
        )}
      </div>
      {isEnded ? (
        <div key="ended" className="call-follow-up">
          <Button onClick={dialer.placeCall}>
            <Phone size={18} />
            Call again
          </Button>
          <Button variant="quiet" onClick={dialer.reset}>
            New call
          </Button>
        </div>
      ) : (
        <div key="active" className="call-controls">
          <Button variant="control" aria-pressed={call.isMuted} onClick={dialer.toggleMute}>
            <span>
              <MicOff size={28} />
            </span>
            Mute
          </Button>
          <Button variant="destructive" onClick={dialer.endCall}>
            <span>
              <PhoneOff size={28} />
            </span>
            End
          </Button>
        </div>
      )}
    </div>
  );
}
