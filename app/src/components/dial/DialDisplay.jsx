import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, spacing, textStyles } from '../../theme/tokens';
import AppText from '../ui/AppText';

const DIGIT_INDEXES = Array.from({ length: NUMBER_LENGTH }, (_, index) => index);

export default function DialDisplay({ digits }) {
  useAnnouncement(digits.length === NUMBER_LENGTH && digits);

  return (
    <View
      accessible
      role="group"
      aria-label={digits ? `Number: ${[...digits].join(' ')}` : 'No digits entered'}
      style={styles.row}
    >
      {DIGIT_INDEXES.map((index) => (
        <View
          key={index}
          style={[
            styles.cell,
            index > digits.length && styles.emptyCell,
            index === digits.length && styles.nextCell,
          ]}
        >
          <AppText variant="numberLarge" allowFontScaling={false}>
            {digits[index]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.sm + 2 },
  cell: {
    width: 46,
    height: textStyles.numberLarge.lineHeight + spacing.xs,
    alignItems: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  emptyCell: { borderBottomColor: colors.track },
  nextCell: { borderBottomColor: colors.accent },
});
