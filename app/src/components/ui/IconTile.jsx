import { StyleSheet, View } from 'react-native';

import { applyOpacity, radii, sizes, toneColors } from '../../theme/tokens';

const LARGE_SIZE = 64;

export default function IconTile({ icon: Icon, tone = 'accent', isLarge = false }) {
  const color = toneColors[tone];

  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        isLarge && styles.large,
        { backgroundColor: applyOpacity(color), borderColor: applyOpacity(color, 0.25) },
      ]}
    >
      <Icon size={isLarge ? sizes.iconLarge : sizes.icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
  large: { width: LARGE_SIZE, height: LARGE_SIZE, borderRadius: radii.pill, borderWidth: 1 },
});
