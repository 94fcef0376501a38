import { getFingerprint } from '@fiveline/client/crypto/fingerprint.js';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

const GROUPS_PER_LINE = 4;

/** A key's fingerprint as two lines of four groups, laid out the same on every phone. */
export default function FingerprintCard({ label, publicKey, color = 'text', isElevated }) {
  const { sodium } = useServices();
  const groups = getFingerprint(sodium, publicKey).split(' ');
  const lines = [groups.slice(0, GROUPS_PER_LINE), groups.slice(GROUPS_PER_LINE)];
  const spokenText = groups.map((group) => [...group].join(' ')).join(', ');

  return (
    <Card isPadded isElevated={isElevated} style={styles.card}>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
      <View accessible role="img" aria-label={spokenText} style={styles.lines}>
        {lines.map((lineGroups, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {lineGroups.map((group, groupIndex) => (
              <AppText
                key={groupIndex}
                variant="number"
                color={color}
                isCentered
                style={styles.group}
              >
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
  line: { flexDirection: 'row', flexWrap: 'wrap' },
  group: { flexGrow: 1, minWidth: '25%', letterSpacing: 0 },
});
