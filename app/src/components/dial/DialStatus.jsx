import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/device/deviceSlice';
import { colors, sizes, spacing } from '../../theme/tokens';
import CallErrorText from '../call/CallErrorText';
import AppText from '../ui/AppText';
import ErrorText from '../ui/ErrorText';

function StatusText({ error, isEmpty }) {
  const isOnline = useSelector(selectIsOnline);

  if (error?.text) return <ErrorText isCentered>{error.text}</ErrorText>;
  if (!isOnline) {
    return (
      <View style={styles.offline}>
        <WifiOff size={sizes.iconSmall} color={colors.warning} />
        <AppText variant="captionStrong" color="warning">
          No connection
        </AppText>
      </View>
    );
  }
  if (error) return <CallErrorText error={error} />;
  return (
    isEmpty && (
      <AppText variant="caption" color="textSecondary" isCentered>
        Enter a 5-digit number
      </AppText>
    )
  );
}

/** The line under the digits. It keeps its height while empty, so that the keys do not move. */
export default function DialStatus({ error, isEmpty }) {
  return (
    <View style={styles.status}>
      <StatusText error={error} isEmpty={isEmpty} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 36, justifyContent: 'center' },
  offline: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
