import RotateCcw from 'lucide-react-native/icons/rotate-ccw';

import EmptyState from '../../components/ui/EmptyState';
import Screen from '../../components/ui/Screen';

/** Replaces a tree that failed to render. It never shows the error, which could hold content. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  return (
    <Screen>
      <EmptyState
        title="Something went wrong"
        message="Your number and your unread messages are safe."
        action={{ label: 'Try again', icon: RotateCcw, onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
