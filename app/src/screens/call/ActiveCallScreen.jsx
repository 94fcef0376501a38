import Headphones from 'lucide-react-native/icons/headphones';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useDispatch, useSelector } from 'react-redux';

import CallLayout from '../../components/call/CallLayout';
import VerificationCode from '../../components/call/VerificationCode';
import RoundButton from '../../components/ui/RoundButton';
import { useBackButton } from '../../hooks/useBackButton';
import { callMinimized, selectAudioRoute } from '../../store/call/callSlice';
import { endCall, toggleMute, toggleSpeaker } from '../../store/call/callThunks';

function CallSwitch({ isOn, ...buttonProps }) {
  return (
    <RoundButton
      role="switch"
      aria-checked={isOn}
      variant={isOn ? 'selected' : 'neutral'}
      {...buttonProps}
    />
  );
}

function AudioRouteControl(buttonProps) {
  const audioRoute = useSelector(selectAudioRoute);

  return audioRoute === 'headset' ? (
    <RoundButton
      icon={Headphones}
      label="Headset"
      hint="Switches to the speaker"
      {...buttonProps}
    />
  ) : (
    <CallSwitch icon={Volume2} label="Speaker" isOn={audioRoute === 'speaker'} {...buttonProps} />
  );
}

/** An outgoing call, or an incoming one once accepted, up to and including its end. */
export default function ActiveCallScreen({ call }) {
  const dispatch = useDispatch();
  const isEnded = call.state === 'ended';
  const minimizeCall = () => dispatch(callMinimized());
  useBackButton(minimizeCall);

  return (
    <CallLayout
      call={call}
      onMinimize={minimizeCall}
      controls={
        <>
          <CallSwitch
            icon={MicOff}
            label="Mute"
            isOn={call.isMuted}
            isDisabled={isEnded}
            onPress={() => dispatch(toggleMute())}
          />
          <AudioRouteControl isDisabled={isEnded} onPress={() => dispatch(toggleSpeaker())} />
          <RoundButton
            icon={PhoneOff}
            label="End"
            variant="destructive"
            isDisabled={isEnded}
            onPress={() => dispatch(endCall())}
          />
        </>
      }
    >
      {call.state === 'connected' && <VerificationCode code={call.verificationCode} />}
    </CallLayout>
  );
}
