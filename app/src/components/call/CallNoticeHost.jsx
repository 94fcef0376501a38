import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectCall, selectIsCallMinimized } from '../../store/call/callSlice';
import {
  missedCallNoticeDismissed,
  selectEndedCallNotice,
  selectHasMissedCall,
} from '../../store/notices/noticesSlice';
import { spacing } from '../../theme/tokens';
import Banner from '../ui/Banner';
import EndedCallNotice from './EndedCallNotice';
import MinimizedCallBar from './MinimizedCallBar';

function selectMinimizedCall(state) {
  return selectIsCallMinimized(state) ? selectCall(state) : null;
}

// One at a time, so that a small screen keeps room for its content.
function useCallNotice() {
  const dispatch = useDispatch();
  const minimizedCall = useSelector(selectMinimizedCall);
  const endedCall = useSelector(selectEndedCallNotice);
  const hasMissedCall = useSelector(selectHasMissedCall);
  useAnnouncement(hasMissedCall && 'Missed call');

  if (minimizedCall) return <MinimizedCallBar call={minimizedCall} />;
  if (endedCall) return <EndedCallNotice notice={endedCall} />;
  if (!hasMissedCall) return null;
  return (
    <Banner
      icon={PhoneMissed}
      title="Missed call"
      onDismiss={() => dispatch(missedCallNoticeDismissed())}
    />
  );
}

/**
 * Shows the minimised call, or the notice that follows a call, at the top of every screen. Its
 * height is added to the top safe-area inset of `children`, which keeps their content clear of it.
 */
export default function CallNoticeHost({ children }) {
  const notice = useCallNotice();
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const noticeHeight = notice ? measuredHeight : 0;
  const contentInsets = useMemo(
    () => ({ ...insets, top: insets.top + noticeHeight }),
    [insets, noticeHeight],
  );

  return (
    <>
      {notice && (
        <View
          onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
          style={[styles.notice, { top: insets.top }]}
        >
          {notice}
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
    paddingTop: spacing.xs,
  },
});
