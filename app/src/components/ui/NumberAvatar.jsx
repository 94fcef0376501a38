import { getAvatarColor, getBarHeights } from '@fiveline/client/presentation/numberAvatar.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';
import Globe from 'lucide-react-native/icons/globe';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, colors, radii, sizes } from '../../theme/tokens';
import Bars from './Bars';

const SYMBOL_SIZE_RATIO = 0.45;

/** Five bars whose heights are the digits of `number`, or a globe for a web caller. */
export default function NumberAvatar({ number, size = sizes.touchTarget, renderBar }) {
  const isWebCaller = number === WEB_CALLER;
  const color = isWebCaller ? colors.accent : getAvatarColor(number);
  const symbolSize = size * SYMBOL_SIZE_RATIO;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: applyOpacity(color),
          borderColor: applyOpacity(color, 0.3),
        },
      ]}
    >
      {isWebCaller ? (
        <Globe size={symbolSize} color={color} />
      ) : (
        <Bars
          size={symbolSize}
          heights={getBarHeights(number)}
          color={color}
          renderBar={renderBar}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.pill,
  },
});
