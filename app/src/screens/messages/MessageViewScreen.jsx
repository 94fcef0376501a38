import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flame from 'lucide-react-native/icons/flame';
import Reply from 'lucide-react-native/icons/reply';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'react-redux';

import ImageViewer from '../../components/messages/ImageViewer';
import MessageImage from '../../components/messages/MessageImage';
import MessageStatus, { ExpiredMessage } from '../../components/messages/MessageStatus';
import MessageText from '../../components/messages/MessageText';
import SenderSummary from '../../components/messages/SenderSummary';
import KeyChangeBanner from '../../components/keys/KeyChangeBanner';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { useHasKeyChanged } from '../../hooks/keys/useHasKeyChanged';
import { useMessageActions } from '../../hooks/messages/useMessageActions';
import { useOpenMessage } from '../../hooks/messages/useOpenMessage';
import { selectHeader } from '../../store/messages/messagesSlice';
import { colors, maxFontScales, sizes, spacing } from '../../theme/tokens';

export default function MessageViewScreen({ navigation, route }) {
  const store = useStore();
  // The header leaves the store as soon as its message opens.
  const [header] = useState(() => selectHeader(store.getState(), route.params.envelopeId));

  if (header) return <MessageView header={header} navigation={navigation} />;
  return (
    <Screen header={<ScreenHeader title="Message" onBack={navigation.goBack} />}>
      <ExpiredMessage onBack={navigation.goBack} />
    </Screen>
  );
}

function MessageView({ header, navigation }) {
  const { status, message, error, retryOpening } = useOpenMessage(header);
  const hasKeyChanged = useHasKeyChanged(header.from, header.senderPublicKey);
  const [isImageExpanded, setIsImageExpanded] = useState(false);
  const { openMessageMenu, compareKeys, deleteMessage } = useMessageActions({
    onDeleted: (ids) => ids.includes(header.id) && navigation.goBack(),
  });
  const expandedImage = isImageExpanded ? message?.image : null;

  const screenHeader = (
    <ScreenHeader
      onBack={navigation.goBack}
      trailing={
        <IconButton
          icon={Ellipsis}
          label="Options"
          onPress={() => openMessageMenu(header, { canDelete: false })}
        />
      }
    >
      <SenderSummary header={header} />
    </ScreenHeader>
  );

  const footer = (status === 'open' || status === 'destroyed') && (
    <>
      {message && (
        <View style={styles.notice}>
          <Flame size={sizes.iconSmall} color={colors.accent} />
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.fixedLayout}
            style={styles.noticeText}
          >
            Deleted for good when you leave
          </AppText>
        </View>
      )}
      <Button
        label="Reply"
        icon={Reply}
        onPress={() => navigation.replace('Compose', { to: header.from })}
      />
    </>
  );

  return (
    <ImageViewer image={expandedImage} onClose={() => setIsImageExpanded(false)}>
      <Screen header={screenHeader} footer={footer}>
        {message && hasKeyChanged && (
          <KeyChangeBanner
            actions={[{ label: 'Compare keys', onPress: () => compareKeys(header) }]}
          />
        )}
        {message?.image && (
          <MessageImage
            image={message.image}
            hasText={message.text !== ''}
            onPress={() => setIsImageExpanded(true)}
          />
        )}
        {message ? (
          <MessageText text={message.text} />
        ) : (
          <MessageStatus
            status={status}
            error={error}
            onBack={navigation.goBack}
            onDelete={() => deleteMessage(header)}
            onRetry={retryOpening}
          />
        )}
      </Screen>
    </ImageViewer>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  noticeText: { flexShrink: 1 },
});
