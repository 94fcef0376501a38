import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectPinnedKey } from '../../store/keys/keysSlice';
import Banner from '../ui/Banner';

/** Renders nothing unless the peer's key differs from the one pinned for the number. */
export default function KeyChangeWarning({ call: { peerNumber, peerPublicKey } }) {
  const pinnedKey = useSelector((state) => selectPinnedKey(state, peerNumber));
  if (pinnedKey === null || pinnedKey === peerPublicKey) return null;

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
