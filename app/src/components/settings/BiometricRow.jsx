import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBiometricLabels } from '../../hooks/useBiometricLabels';
import { LOCKED_OUT_TEXT, useScreenLockOffer } from '../../hooks/useScreenLockOffer';
import { useServices } from '../../hooks/useServices';
import { selectBiometricMethod } from '../../store/device/deviceSlice';
import { refreshDeviceStatus } from '../../store/device/deviceThunks';
import AppText from '../ui/AppText';
import ListRow from '../ui/ListRow';
import { showToast } from '../ui/showToast';

/** Shows whether messages can be opened on this phone. A tap runs a real authentication. */
export default function BiometricRow() {
  const dispatch = useDispatch();
  const { biometrics } = useServices();
  const offerScreenLock = useScreenLockOffer();
  const { title, icon } = useBiometricLabels();
  const isReady = useSelector(selectBiometricMethod) !== 'none';

  function showFailureToast() {
    showToast(`${title} didn't work. Try again.`, { tone: 'warning' });
  }

  async function testAuthentication() {
    const result = await biometrics.authenticate('Check that you can open messages');
    if (result === 'success') showToast(`${title} works`, { tone: 'success' });
    if (result === 'failed') showFailureToast();
    if (result === 'lockedOut') showToast(LOCKED_OUT_TEXT, { tone: 'warning' });
    await dispatch(refreshDeviceStatus());
  }

  const check = useAsyncAction(isReady ? testAuthentication : offerScreenLock, {
    onError: showFailureToast,
  });
  const statusText = isReady ? 'Ready' : 'Not set';
  const subtitle = isReady ? 'Asked for every message' : 'Needed to open messages';

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${statusText}, ${subtitle}`}
      hint={isReady ? 'Runs a test' : 'Explains how to set one'}
      trailing={
        <AppText variant="captionStrong" color={isReady ? 'success' : 'warning'}>
          {statusText}
        </AppText>
      }
      onPress={check.runAction}
    />
  );
}
