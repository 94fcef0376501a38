import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useHasKeyChanged } from '../../hooks/keys/useHasKeyChanged';
import { useBiometricLabels } from '../../hooks/useBiometricLabels';
import { selectServerTime } from '../../store/messages/messagesSlice';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { KEY_CHANGED_TEXT } from '../keys/KeyChangeBanner';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import NumberAvatar from '../ui/NumberAvatar';
import Touchable from '../ui/Touchable';
import { formatRelativeSentTime } from './formatSentTime';

/** The list recycles rows, so each draws its own part of the surrounding card. */
export default function InboxRow({ header, isFirst, isLast, onOpen, onOpenMenu }) {
  const { name: methodName, icon: MethodIcon } = useBiometricLabels();
  const hasKeyChanged = useHasKeyChanged(header.from, header.senderPublicKey);
  const timeText = formatRelativeSentTime(header.sentAt, useSelector(selectServerTime));
  const labelParts = [`Message from ${header.from}`, timeText, hasKeyChanged && KEY_CHANGED_TEXT];

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      <Touchable
        label={labelParts.filter(Boolean).join(', ')}
        hint={`Opens once, with ${methodName}`}
        onPress={() => onOpen(header)}
        onLongPress={() => onOpenMenu(header)}
        style={styles.summary}
      >
        <NumberAvatar number={header.from} />
        <View style={styles.text}>
          <AppText variant="number">{header.from}</AppText>
          <AppText variant="caption" color="textSecondary">
            {timeText}
          </AppText>
          {hasKeyChanged && (
            <View style={styles.warning}>
              <TriangleAlert size={sizes.iconSmall} color={colors.warning} />
              <AppText variant="caption" color="warning" style={styles.warningText}>
                {KEY_CHANGED_TEXT}
              </AppText>
            </View>
          )}
        </View>
        <MethodIcon size={sizes.icon} color={colors.textSecondary} />
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={`Options for the message from ${header.from}`}
        variant="plain"
        onPress={() => onOpenMenu(header)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radii.md, borderTopRightRadius: radii.md },
  lastRow: { borderBottomLeftRadius: radii.md, borderBottomRightRadius: radii.md },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: 0,
  },
  text: { flex: 1 },
  warning: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, marginTop: spacing.xs },
  warningText: { flex: 1 },
});
