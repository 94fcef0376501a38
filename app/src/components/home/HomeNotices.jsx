import BellOff from 'lucide-react-native/icons/bell-off';
import Moon from 'lucide-react-native/icons/moon';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorToast } from '../../hooks/useErrorToast';
import { selectIsOnline, selectNotificationPermission } from '../../store/device/deviceSlice';
import { requestNotificationPermission } from '../../store/device/deviceThunks';
import { selectNumberState } from '../../store/identity/identitySlice';
import { updateReachability } from '../../store/identity/identityThunks';
import Banner from '../ui/Banner';
import OfflineBanner from '../ui/OfflineBanner';

/** One banner for each reason why a call would not reach this phone. Offline, no other matters. */
export default function HomeNotices() {
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const notificationPermission = useSelector(selectNotificationPermission);
  const isDoNotDisturbOn = useSelector(selectNumberState)?.isDoNotDisturbOn;
  const { runAction: dispatchThunk, isPending } = useAsyncAction(dispatch, {
    onError: useErrorToast(),
  });

  function createAction(label, thunk) {
    return { label, isLoading: isPending, onPress: () => dispatchThunk(thunk) };
  }

  if (!isOnline) return <OfflineBanner message="Calls can't reach you right now." />;
  return (
    <>
      {notificationPermission !== null && notificationPermission !== 'granted' && (
        <Banner
          icon={BellOff}
          title="Notifications are off"
          message="Calls only ring while Fiveline is open."
          actions={[createAction('Turn on notifications', requestNotificationPermission())]}
        />
      )}
      {isDoNotDisturbOn && (
        <Banner
          icon={Moon}
          title="Do not disturb is on"
          message="Calls won't ring. Messages still arrive."
          actions={[
            createAction('Let calls ring', updateReachability({ isDoNotDisturbOn: false })),
          ]}
        />
      )}
    </>
  );
}
