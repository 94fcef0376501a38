import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import Spinner from './Spinner';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: 'background',
  secondary: 'text',
  destructive: 'highlight',
  text: 'textSecondary',
};

export default function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const labelColor = LABEL_COLORS[variant];

  return (
    <Touchable
      label={accessibilityLabel}
      isDisabled={isDisabled}
      isLoading={isLoading}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {isLoading && <Spinner color={labelColor} />}
      {!isLoading && Icon && <Icon size={sizes.icon} color={colors[labelColor]} />}
      <AppText variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.lg,
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border },
  destructive: { backgroundColor: colors.destructive },
  text: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
