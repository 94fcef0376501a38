import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { use } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import DialDisplay from '../../components/dial/DialDisplay';
import DialStatus from '../../components/dial/DialStatus';
import Keypad, { KEY_GAP_RATIO } from '../../components/dial/Keypad';
import RoundButton from '../../components/ui/RoundButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { ScreenNoticeContext } from '../../context/ScreenNoticeContext';
import { usePlaceCall } from '../../hooks/call/usePlaceCall';
import { useDialedNumber } from '../../hooks/dial/useDialedNumber';
import { useSaveNumber } from '../../hooks/phonebook/useSaveNumber';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { sizes, spacing } from '../../theme/tokens';

/** The height of all but the round buttons: header, digits, status, labels and padding. */
const FIXED_CONTENT_HEIGHT = 244;
const BUTTON_ROW_COUNT = 5;

function useKeySize() {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const rowHeight = (height - top - bottom - FIXED_CONTENT_HEIGHT) / BUTTON_ROW_COUNT;
  const fittingSize = Math.floor(rowHeight / (1 + KEY_GAP_RATIO));
  return Math.max(sizes.touchTarget, Math.min(fittingSize, sizes.key));
}

export default function DialPadScreen({ navigation }) {
  const isOnline = useSelector(selectIsOnline);
  const keySize = useKeySize();
  const saveNumber = useSaveNumber();
  const { digits, error, setError, enterText, pasteText } = useDialedNumber();
  // Digits left on the screen after a call would be a record of it.
  const call = usePlaceCall({
    onSuccess: (isPlaced) => isPlaced && enterText(''),
    onError: setError,
  });
  const isIncomplete = digits.length < NUMBER_LENGTH;
  // The notice replaces the empty display, so that the keys stay where they are.
  const notice = use(ScreenNoticeContext);
  const isDisplayEmpty = digits === '' && !error && isOnline;

  function placeCall() {
    setError(null);
    call.placeCall(digits);
  }

  return (
    <Screen
      header={<ScreenHeader title="Dial pad" onClose={navigation.goBack} />}
      isNoticeShown={false}
      contentStyle={styles.content}
    >
      <View style={styles.display}>
        {notice && isDisplayEmpty ? (
          notice
        ) : (
          <>
            <DialDisplay digits={digits} />
            <DialStatus error={error} isEmpty={digits === ''} />
          </>
        )}
      </View>
      <View style={styles.controls}>
        <Keypad
          keySize={keySize}
          isDisabled={call.isPending}
          onDigit={(digit) => enterText(digits + digit)}
          onDelete={() => enterText(digits.slice(0, -1))}
          onClear={() => enterText('')}
          onPaste={pasteText}
        />
        <View style={[styles.actions, { marginTop: keySize * KEY_GAP_RATIO }]}>
          <RoundButton
            icon={MessageSquare}
            label="Message"
            size={keySize}
            isDisabled={isIncomplete}
            onPress={() => navigation.navigate('Compose', { to: digits })}
          />
          <RoundButton
            icon={Phone}
            label="Call"
            variant="accent"
            size={keySize}
            isDisabled={isIncomplete || !isOnline}
            isLoading={call.isPending}
            onPress={placeCall}
          />
          <RoundButton
            icon={BookmarkPlus}
            label="Save to phonebook"
            size={keySize}
            isDisabled={isIncomplete}
            onPress={() => saveNumber(digits)}
          />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
  display: { flexGrow: 1, justifyContent: 'center', paddingBottom: spacing.sm },
  controls: { alignSelf: 'center', width: '88%', maxWidth: 320 },
  actions: { flexDirection: 'row', paddingTop: spacing.xs },
});
