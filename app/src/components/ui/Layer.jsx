import { StyleSheet, View } from 'react-native';

/** Fills its parent. While `isCovered`, touches and screen readers cannot reach `children`. */
export default function Layer({ isCovered, children }) {
  // Without `collapsable={false}`, toggling `aria-hidden` would re-parent the native subviews.
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.layer, isCovered && styles.inert]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  inert: { pointerEvents: 'none' },
});
