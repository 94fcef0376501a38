import { logError } from '@fiveline/client/logError.js';
import { useDeferredValue } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import Layer from '../components/ui/Layer';
import SheetHost from '../components/ui/SheetHost';
import ToastHost from '../components/ui/ToastHost';
import CallOverlay from '../screens/call/CallOverlay';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import SetupScreen from '../screens/setup/SetupScreen';
import { selectCall, selectIsCallMinimized, selectIsRinging } from '../store/call/callSlice';
import { selectHasNumber } from '../store/identity/identitySlice';
import RootNavigator from './RootNavigator';

function selectIsCallExpanded(state) {
  return selectCall(state) !== null && !selectIsCallMinimized(state);
}

// A constant element, so that showing the call screen does not render the navigator again.
const ROOT_NAVIGATOR = <RootNavigator />;

/** From back to front: the screens, the call, the sheet and the toast. */
export default function RootLayers() {
  const hasNumber = useSelector(selectHasNumber);
  const isCallExpanded = useSelector(selectIsCallExpanded);
  const isRinging = useSelector(selectIsRinging);
  // An outgoing call's screen is deferred, so that `startCall` leaves before it renders.
  const wasCallExpanded = useDeferredValue(isCallExpanded);
  const isCallScreenShown = isCallExpanded && (isRinging || wasCallExpanded);

  return (
    <>
      <SheetHost isDisabled={!hasNumber}>
        <Layer isCovered={isCallScreenShown}>
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={(error) => logError('renderScreen', error)}
          >
            {hasNumber ? ROOT_NAVIGATOR : <SetupScreen />}
          </ErrorBoundary>
        </Layer>
        {isCallScreenShown && <CallOverlay />}
      </SheetHost>
      <ToastHost />
    </>
  );
}
