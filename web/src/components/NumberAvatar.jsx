import { applyOpacity, colors } from '@fiveline/client/presentation/colors.js';
import { getAvatarColor, getBarHeights } from '@fiveline/client/presentation/numberAvatar.js';
import { NUMBER_LENGTH } from '@fiveline/contract/limits.js';

import Bars from './Bars.jsx';

const DOT_HEIGHT = 0.13;
const BORDER_OPACITY = 0.3;

/** Each digit that is not typed yet is a dot. With `audioLevel` (0 to 1) the bars follow a voice. */
export default function NumberAvatar({ digits, audioLevel = null }) {
  const color = digits.length === NUMBER_LENGTH ? getAvatarColor(digits) : colors.textSecondary;
  const digitHeights = getBarHeights(digits);
  // The square root approximates perceived loudness.
  const scale = audioLevel === null ? 1 : 0.6 + 0.8 * Math.sqrt(audioLevel);
  const heights = Array.from({ length: NUMBER_LENGTH }, (_, index) =>
    index < digits.length ? digitHeights[index] * scale : DOT_HEIGHT,
  );
  const style = {
    color,
    backgroundColor: applyOpacity(color),
    borderColor: applyOpacity(color, BORDER_OPACITY),
  };

  return (
    <div className="avatar" style={style}>
      <Bars heights={heights} />
    </div>
  );
}
