import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';

const STATUS_APPEARANCES = {
  temporary: { label: 'Temporary', Icon: Hourglass, color: 'warning' },
  reserved: { label: 'Reserved', Icon: BookmarkCheck, color: 'success' },
  unknown: { label: 'Checking status…', Icon: Hourglass, color: 'textSecondary' },
};

function formatDate(timeMs) {
  return new Date(timeMs).toLocaleDateString(undefined, { day: 'numeric', month: 'short' });
}

export default function NumberStatus({ numberState }) {
  const { label, Icon, color } = STATUS_APPEARANCES[numberState?.status ?? 'unknown'];

  return (
    <View style={[styles.pill, { backgroundColor: applyOpacity(colors[color]) }]}>
      <Icon size={sizes.iconSmall} color={colors[color]} />
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {numberState ? `${label} · until ${formatDate(numberState.expiresAt)}` : label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.md,
  },
  text: { flexShrink: 1 },
});
