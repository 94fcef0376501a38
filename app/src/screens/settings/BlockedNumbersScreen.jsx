import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useDispatch, useSelector } from 'react-redux';

import BlockedNumberRow from '../../components/blocks/BlockedNumberRow';
import { BLOCK_EFFECT_TEXT } from '../../components/blocks/blockFeedback';
import BlockNumberSheet from '../../components/blocks/BlockNumberSheet';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import Card from '../../components/ui/Card';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Spinner from '../../components/ui/Spinner';
import { useOnlineRequest } from '../../hooks/useOnlineRequest';
import { useSheet } from '../../hooks/useSheet';
import {
  selectBlockEntries,
  selectBlocksStatus,
  selectHiddenBlockIds,
} from '../../store/blocks/blocksSlice';
import { reconcileBlocks } from '../../store/blocks/blocksThunks';
import { selectIsOnline } from '../../store/device/deviceSlice';

function BlockList({ entries, hiddenBlockIds }) {
  return (
    <>
      <Card>
        {entries.map((entry) => (
          <BlockedNumberRow key={entry.number} {...entry} />
        ))}
        {hiddenBlockIds.map((blockId) => (
          <BlockedNumberRow key={blockId} blockId={blockId} />
        ))}
      </Card>
      {hiddenBlockIds.length > 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          Hidden numbers were blocked before you reinstalled Fiveline, or have changed hands.
        </AppText>
      )}
      <AppText variant="caption" color="textSecondary" isCentered>
        {BLOCK_EFFECT_TEXT} They can still try a new number or the website.
      </AppText>
    </>
  );
}

export default function BlockedNumbersScreen({ navigation }) {
  const dispatch = useDispatch();
  const { openSheet } = useSheet();
  const isOnline = useSelector(selectIsOnline);
  const status = useSelector(selectBlocksStatus);
  const entries = useSelector(selectBlockEntries);
  const hiddenBlockIds = useSelector(selectHiddenBlockIds);
  const reconciliation = useOnlineRequest(() => dispatch(reconcileBlocks()));

  const isLoaded = status === 'loaded';
  const isEmpty = entries.length + hiddenBlockIds.length === 0;
  const hasPendingAction = entries.some((entry) => entry.pendingAction);
  const isOutOfSync = reconciliation.error !== null || hasPendingAction;
  const retryAction = { label: 'Try again', onPress: reconciliation.runAction };
  const openBlockSheet = () => openSheet(<BlockNumberSheet />);

  const header = (
    <ScreenHeader
      title="Blocked numbers"
      onBack={navigation.goBack}
      trailing={isLoaded ? <IconButton icon={Plus} label="Add" onPress={openBlockSheet} /> : null}
    />
  );

  return (
    <Screen header={header}>
      <OfflineBanner message="Changes take effect once you're back online." />
      {isLoaded && isOnline && isOutOfSync && !reconciliation.isPending && (
        <Banner
          icon={CircleAlert}
          title="Not up to date"
          message="Fiveline hasn't confirmed this list yet."
          actions={[retryAction]}
        />
      )}
      {status === 'loading' && <Spinner label="Opening your blocked numbers" />}
      {status === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title="Can't open this list"
          message="Your blocks still work."
          action={retryAction}
        />
      )}
      {isLoaded && isEmpty && (
        <EmptyState
          icon={Ban}
          title="No blocked numbers"
          message="Block someone from a call or a message, or by their number."
          action={{ label: 'Block a number', icon: Plus, onPress: openBlockSheet }}
        />
      )}
      {isLoaded && !isEmpty && <BlockList entries={entries} hiddenBlockIds={hiddenBlockIds} />}
    </Screen>
  );
}
