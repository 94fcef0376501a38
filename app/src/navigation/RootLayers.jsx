import { logError } from '@fiveline/client/logError.js';
import { ErrorBoundary } from 'react-error-boundary';
import { useSelector } from 'react-redux';

import Layer from '../components/ui/Layer';
import SheetHost from '../components/ui/SheetHost';
import ToastHost from '../components/ui/ToastHost';
import CallOverlay from '../screens/call/CallOverlay';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import SetupScreen from '../screens/setup/SetupScreen';
import { selectCall, selectIsCallMinimized } from '../store/call/callSlice';
import { selectHasNumber } from '../store/identity/identitySlice';
import RootNavigator from './RootNavigator';

function selectIsCallScreenShown(state) {
  return selectCall(state) !== null && !selectIsCallMinimized(state);
}

/** From back to front: the screens, the call, the sheet and the toast. */
export default function RootLayers() {
  const hasNumber = useSelector(selectHasNumber);
  const isCallScreenShown = useSelector(selectIsCallScreenShown);

  return (
    <>
      <SheetHost isDisabled={!hasNumber}>
        <Layer isCovered={isCallScreenShown}>
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={(error) => logError('renderScreen', error)}
          >
            {hasNumber ? <RootNavigator /> : <SetupScreen />}
          </ErrorBoundary>
        </Layer>
        {isCallScreenShown && <CallOverlay />}
      </SheetHost>
      <ToastHost />
    </>
  );
}
