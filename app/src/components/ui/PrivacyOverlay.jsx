import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/tokens';
import Bars from './Bars';

/** Covers everything with the logo, so that the app switcher's snapshot holds no content. */
export default function PrivacyOverlay() {
  return (
    <View
      accessible
      role="img"
      aria-label="Fiveline"
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <Bars size={84} />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.background },
});
