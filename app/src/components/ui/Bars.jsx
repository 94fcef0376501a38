import { LOGO_BAR_HEIGHTS } from '@fiveline/client/presentation/numberAvatar.js';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme/tokens';

const BAR_WIDTH_RATIO = 0.13;

/** The five-bar motif in a square, by default the logo. `heights` are fractions of `size`. */
export default function Bars({
  size,
  heights = LOGO_BAR_HEIGHTS,
  color = colors.accent,
  renderBar = (style, index) => <View key={index} style={style} />,
}) {
  const barStyle = {
    width: size * BAR_WIDTH_RATIO,
    borderRadius: radii.pill,
    backgroundColor: color,
  };

  return (
    <View aria-hidden style={[styles.bars, { width: size, height: size }]}>
      {heights.map((height, index) => renderBar({ ...barStyle, height: size * height }, index))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
