import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '../../hooks/useBackButton';
import { applyOpacity, colors, durationsMs, radii, spacing } from '../../theme/tokens';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Closes on a tap outside, a downward drag, Android's back button and VoiceOver's escape. */
export default function BottomSheet({ onClose, children }) {
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  useBackButton(onClose);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: durationsMs.quick }));
    });

  return (
    <View role="dialog" aria-modal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      <Animated.View
        entering={FadeIn.duration(durationsMs.standard)}
        exiting={FadeOut.duration(durationsMs.quick)}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.column}
      >
        <Pressable
          role="button"
          aria-label="Close sheet"
          onPress={onClose}
          style={[styles.backdrop, { minHeight: insets.top + spacing.xl }]}
        />
        <Animated.View
          entering={SlideInDown.duration(durationsMs.standard)}
          exiting={SlideOutDown.duration(durationsMs.quick)}
          style={styles.shrinkable}
        >
          <Animated.View style={[styles.sheet, styles.shrinkable, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.handleArea}>
                <View style={styles.handle} />
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              indicatorStyle="white"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + spacing.lg },
              ]}
            >
              {children}
            </ScrollView>
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: applyOpacity(colors.scrim, 0.7) },
  column: { flex: 1 },
  backdrop: { flexGrow: 1 },
  shrinkable: { flexShrink: 1 },
  sheet: {
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  handleArea: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xl },
  handle: { width: 40, height: 4, borderRadius: radii.pill, backgroundColor: colors.track },
  content: { paddingHorizontal: spacing.lg + spacing.xs },
});
