import GripVertical from 'lucide-react-native/icons/grip-vertical';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import Trash from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';
import { useSelector } from 'react-redux';

import { usePlaceCall } from '../../hooks/call/usePlaceCall';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { selectChangedKey } from '../../store/keys/keysSlice';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import NumberAvatar from '../ui/NumberAvatar';
import Touchable from '../ui/Touchable';

export default function PhonebookRow({ number, onOpenMenu, onMessage, onDelete }) {
  const call = usePlaceCall();
  const hasChangedKey = useSelector((state) => selectChangedKey(state, number) !== null);
  const isCompact = useIsNarrowWindow();

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View
          aria-hidden
          testID={`drag-handle-${number}`}
          style={[styles.handle, isCompact && styles.compactHandle]}
        >
          <GripVertical size={sizes.iconSmall} color={colors.textSecondary} />
          <NumberAvatar number={number} size={isCompact ? sizes.iconTile : sizes.touchTarget} />
        </View>
      </Sortable.Handle>
      <Touchable
        label={hasChangedKey ? `${number}, key changed, options` : `${number}, options`}
        hint="Compare keys, move or block"
        style={styles.number}
        onPress={onOpenMenu}
      >
        <AppText variant="number">{number}</AppText>
        {hasChangedKey && (
          <AppText variant="caption" color="warning">
            Key changed
          </AppText>
        )}
      </Touchable>
      <View style={[styles.actions, isCompact && styles.compactActions]}>
        <IconButton
          icon={Phone}
          label={`Call ${number}`}
          variant={isCompact ? 'plain' : 'filled'}
          isLoading={call.isPending}
          onPress={() => call.placeCall(number)}
        />
        <IconButton
          icon={MessageSquare}
          label={`Message ${number}`}
          variant={isCompact ? 'plain' : 'filled'}
          onPress={onMessage}
        />
        <IconButton
          icon={Trash}
          label={`Delete ${number}`}
          variant="plain"
          color="textSecondary"
          onPress={onDelete}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the buttons onto a second line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.card,
  },
  handle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
  compactHandle: { gap: spacing.xs, paddingLeft: spacing.xs, paddingRight: spacing.sm },
  number: { flexGrow: 1, justifyContent: 'center' },
  actions: { flexDirection: 'row', gap: spacing.sm },
  compactActions: { gap: 0 },
});
