import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Image, StyleSheet, View, useWindowDimensions } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';

import { applyOpacity, colors, radii, sizes, spacing } from '../../theme/tokens';
import Banner from '../ui/Banner';
import Touchable from '../ui/Touchable';

// A taller image would push the text out of view, and the user might leave without reading it.
const MAX_HEIGHT_RATIO_ABOVE_TEXT = 0.4;
const MAX_HEIGHT_RATIO_ALONE = 0.6;
const MIN_FRAME_EDGE = 64;

export default function MessageImage({ image, hasText, onPress }) {
  const window = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(image.uri === null);

  if (hasFailed) return <Banner icon={ImageOff} title="The image in this message is damaged" />;

  const frameSize = fitContainer(image.width / image.height, {
    width: window.width - 2 * spacing.lg,
    height: window.height * (hasText ? MAX_HEIGHT_RATIO_ABOVE_TEXT : MAX_HEIGHT_RATIO_ALONE),
  });
  return (
    <Touchable label="View image full screen" onPress={onPress} style={[styles.frame, frameSize]}>
      <Image
        source={{ uri: image.uri }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        onError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.badge}>
        <Maximize2 size={sizes.iconSmall} color={colors.highlight} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    minWidth: MIN_FRAME_EDGE,
    minHeight: MIN_FRAME_EDGE,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderRadius: radii.md,
  },
  badge: {
    margin: spacing.sm,
    padding: spacing.sm,
    backgroundColor: applyOpacity(colors.scrim, 0.5),
    borderRadius: radii.pill,
  },
});
