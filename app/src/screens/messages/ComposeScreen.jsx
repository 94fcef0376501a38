import { countCodePoints } from '@fiveline/client/crypto/messages/textPayload.js';
import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';
import { useIsFocused } from '@react-navigation/native';
import BookMarked from 'lucide-react-native/icons/book-marked';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import CameraDeniedNotice from '../../components/messages/CameraDeniedNotice';
import {
  getLengthErrorText,
  getSendErrorText,
  isRecipientError,
} from '../../components/messages/composeText';
import ComposeToolbar from '../../components/messages/ComposeToolbar';
import DraftImagePreview from '../../components/messages/DraftImagePreview';
import DraftTextInput from '../../components/messages/DraftTextInput';
import ImageViewer from '../../components/messages/ImageViewer';
import PhonebookPicker from '../../components/phonebook/PhonebookPicker';
import ErrorText from '../../components/ui/ErrorText';
import IconButton from '../../components/ui/IconButton';
import NumberField from '../../components/ui/NumberField';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { usePrefetchKey } from '../../hooks/keys/usePrefetchKey';
import { useCaptureBlock } from '../../hooks/messages/useCaptureBlock';
import { useDiscardConfirmation } from '../../hooks/messages/useDiscardConfirmation';
import { useDraftImage } from '../../hooks/messages/useDraftImage';
import { useSendDraft } from '../../hooks/messages/useSendDraft';
import { useSheet } from '../../hooks/useSheet';
import { selectIsOnline } from '../../store/device/deviceSlice';

/** The draft exists only in this screen's state. */
export default function ComposeScreen({ navigation, route }) {
  const initialNumber = route.params?.to ?? '';
  const [to, setTo] = useState(initialNumber);
  const [text, setText] = useState('');
  const [isNumberMissing, setIsNumberMissing] = useState(false);
  const [isImageExpanded, setIsImageExpanded] = useState(false);
  const isOnline = useSelector(selectIsOnline);
  const { openSheet, closeSheet } = useSheet();
  const draftImage = useDraftImage();
  const sending = useSendDraft();
  const isFocused = useIsFocused();

  const { image } = draftImage;
  const hasContent = text.trim() !== '' || image !== null;
  const isSending = sending.isPending || sending.isSent;
  const characterCount = countCodePoints(text);
  const lengthErrorText = getLengthErrorText(characterCount);

  usePrefetchKey(to);
  useCaptureBlock();
  useDiscardConfirmation({ hasDraft: hasContent && !sending.isSent, isSending });

  useEffect(() => {
    if (!sending.isSent || !isFocused) return;
    closeSheet();
    navigation.goBack();
  }, [closeSheet, isFocused, navigation, sending.isSent]);

  // The error promises that a retry will not arrive twice, which holds only for the same draft.
  const { clearError: clearSendError } = sending;
  useEffect(clearSendError, [clearSendError, to, text, image]);

  function changeNumber(number) {
    setTo(number);
    setIsNumberMissing(false);
  }

  function handleSend() {
    draftImage.clearError();
    if (to.length < NUMBER_LENGTH) setIsNumberMissing(true);
    else sending.sendDraft({ to, text, image });
  }

  function getNumberErrorText() {
    if (isNumberMissing) return `Enter all ${NUMBER_LENGTH} digits`;
    return isRecipientError(sending.error) ? getErrorText(sending.error) : null;
  }

  function getDraftErrorText() {
    if (lengthErrorText) return lengthErrorText;
    if (draftImage.error) return getErrorText(draftImage.error, "Couldn't add that image");
    if (sending.error && !isRecipientError(sending.error)) return getSendErrorText(sending.error);
    return null;
  }

  return (
    <ImageViewer image={isImageExpanded ? image : null} onClose={() => setIsImageExpanded(false)}>
      <Screen
        header={<ScreenHeader title="New message" onClose={navigation.goBack} />}
        contentStyle={styles.content}
        footer={
          <>
            <ErrorText>{getDraftErrorText()}</ErrorText>
            <ComposeToolbar
              draftImage={draftImage}
              characterCount={characterCount}
              canSend={isOnline && hasContent && !lengthErrorText && !draftImage.isPending}
              isSending={isSending}
              onSend={handleSend}
            />
          </>
        }
      >
        <OfflineBanner message="You can send once you're back online." />
        <NumberField
          label="To"
          value={to}
          onChangeValue={changeNumber}
          errorText={getNumberErrorText()}
          autoFocus={initialNumber === ''}
          isDisabled={isSending}
          trailing={
            <IconButton
              icon={BookMarked}
              label="Choose from phonebook"
              variant="plain"
              isDisabled={isSending}
              onPress={() => openSheet(<PhonebookPicker onSelect={changeNumber} />)}
            />
          }
        />
        <DraftTextInput
          value={text}
          onChangeText={setText}
          autoFocus={initialNumber !== ''}
          isDisabled={isSending}
        />
        {image && (
          <DraftImagePreview
            image={image}
            isDisabled={isSending}
            onExpand={() => setIsImageExpanded(true)}
            onRemove={draftImage.removeImage}
          />
        )}
        {draftImage.isCameraDenied && (
          <CameraDeniedNotice onOpenSettings={draftImage.openSettings} />
        )}
      </Screen>
    </ImageViewer>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 0 },
});
