import { separateDigits } from '@fiveline/client/presentation/numberText.js';
import { Pressable, StyleSheet } from 'react-native';

import { opacities, sizes } from '../../theme/tokens';

/** The base of every control: a role, a spoken label, a 44-point target and a pressed state. */
export default function Touchable({
  label,
  hint,
  role = 'button',
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      aria-label={label && separateDigits(label)}
      aria-busy={isLoading}
      accessibilityHint={hint}
      disabled={isDisabled || isLoading}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
