import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../theme/tokens';

const SCREEN_ELLIPSES = [
  { cx: 92, cy: 2, rx: 105, ry: 42, opacity: 0.19 },
  { cx: -5, cy: 62, rx: 85, ry: 38, opacity: 0.07 },
];

/** Fills its parent with soft accent light. `ellipses` are in percent of the parent's size. */
export default function Glow({ ellipses = SCREEN_ELLIPSES }) {
  const gradientId = useId();

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0} stopColor={colors.accent} stopOpacity={1} />
            <Stop offset={0.55} stopColor={colors.accent} stopOpacity={0.38} />
            <Stop offset={1} stopColor={colors.accent} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {ellipses.map((ellipse, index) => (
          <Ellipse key={index} {...ellipse} fill={`url(#${gradientId})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
