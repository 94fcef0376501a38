import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii } from '../../theme/tokens';

/** The diameter of the content of `Rings`, as a fraction of `size`. */
export const RINGS_CONTENT_RATIO = 0.55;

/** Two faint concentric circles around `children`. */
export default function Rings({ size, children }) {
  const innerSize = (size * (1 + RINGS_CONTENT_RATIO)) / 2;

  return (
    <View aria-hidden style={[styles.ring, styles.outer, { width: size, height: size }]}>
      <View style={[styles.ring, styles.inner, { width: innerSize, height: innerSize }]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  outer: { borderColor: applyOpacity(colors.highlight, 0.04) },
  inner: { borderColor: applyOpacity(colors.highlight, 0.09) },
});
