import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorToast } from '../../hooks/useErrorToast';
import { deleteHiddenBlock, unblockNumber } from '../../store/blocks/blocksThunks';
import { sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconTile from '../ui/IconTile';
import NumberAvatar from '../ui/NumberAvatar';
import { showToast } from '../ui/showToast';

const PENDING_TEXT_BY_ACTION = {
  block: 'Not blocked yet',
  unblock: 'Unblock pending',
};

/** Without `number`, the row stands for a block that only the server knows, by its `blockId`. */
export default function BlockedNumberRow({ number, blockId, pendingAction }) {
  const dispatch = useDispatch();
  const title = number ?? 'Hidden number';

  const unblocking = useAsyncAction(
    () => dispatch(number ? unblockNumber(number) : deleteHiddenBlock(blockId)),
    {
      onSuccess(isConfirmed) {
        if (isConfirmed) showToast(`${title} unblocked`, { tone: 'success' });
        else showToast(`${title} will be unblocked once Fiveline reconnects`, { tone: 'warning' });
      },
      onError: useErrorToast("Couldn't unblock this number. Try again."),
    },
  );

  return (
    <View style={styles.row}>
      {number ? (
        <NumberAvatar number={number} size={sizes.iconTile} />
      ) : (
        <IconTile icon={EyeOff} tone="neutral" />
      )}
      <View style={styles.text}>
        <AppText variant={number ? 'number' : 'captionStrong'}>{title}</AppText>
        {pendingAction && !unblocking.isPending && (
          <AppText variant="caption" color="warning">
            {PENDING_TEXT_BY_ACTION[pendingAction]}
          </AppText>
        )}
      </View>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${title}`}
        variant="secondary"
        isLoading={unblocking.isPending}
        onPress={unblocking.runAction}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Large text wraps the button onto a second line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flexGrow: 1 },
  button: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
});
