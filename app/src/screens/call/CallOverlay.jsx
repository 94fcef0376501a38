import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import TouchGuard from '../../components/ui/TouchGuard';
import { useSheet } from '../../hooks/useSheet';
import { selectCall, selectIsRinging } from '../../store/call/callSlice';
import ActiveCallScreen from './ActiveCallScreen';
import IncomingCallScreen from './IncomingCallScreen';

/** The full-screen call. It is an overlay, not a route, so the screen below keeps its state. */
export default function CallOverlay() {
  const call = useSelector(selectCall);
  const isRinging = useSelector(selectIsRinging);
  const { closeSheetForCall } = useSheet();

  useEffect(() => {
    Keyboard.dismiss();
    closeSheetForCall(call.peerNumber);
  }, [call.roomId, call.peerNumber, closeSheetForCall]);

  const CallScreen = isRinging ? IncomingCallScreen : ActiveCallScreen;
  return (
    <View key={`${call.roomId}:${isRinging}`} style={StyleSheet.absoluteFill}>
      <CallScreen call={call} />
      <TouchGuard />
    </View>
  );
}
