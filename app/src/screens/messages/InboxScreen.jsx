import { MESSAGE_LIFETIME_DAYS } from '@fiveline/contract/limits.js';
import { FlashList } from '@shopify/flash-list';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import InboxEmptyState from '../../components/messages/InboxEmptyState';
import InboxRow from '../../components/messages/InboxRow';
import AppText from '../../components/ui/AppText';
import Banner from '../../components/ui/Banner';
import IconButton from '../../components/ui/IconButton';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useInboxRefresh } from '../../hooks/messages/useInboxRefresh';
import { useMessageActions } from '../../hooks/messages/useMessageActions';
import { useUnlockMessage } from '../../hooks/messages/useUnlockMessage';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { selectInboxStatus, selectUnreadHeaders } from '../../store/messages/messagesSlice';
import { retryInbox } from '../../store/messages/messagesThunks';
import { spacing } from '../../theme/tokens';

export default function InboxScreen({ navigation }) {
  const dispatch = useDispatch();
  const headers = useSelector(selectUnreadHeaders);
  const status = useSelector(selectInboxStatus);
  const isOnline = useSelector(selectIsOnline);
  const { openMessageMenu } = useMessageActions();
  const unlockMessage = useUnlockMessage((envelopeId) =>
    navigation.navigate('MessageView', { envelopeId }),
  );
  useInboxRefresh();

  const openCompose = () => navigation.navigate('Compose');
  const retryLoading = () => dispatch(retryInbox());
  const screenHeader = (
    <ScreenHeader
      title="Messages"
      trailing={<IconButton icon={SquarePen} label="New message" onPress={openCompose} />}
    />
  );

  if (headers.length === 0) {
    return (
      <Screen header={screenHeader}>
        <InboxEmptyState
          status={status}
          isOnline={isOnline}
          onCompose={openCompose}
          onRetry={retryLoading}
        />
      </Screen>
    );
  }

  return (
    <Screen header={screenHeader} isScrollable={false}>
      <OfflineBanner message="Messages open once you're back online." />
      {isOnline && status === 'failed' && (
        <Banner
          icon={CloudAlert}
          title="Can't check for messages"
          message="This list may be out of date."
          actions={[{ label: 'Try again', onPress: retryLoading }]}
        />
      )}
      <FlashList
        data={headers}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <InboxRow
            header={item}
            isFirst={index === 0}
            isLast={index === headers.length - 1}
            onOpen={({ id }) => unlockMessage(id)}
            onOpenMenu={(header) => openMessageMenu(header, { canDelete: true })}
          />
        )}
        // Otherwise a new message is inserted above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" isCentered style={styles.footnote}>
            Unread messages disappear after {MESSAGE_LIFETIME_DAYS} days.
          </AppText>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.xxl },
  footnote: { marginTop: spacing.lg },
});
