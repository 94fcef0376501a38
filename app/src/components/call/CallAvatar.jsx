import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { usePeerAudioLevel } from '../../hooks/call/usePeerAudioLevel';
import { applyOpacity, colors, opacities, radii } from '../../theme/tokens';
import NumberAvatar from '../ui/NumberAvatar';
import Rings, { RINGS_CONTENT_RATIO } from '../ui/Rings';

const RIPPLE_DURATION_MS = 1_800;
/** How far each bar grows at full level, as a fraction of the avatar's diameter. */
const BAR_GROWTH_RATIOS = [0.12, 0.24, 0.32, 0.2, 0.14];

function VoiceBar({ style, level, maxGrowth }) {
  const { height } = style;
  const levelStyle = useAnimatedStyle(() => ({ height: height + level.get() * maxGrowth }));

  return <Animated.View style={[style, levelStyle]} />;
}

// Under Reduce Motion the animation jumps to its end, where the ripple is invisible.
function Ripple() {
  const progress = useSharedValue(0);
  const rippleStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + progress.get() * (1 / RINGS_CONTENT_RATIO - 1) }],
  }));

  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration: RIPPLE_DURATION_MS }), -1));
  }, [progress]);

  return <Animated.View style={[StyleSheet.absoluteFill, styles.ripple, rippleStyle]} />;
}

/** The peer's avatar. It ripples while the call rings, and follows the peer's voice once connected. */
export default function CallAvatar({ call, size }) {
  const avatarSize = size * RINGS_CONTENT_RATIO;
  const level = usePeerAudioLevel(call.state === 'connected');
  const levelStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 + level.get() * 0.08 }] }));

  return (
    <Rings size={size}>
      <Animated.View style={[call.state === 'ended' && styles.ended, levelStyle]}>
        {call.state === 'ringing' && <Ripple />}
        <NumberAvatar
          number={call.peerNumber}
          size={avatarSize}
          renderBar={(style, index) => (
            <VoiceBar
              key={index}
              style={style}
              level={level}
              maxGrowth={avatarSize * BAR_GROWTH_RATIOS[index]}
            />
          )}
        />
      </Animated.View>
    </Rings>
  );
}

const styles = StyleSheet.create({
  ripple: {
    borderWidth: 1,
    borderColor: applyOpacity(colors.highlight, 0.35),
    borderRadius: radii.pill,
  },
  ended: { opacity: opacities.disabled },
});
