import { StyleSheet, TextInput, View } from 'react-native';

import { colors, maxFontScales, spacing, textStyles } from '../../theme/tokens';
import { DIRECTION_STYLES, splitByDirection } from './textDirection';

const MIN_HEIGHT = 76;

/** Fills the free height and scrolls inside it, which keeps the caret above the keyboard. */
export default function DraftTextInput({ value, isDisabled, ...inputProps }) {
  const [{ direction }] = splitByDirection(value);

  return (
    <View style={styles.container}>
      {/* No `maxLength`: it counts UTF-16 units, and would cut pasted text without a word. */}
      <TextInput
        aria-label="Message"
        value={value}
        editable={!isDisabled}
        multiline
        placeholder="Write your message"
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        keyboardAppearance="dark"
        autoComplete="off"
        importantForAutofill="no"
        maxFontSizeMultiplier={maxFontScales.default}
        style={[StyleSheet.absoluteFill, styles.input, DIRECTION_STYLES[direction]]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: MIN_HEIGHT },
  input: {
    ...textStyles.message,
    padding: spacing.xs,
    color: colors.text,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
