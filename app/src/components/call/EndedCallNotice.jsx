import { getCallStatusText } from '@fiveline/client/presentation/callText.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';
import { StackActions, useNavigation } from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useDispatch, useSelector } from 'react-redux';

import { useBlockCaller } from '../../hooks/blocks/useBlockCaller';
import { usePlaceCall } from '../../hooks/call/usePlaceCall';
import { useSaveNumber } from '../../hooks/phonebook/useSaveNumber';
import { selectBlockEntry } from '../../store/blocks/blocksSlice';
import { selectNumberState } from '../../store/identity/identitySlice';
import { endedCallNoticeDismissed } from '../../store/notices/noticesSlice';
import { selectPhonebookEntry } from '../../store/phonebook/phonebookSlice';
import Banner from '../ui/Banner';

const END_REASON_HELP = {
  busy: "They're on another call.",
  failed: 'Check your connection.',
  verificationFailed: "The keys didn't match.",
};

function selectCanPeerCall(state, peerNumber) {
  return peerNumber === WEB_CALLER
    ? selectNumberState(state)?.allowsWebCallers
    : !selectBlockEntry(state, peerNumber);
}

/** Offers what to do next. It never shows the peer's number. */
export default function EndedCallNotice({ notice }) {
  const { peerNumber, direction, endReason, wasConnected } = notice;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const canPeerCall = useSelector((state) => selectCanPeerCall(state, peerNumber));
  const dismissNotice = () => dispatch(endedCallNoticeDismissed());
  const blocking = useBlockCaller(peerNumber, dismissNotice);
  const call = usePlaceCall();
  const saveNumber = useSaveNumber();
  const isSaved = useSelector((state) => Boolean(selectPhonebookEntry(state, peerNumber)));

  // A push, because navigating to an open Compose screen would readdress its draft.
  function openCompose() {
    dismissNotice();
    navigation.dispatch(StackActions.push('Compose', { to: peerNumber }));
  }

  const wasUnanswered = direction === 'outgoing' && !wasConnected;
  const hasNumber = peerNumber !== WEB_CALLER;
  const wasDropped = endReason === 'connectionLost' && hasNumber;
  const canSave = wasConnected && hasNumber && canPeerCall && !isSaved;
  const actions = [
    (wasUnanswered || wasDropped) && {
      label: 'Call again',
      isLoading: call.isPending,
      onPress: () => call.placeCall(peerNumber),
    },
    wasUnanswered && { label: 'Send a message', onPress: openCompose },
    canSave && { label: 'Save number', onPress: () => saveNumber(peerNumber) },
    !wasUnanswered && canPeerCall && { ...blocking, color: 'text' },
  ];

  return (
    <Banner
      icon={PhoneOff}
      tone={endReason === 'verificationFailed' ? 'warning' : 'neutral'}
      isLarge
      title={getCallStatusText({ state: 'ended', direction, endReason })}
      message={END_REASON_HELP[endReason]}
      actions={actions.filter(Boolean)}
      onDismiss={dismissNotice}
    />
  );
}
