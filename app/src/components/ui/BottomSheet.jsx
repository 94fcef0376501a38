import { useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  FadeIn,
  FadeOut,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBackButton } from '../../hooks/useBackButton';
import { applyOpacity, colors, durationsMs, radii, spacing } from '../../theme/tokens';
import TouchGuard from './TouchGuard';

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

/** Closes on a tap outside, a downward drag, Android's back button and VoiceOver's escape. */
export default function BottomSheet({ onClose, children }) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(useWindowDimensions().height);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useBackButton(onClose);

  // A transform, unlike an `entering` animation, holds while the keyboard changes the layout.
  useEffect(() => {
    offsetY.set(withTiming(0, { duration: durationsMs.standard }));
  }, [offsetY]);

  const dragGesture = Gesture.Pan()
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
      else offsetY.set(withTiming(0, { duration: durationsMs.quick }));
    });

  return (
    <View role="dialog" onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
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
        <Animated.View exiting={SlideOutDown.duration(durationsMs.quick)} style={styles.shrinkable}>
          <Animated.View style={[styles.sheet, styles.shrinkable, offsetStyle]}>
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
      <TouchGuard />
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
