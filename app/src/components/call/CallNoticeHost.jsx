import { useIsFocused } from '@react-navigation/native';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { ScreenNoticeContext } from '../../context/ScreenNoticeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { selectCall, selectIsCallMinimized } from '../../store/call/callSlice';
import {
  endedCallNoticeDismissed,
  missedCallNoticeDismissed,
  selectEndedCallNotice,
  selectHasMissedCall,
} from '../../store/notices/noticesSlice';
import { spacing } from '../../theme/tokens';
import Banner from '../ui/Banner';
import EndedCallNotice from './EndedCallNotice';
import MinimizedCallBar from './MinimizedCallBar';

/** A notice that stayed would be a call log with one entry. */
export const NOTICE_TIMEOUT_MS = 120_000;

function selectMinimizedCall(state) {
  return selectIsCallMinimized(state) ? selectCall(state) : null;
}

// One at a time, so that a small screen keeps room for its content.
function CallNotice() {
  const dispatch = useDispatch();
  const endedCall = useSelector(selectEndedCallNotice);
  const isFocused = useIsFocused();

  if (!isFocused) return null;
  if (endedCall) return <EndedCallNotice notice={endedCall} />;
  return (
    <Banner
      icon={PhoneMissed}
      title="Missed call"
      isLarge
      onDismiss={() => dispatch(missedCallNoticeDismissed())}
    />
  );
}

const CALL_NOTICE = <CallNotice />;

function useCallNotice() {
  const dispatch = useDispatch();
  const endedCall = useSelector(selectEndedCallNotice);
  const hasMissedCall = useSelector(selectHasMissedCall);
  useAnnouncement(hasMissedCall && 'Missed call');

  useEffect(() => {
    if (!endedCall) return undefined;
    const timerId = setTimeout(() => dispatch(endedCallNoticeDismissed()), NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [endedCall, dispatch]);

  return endedCall || hasMissedCall ? CALL_NOTICE : null;
}

/**
 * Shows the minimised call above every screen, and adds its height to their top safe-area inset.
 * Otherwise it provides the notice that follows a call, which the focused screen shows.
 */
export default function CallNoticeHost({ children }) {
  const notice = useCallNotice();
  const minimizedCall = useSelector(selectMinimizedCall);
  const insets = useSafeAreaInsets();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const barHeight = minimizedCall ? measuredHeight : 0;
  const contentInsets = useMemo(
    () => ({ ...insets, top: insets.top + barHeight }),
    [insets, barHeight],
  );

  return (
    <ScreenNoticeContext value={minimizedCall ? null : notice}>
      {minimizedCall && (
        <View
          onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
          style={[styles.bar, { top: insets.top }]}
        >
          <MinimizedCallBar call={minimizedCall} />
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </ScreenNoticeContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    zIndex: 1,
    paddingTop: spacing.xs,
  },
});
