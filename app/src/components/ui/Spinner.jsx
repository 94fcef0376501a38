import { ActivityIndicator, View } from 'react-native';

import { colors, sizes } from '../../theme/tokens';

/** Without `label` it is decorative, and screen readers skip it. */
export default function Spinner({ size = sizes.icon, color = 'accent', label }) {
  return (
    <View accessible={Boolean(label)} role="progressbar" aria-hidden={!label} aria-label={label}>
      <ActivityIndicator size={size} color={colors[color]} />
    </View>
  );
}
