import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '../../theme/tokens';
import Spinner from './Spinner';
import Touchable from './Touchable';

export default function IconButton({
  icon: Icon,
  label,
  variant = 'filled',
  color = variant === 'filled' ? 'text' : 'textSecondary',
  isDisabled = false,
  isLoading = false,
  onPress,
}) {
  return (
    <Touchable
      label={label}
      isDisabled={isDisabled}
      isLoading={isLoading}
      onPress={() => onPress()}
      style={[styles.button, variant === 'filled' && styles.filled]}
    >
      {isLoading ? <Spinner color={color} /> : <Icon size={sizes.icon} color={colors[color]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  filled: { backgroundColor: colors.border, borderWidth: 1, borderColor: colors.border },
});
