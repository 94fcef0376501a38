import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SquarePen from 'lucide-react-native/icons/square-pen';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import EmptyState from '../ui/EmptyState';
import ProgressState from './ProgressState';

/** Says "No messages" only when the server has confirmed it. */
export default function InboxEmptyState({ status, isOnline, onCompose, onRetry }) {
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="No connection"
        message="New messages arrive once you're back online."
      />
    );
  }
  if (status === 'loading') return <ProgressState text="Checking for messages…" />;
  if (status === 'failed') {
    return (
      <EmptyState
        icon={CloudAlert}
        tone="warning"
        title="Can't check for messages"
        message="Anything sent to you is still waiting."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyState
      title="No messages"
      message="Each one opens once, then it's gone."
      action={{ label: 'Write a message', icon: SquarePen, onPress: onCompose }}
    />
  );
}
