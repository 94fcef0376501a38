import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { useHasKeyChanged } from '../../hooks/keys/useHasKeyChanged';
import Banner from '../ui/Banner';

/** Renders nothing unless the peer's key differs from the one pinned for the number. */
export default function KeyChangeWarning({ call: { peerNumber, peerPublicKey } }) {
  const hasKeyChanged = useHasKeyChanged(peerNumber, peerPublicKey);
  if (!hasKeyChanged) return null;

  return (
    <View style={styles.warning}>
      <Banner
        icon={TriangleAlert}
        title="This number's key changed"
        message="It may belong to someone else now."
      />
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { alignSelf: 'center', width: '100%', maxWidth: 300 },
});
