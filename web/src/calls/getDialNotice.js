import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { CircleAlert, Hourglass, MicOff, PhoneOff, WifiOff } from 'lucide-react';

const OFFLINE_NOTICE = {
  icon: WifiOff,
  title: 'No connection',
  message: "You can call once you're back online.",
};

const UNSUPPORTED_NOTICE = {
  icon: PhoneOff,
  title: "This browser can't make calls",
  message: 'It blocks the microphone or WebRTC. Try Safari, Chrome or Firefox.',
};

const LOAD_FAILED_NOTICE = {
  icon: CircleAlert,
  title: "The page didn't finish loading",
  message: 'Check your connection, then reload.',
};

const MICROPHONE_ABSENT_NOTICE = {
  icon: MicOff,
  title: 'No microphone found',
  message: 'Connect a microphone or a headset, then call again.',
};

const DETAILS_BY_ERROR_CODE = {
  [ERROR_CODES.numberNotInUse]: {
    icon: PhoneOff,
    message: 'Check the digits with whoever shared them.',
  },
  [ERROR_CODES.microphoneDenied]: {
    icon: MicOff,
    message: "Allow it in this site's settings, beside the address bar, then call again.",
  },
  [ERROR_CODES.microphoneUnavailable]: { icon: MicOff },
  [ERROR_CODES.noConnection]: { icon: WifiOff, message: 'Check your connection and call again.' },
  [ERROR_CODES.rateLimited]: { icon: Hourglass },
};

/** @returns {{ icon: Function, title: string, message?: string } | null} The gravest obstacle. */
export function getDialNotice({ isSupported, isOnline, hasLoadFailed, error }) {
  if (!isSupported) return UNSUPPORTED_NOTICE;
  if (!isOnline) return OFFLINE_NOTICE;
  if (hasLoadFailed) return LOAD_FAILED_NOTICE;
  if (!error) return null;
  if (error.cause?.name === 'NotFoundError') return MICROPHONE_ABSENT_NOTICE;
  return {
    icon: CircleAlert,
    title: getErrorText(error, "Couldn't start the call. Try again."),
    ...DETAILS_BY_ERROR_CODE[error.code],
  };
}
