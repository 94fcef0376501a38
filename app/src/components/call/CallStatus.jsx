import { getCallStatusText } from '@fiveline/client/presentation/callText.js';
import { getPeerName } from '@fiveline/client/presentation/numberText.js';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import CallTimer from './CallTimer';

/** The state of `call` and, once connected, its timer. Screen readers hear each change of state. */
export default function CallStatus({ call, ...textProps }) {
  const statusText = getCallStatusText(call);
  const isRinging = call.state === 'ringing';
  const isConnected = call.state === 'connected';
  useAnnouncement(isRinging ? `${statusText} ${getPeerName(call.peerNumber)}` : statusText);

  return (
    <View style={styles.row}>
      {isConnected && <View style={[styles.dot, call.isReconnecting && styles.warningDot]} />}
      <AppText color={isRinging ? 'textSecondary' : 'text'} isCentered {...textProps}>
        {statusText}
      </AppText>
      {isConnected && <CallTimer connectedAt={call.connectedAt} {...textProps} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.success },
  warningDot: { backgroundColor: colors.warning },
});
