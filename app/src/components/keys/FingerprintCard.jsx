import { getFingerprint } from '@fiveline/client/crypto/fingerprint.js';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

/** At the default text size. */
const MIN_WIDTH_FOR_FOUR_GROUPS = 320;

function splitIntoLines(groups, groupsPerLine) {
  return Array.from({ length: groups.length / groupsPerLine }, (_, lineIndex) =>
    groups.slice(lineIndex * groupsPerLine, (lineIndex + 1) * groupsPerLine),
  );
}

/** A key's fingerprint as two lines of four groups, or four lines of two with large text. */
export default function FingerprintCard({ label, publicKey, color = 'text', isElevated }) {
  const { sodium } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const groupsPerLine = width / fontScale >= MIN_WIDTH_FOR_FOUR_GROUPS ? 4 : 2;
  const groups = getFingerprint(sodium, publicKey).split(' ');
  const spokenText = groups.map((group) => [...group].join(' ')).join(', ');

  return (
    <Card isPadded isElevated={isElevated} style={styles.card}>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
      <View accessible role="img" aria-label={spokenText} style={styles.lines}>
        {splitIntoLines(groups, groupsPerLine).map((lineGroups, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {lineGroups.map((group, index) => (
              <AppText key={index} variant="number" color={color} isCentered style={styles.group}>
                {group}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  lines: { gap: spacing.sm },
  line: { flexDirection: 'row' },
  group: { flex: 1, letterSpacing: 0 },
});
