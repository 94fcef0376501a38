import { formatVerificationCode } from '@fiveline/client/presentation/callText.js';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';

export default function VerificationCode({ code }) {
  return (
    <Card isPadded style={styles.card}>
      <IconTile icon={ShieldCheck} tone="success" />
      <View style={styles.text}>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.fixedLayout}
        >
          Both of you should see
        </AppText>
        <AppText variant="number" accessibilityLabel={[...code].join(' ')}>
          {formatVerificationCode(code)}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    maxWidth: '100%',
    marginTop: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: { flexShrink: 1 },
});
