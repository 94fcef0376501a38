import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  applyOpacity,
  colors,
  durationsMs,
  radii,
  sizes,
  spacing,
  toneColors,
} from '../../theme/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

/** Clears the tab bar's raised button, and the button in a screen's footer. */
const BOTTOM_CLEARANCE = 96;

const TONE_ICONS = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  destructive: CircleAlert,
};

function ToastContent({ text, tone, action, onHide }) {
  const Icon = TONE_ICONS[tone];
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(({ height }) => height);
  // The library's own offset is fixed when the toast appears, and avoids only iOS's keyboard.
  const marginBottom = Math.max(insets.bottom, keyboardHeight) + BOTTOM_CLEARANCE;
  useAnnouncement(text);

  function runAction() {
    onHide();
    action.onPress();
  }

  return (
    <View role="alert" style={[styles.toast, { marginBottom }, !action && styles.inert]}>
      <Icon size={sizes.icon} color={toneColors[tone]} />
      <AppText variant="captionStrong" style={styles.text}>
        {text}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={runAction} style={styles.action}>
          <AppText variant="captionStrong" color="accent" isCentered>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where a screen reader would still find its text.
const RENDERERS_BY_TOAST_TYPE = {
  custom: ({ isVisible, text1, props, hide }) =>
    isVisible && <ToastContent text={text1} {...props} onHide={hide} />,
};

export default function ToastHost() {
  const duration = useReducedMotion() ? 0 : durationsMs.standard;

  return (
    <Toast
      type="custom"
      config={RENDERERS_BY_TOAST_TYPE}
      position="bottom"
      bottomOffset={0}
      avoidKeyboard={false}
      animationConfig={{
        enter: { type: 'timing', duration },
        exit: { type: 'timing', duration: 0 },
      }}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '92%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.control,
    borderWidth: 1,
    borderColor: applyOpacity(colors.highlight, 0.22),
    borderRadius: radii.lg,
    boxShadow: `0 8px 24px ${applyOpacity(colors.scrim, 0.5)}`,
  },
  inert: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: spacing.md },
  action: { maxWidth: '45%', justifyContent: 'center', paddingLeft: spacing.sm },
});
