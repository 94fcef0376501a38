import { ActivityIndicator } from 'react-native';

import { colors, sizes } from '../../theme/tokens';

/** Without `label` it is decorative, and screen readers skip it. */
export default function Spinner({ size = sizes.icon, color = 'accent', label }) {
  return (
    <ActivityIndicator
      size={size}
      color={colors[color]}
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
    />
  );
}
