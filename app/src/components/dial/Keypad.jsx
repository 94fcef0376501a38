import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Delete from 'lucide-react-native/icons/delete';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { colors, radii } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** The space between rows, as a fraction of the size of a key. */
export const KEY_GAP_RATIO = 0.2;

const DIGIT_ROWS = ['123', '456', '789'];
const KEY_ICON_SIZE = 24;

function Key({ icon: Icon, label, size, onPress, ...touchableProps }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playImpact();
    onPress();
  }

  return (
    <Touchable label={label} onPress={handlePress} style={styles.key} {...touchableProps}>
      <View style={[styles.circle, !Icon && styles.filled, { width: size, height: size }]}>
        {Icon ? (
          <Icon size={KEY_ICON_SIZE} color={colors.textSecondary} />
        ) : (
          <AppText variant="key" allowFontScaling={false}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

export default function Keypad({ keySize, isDisabled, onDigit, onDelete, onClear, onPaste }) {
  const keyProps = { size: keySize, isDisabled };

  function renderDigitKey(digit) {
    return <Key key={digit} label={digit} onPress={() => onDigit(digit)} {...keyProps} />;
  }

  return (
    <View style={{ gap: keySize * KEY_GAP_RATIO }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigitKey)}
        </View>
      ))}
      <View style={styles.row}>
        <Key icon={ClipboardPaste} label="Paste" onPress={onPaste} {...keyProps} />
        {renderDigitKey('0')}
        <Key
          icon={Delete}
          label="Delete"
          hint="Hold to clear the number"
          onPress={onDelete}
          onLongPress={onClear}
          {...keyProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  key: { flex: 1, alignItems: 'center' },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  filled: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
});
