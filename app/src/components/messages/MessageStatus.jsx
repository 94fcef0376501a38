import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { MESSAGE_LIFETIME_DAYS } from '@fiveline/contract/limits.js';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Flame from 'lucide-react-native/icons/flame';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';

import EmptyState from '../ui/EmptyState';
import ProgressState from './ProgressState';

export function ExpiredMessage({ onBack }) {
  return (
    <EmptyState
      title="This message is gone"
      message={`Unread messages disappear after ${MESSAGE_LIFETIME_DAYS} days, or when the sender gives up their number.`}
      action={{ label: 'Back to messages', variant: 'secondary', onPress: onBack }}
    />
  );
}

/** What Message view shows in every `status` of `useOpenMessage` but `open`. */
export default function MessageStatus({ status, error, onBack, onDelete, onRetry }) {
  if (status === 'opening') return <ProgressState text="Opening…" />;
  if (status === 'destroyed') {
    return (
      <EmptyState
        icon={Flame}
        tone="accent"
        title="Deleted for good"
        message="It was deleted when you left the app."
      />
    );
  }
  if (status === 'locked') {
    return (
      <EmptyState
        icon={LockKeyhole}
        title="Still unread"
        message="You left Fiveline before this message opened."
        action={{ label: 'Open message', onPress: onRetry }}
      />
    );
  }
  if (error.code === ERROR_CODES.notFound) return <ExpiredMessage onBack={onBack} />;
  if (error.code === ERROR_CODES.decryptionFailed) {
    return (
      <EmptyState
        icon={ShieldAlert}
        tone="warning"
        title="Can't decrypt this message"
        message="It was damaged or changed on the way. Ask the sender to write again."
        action={{
          label: 'Delete message',
          icon: Trash2,
          variant: 'destructive',
          onPress: onDelete,
        }}
      />
    );
  }
  return (
    <EmptyState
      icon={CloudAlert}
      tone="warning"
      title={error.code === ERROR_CODES.noConnection ? getErrorText(error) : "Couldn't open it"}
      message="The message is still unread."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}
