import { getCallStatusText } from '@fiveline/client/presentation/callText.js';
import { getPeerName } from '@fiveline/client/presentation/numberText.js';
import MicOff from 'lucide-react-native/icons/mic-off';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { callRestored } from '../../store/call/callSlice';
import { applyOpacity, colors, maxFontScales, radii, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import CallStatus from './CallStatus';

const TEXT_PROPS = { maxFontSizeMultiplier: maxFontScales.fixedLayout };

export default function MinimizedCallBar({ call }) {
  const dispatch = useDispatch();
  const peerName = getPeerName(call.peerNumber);
  const Icon = call.isMuted ? MicOff : PhoneCall;

  return (
    <Touchable
      label="Return to call"
      aria-valuetext={`${getCallStatusText(call)}${call.isMuted ? ', muted' : ''}`}
      onPress={() => dispatch(callRestored())}
      style={styles.bar}
    >
      <Icon size={sizes.iconSmall} color={colors.success} />
      <AppText variant="captionStrong" style={styles.name} {...TEXT_PROPS}>
        {peerName}
      </AppText>
      <CallStatus call={call} variant="caption" {...TEXT_PROPS} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: applyOpacity(colors.success),
    borderWidth: 1,
    borderColor: applyOpacity(colors.success, 0.35),
    borderRadius: radii.pill,
  },
  name: { flexGrow: 1 },
});
