import { useAudioLevel } from '../hooks/useAudioLevel.js';
import NumberAvatar from './NumberAvatar.jsx';

export default function CallAvatar({ call, getPeerAudioLevel }) {
  const isMotionReduced = window.matchMedia('(prefers-reduced-motion: reduce)').matches;
  const isFollowingVoice = call.state === 'connected' && !isMotionReduced;
  const audioLevel = useAudioLevel(getPeerAudioLevel, isFollowingVoice);

  return (
    <div className="call-avatar">
      <NumberAvatar digits={call.peerNumber} audioLevel={audioLevel} />
    </div>
  );
}
