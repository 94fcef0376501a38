import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import SectionLabel from '../ui/SectionLabel';

export default function ComparisonSteps({ steps }) {
  return (
    <>
      <SectionLabel>How to compare</SectionLabel>
      <Card>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <AppText variant="bodyStrong" color="accent" style={styles.ordinal}>
              {index + 1}
            </AppText>
            <AppText style={styles.text}>{step}</AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  ordinal: { minWidth: spacing.md },
  text: { flex: 1 },
});
