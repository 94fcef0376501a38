import { separateDigits } from '@fiveline/client/presentation/numberText.js';
import { Children } from 'react';
import { StyleSheet, Text } from 'react-native';

import { colors, maxFontScales, textStyles } from '../../theme/tokens';

// Returns `undefined` unless `children` is plain text that contains a Fiveline number.
function getSpokenLabel(children) {
  const parts = Children.toArray(children);
  if (parts.some((part) => typeof part === 'object')) return undefined;
  const text = parts.join('');
  const spokenText = separateDigits(text);
  return spokenText === text ? undefined : spokenText;
}

export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  children,
  ...textProps
}) {
  return (
    <Text
      accessibilityLabel={getSpokenLabel(children)}
      maxFontSizeMultiplier={maxFontScales.byVariant[variant] ?? maxFontScales.default}
      style={[textStyles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
      {...textProps}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
});
