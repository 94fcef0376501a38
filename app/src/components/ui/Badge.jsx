import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii } from '../../theme/tokens';
import AppText from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Hidden from screen readers: the control that holds it states the count in its label. */
export default function Badge({ count, style }) {
  if (count === 0) return null;

  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText
        variant="captionStrong"
        color="background"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixedLayout}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
