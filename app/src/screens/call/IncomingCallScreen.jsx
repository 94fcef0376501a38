import Ban from 'lucide-react-native/icons/ban';
import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useDispatch } from 'react-redux';

import CallErrorText from '../../components/call/CallErrorText';
import CallLayout from '../../components/call/CallLayout';
import Button from '../../components/ui/Button';
import RoundButton from '../../components/ui/RoundButton';
import { useBlockCaller } from '../../hooks/blocks/useBlockCaller';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { acceptCall, endCall } from '../../store/call/callThunks';

export default function IncomingCallScreen({ call }) {
  const dispatch = useDispatch();
  const acceptance = useAsyncAction(() => dispatch(acceptCall()));
  const blocking = useBlockCaller(call.peerNumber);
  // Back has no counterpart on this screen, and must not reach the navigator below it.
  useBackButton(() => {});

  return (
    <CallLayout
      call={call}
      controls={
        <>
          <RoundButton
            icon={PhoneOff}
            label="Decline"
            variant="destructive"
            onPress={() => dispatch(endCall())}
          />
          <RoundButton
            icon={Phone}
            label="Accept"
            variant="success"
            isLoading={acceptance.isPending}
            onPress={acceptance.runAction}
          />
        </>
      }
    >
      {acceptance.error && <CallErrorText error={acceptance.error} />}
      <Button {...blocking} icon={Ban} variant="text" />
    </CallLayout>
  );
}
