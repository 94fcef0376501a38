import { NUMBER_ERROR_TEXT, separateDigits } from '@fiveline/client/presentation/numberText.js';
import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';
import { parseNumber } from '@fiveline/contract/parseNumber.js';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, maxFontScales, radii, spacing, textStyles } from '../../theme/tokens';
import AppText from './AppText';
import ErrorText from './ErrorText';
import NumberAvatar from './NumberAvatar';

/** `value` holds 0 to 5 digits. Input that `parseNumber` refuses leaves it unchanged. */
export default function NumberField({
  label,
  value,
  onChangeValue,
  errorText,
  trailing,
  autoFocus = false,
  isDisabled = false,
  onSubmitEditing,
}) {
  const [refusal, setRefusal] = useState(null);
  const refusalText = refusal?.value === value ? NUMBER_ERROR_TEXT[refusal.error] : null;
  const displayedErrorText = refusalText ?? errorText;

  function handleChangeText(text) {
    const { digits, error } = parseNumber(text);
    setRefusal(error ? { error, value } : null);
    if (!error) onChangeValue(digits);
  }

  return (
    <View style={styles.container}>
      <View style={[styles.field, Boolean(displayedErrorText) && styles.invalid]}>
        <AppText
          aria-hidden
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.fixedLayout}
        >
          {label}
        </AppText>
        {value.length === NUMBER_LENGTH && <NumberAvatar number={value} size={34} />}
        {/* No `maxLength`: it would truncate pasted text into a different, valid number. */}
        <TextInput
          aria-label={label}
          accessibilityValue={{ text: separateDigits(value) }}
          value={value}
          onChangeText={handleChangeText}
          onSubmitEditing={onSubmitEditing}
          autoFocus={autoFocus}
          editable={!isDisabled}
          placeholder="5 digits"
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          inputMode="numeric"
          keyboardAppearance="dark"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          importantForAutofill="no"
          maxFontSizeMultiplier={maxFontScales.byVariant.number}
          style={[styles.input, value === '' && styles.placeholder]}
        />
        {trailing}
      </View>
      <ErrorText>{displayedErrorText}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  invalid: { borderColor: colors.destructiveText },
  // No `lineHeight`: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 58,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    color: colors.text,
    fontFamily: textStyles.number.fontFamily,
    fontSize: textStyles.number.fontSize,
    letterSpacing: textStyles.number.letterSpacing,
  },
  placeholder: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    letterSpacing: 0,
  },
});
