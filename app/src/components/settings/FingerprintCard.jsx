import { getFingerprint } from '@fiveline/client/crypto/fingerprint.js';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';

function splitInHalf(items) {
  return [items.slice(0, items.length / 2), items.slice(items.length / 2)];
}

function GroupPair({ groups, color }) {
  return (
    <View style={styles.pair}>
      {groups.map((group, index) => (
        <AppText key={index} variant="number" color={color} isCentered style={styles.group}>
          {group}
        </AppText>
      ))}
    </View>
  );
}

/** A key's fingerprint as two lines of four groups, or four lines of two with large text. */
export default function FingerprintCard({ label, publicKey, color = 'text', isElevated }) {
  const { sodium } = useServices();
  const groups = getFingerprint(sodium, publicKey).split(' ');
  const spokenText = groups.map((group) => [...group].join(' ')).join(', ');

  return (
    <Card isPadded isElevated={isElevated} style={styles.card}>
      <AppText variant="label" color="textSecondary" isCentered>
        {label}
      </AppText>
      <View accessible role="img" aria-label={spokenText} style={styles.lines}>
        {splitInHalf(groups).map((lineGroups, lineIndex) => (
          <View key={lineIndex} style={styles.line}>
            {splitInHalf(lineGroups).map((pair, pairIndex) => (
              <GroupPair key={pairIndex} groups={pair} color={color} />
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
  line: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  pair: { flexDirection: 'row', flexGrow: 1, minWidth: '50%' },
  group: { flexGrow: 1, minWidth: '50%', letterSpacing: 0 },
});
