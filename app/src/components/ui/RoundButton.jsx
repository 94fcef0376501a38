import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { colors, maxFontScales, radii, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Spinner from './Spinner';
import Touchable from './Touchable';

/** Keys of `colors`. */
const VARIANT_COLORS = {
  neutral: { fill: 'elevated', icon: 'text' },
  selected: { fill: 'text', icon: 'background' },
  accent: { fill: 'accent', icon: 'background' },
  success: { fill: 'success', icon: 'background' },
  destructive: { fill: 'destructive', icon: 'highlight' },
};

/** A call control: a circle above its label, with haptic feedback. It shares a row equally. */
export default function RoundButton({
  icon: Icon,
  label,
  variant = 'neutral',
  size = sizes.callControl,
  onPress,
  ...touchableProps
}) {
  const { haptics } = useServices();
  const { fill, icon: iconColor } = VARIANT_COLORS[variant];

  function handlePress() {
    haptics.playImpact();
    onPress();
  }

  return (
    <Touchable label={label} onPress={handlePress} style={styles.button} {...touchableProps}>
      <View style={[styles.circle, { width: size, height: size, backgroundColor: colors[fill] }]}>
        {touchableProps.isLoading ? (
          <Spinner color={iconColor} />
        ) : (
          <Icon size={Math.max(size * 0.38, sizes.icon)} color={colors[iconColor]} />
        )}
      </View>
      <AppText variant="caption" isCentered maxFontSizeMultiplier={maxFontScales.fixedLayout}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: spacing.sm },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
  },
});
