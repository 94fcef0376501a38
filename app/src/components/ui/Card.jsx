import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme/tokens';
import Divider from './Divider';

/** A group of rows with dividers between them or, with `isPadded`, of free-form content. */
export default function Card({ isPadded = false, isElevated = false, style, children }) {
  return (
    <View style={[styles.card, isElevated && styles.elevated, isPadded && styles.padded, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && !isPadded && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  elevated: { backgroundColor: colors.elevated },
  padded: { gap: spacing.sm, padding: spacing.lg },
});
