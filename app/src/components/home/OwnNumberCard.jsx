import { getBarHeights } from '@fiveline/client/presentation/numberAvatar.js';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCopyText } from '../../hooks/useCopyText';
import { useErrorToast } from '../../hooks/useErrorToast';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { selectNumberState, selectOwnNumber } from '../../store/identity/identitySlice';
import { applyOpacity, colors, radii, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Bars from '../ui/Bars';
import Button from '../ui/Button';
import Glow from '../ui/Glow';
import NumberStatus from './NumberStatus';
import ReserveSheet from './ReserveSheet';

const GLOW_ELLIPSES = [{ cx: 50, cy: -8, rx: 130, ry: 62, opacity: 0.16 }];

export default function OwnNumberCard() {
  const number = useSelector(selectOwnNumber);
  const numberState = useSelector(selectNumberState);
  const isCompact = useIsCompactLayout();
  const { sharing } = useServices();
  const { openSheet } = useSheet();
  const copyNumber = useCopyText('Number copied');
  const share = useAsyncAction(() => sharing.shareText(number), { onError: useErrorToast() });

  return (
    <View style={styles.card}>
      <Glow ellipses={GLOW_ELLIPSES} />
      <View style={styles.summary}>
        {!isCompact && (
          <View style={styles.bars}>
            <Bars size={38} heights={getBarHeights(number)} />
          </View>
        )}
        <AppText variant="label" color="textSecondary">
          Your number
        </AppText>
        <AppText variant="numberHero">{number}</AppText>
        <NumberStatus numberState={numberState} />
      </View>
      <View style={styles.actions}>
        <Button
          label="Copy"
          icon={Copy}
          variant="secondary"
          onPress={() => copyNumber(number)}
          style={styles.action}
        />
        <Button
          label="Share"
          icon={Share}
          variant="secondary"
          onPress={share.runAction}
          style={styles.action}
        />
      </View>
      {numberState?.status === 'temporary' && (
        <Button label="Reserve" icon={BookmarkCheck} onPress={() => openSheet(<ReserveSheet />)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm + 2,
    overflow: 'hidden',
    padding: spacing.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accent, 0.28),
    borderRadius: radii.lg,
  },
  summary: { alignItems: 'center', paddingTop: spacing.xs, paddingBottom: spacing.sm },
  bars: { marginTop: spacing.xs, marginBottom: spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm + 2 },
  action: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
