import { StyleSheet, View } from 'react-native';

import { useHasKeyChanged } from '../../hooks/keys/useHasKeyChanged';
import KeyChangeBanner from '../keys/KeyChangeBanner';

/** Renders nothing unless the peer's key differs from the one pinned for the number. */
export default function KeyChangeWarning({ call: { peerNumber, peerPublicKey } }) {
  const hasKeyChanged = useHasKeyChanged(peerNumber, peerPublicKey);
  if (!hasKeyChanged) return null;

  return (
    <View style={styles.warning}>
      <KeyChangeBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { alignSelf: 'center', width: '100%', maxWidth: 300 },
});
