import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Image, Keyboard, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ResumableZoom, fitContainer } from 'react-native-zoom-toolkit';

import { useBackButton } from '../../hooks/useBackButton';
import { applyOpacity, colors, radii, spacing } from '../../theme/tokens';
import IconButton from '../ui/IconButton';
import Layer from '../ui/Layer';

/**
 * Covers `children` with `image`, unless that is `null`. It is not a `Modal`, which on iOS would
 * also cover an incoming call.
 */
export default function ImageViewer({ image, onClose, children }) {
  return (
    <>
      <Layer isCovered={Boolean(image)}>{children}</Layer>
      {image && <ZoomableImage image={image} onClose={onClose} />}
    </>
  );
}

function ZoomableImage({ image, onClose }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const imageSize = fitContainer(image.width / image.height, useWindowDimensions());

  useBackButton(onClose);

  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Panning the image must not become iOS's back swipe, which destroys the message.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [navigation]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.viewer]} onAccessibilityEscape={onClose}>
      <ResumableZoom extendGestures>
        <Image
          accessible
          role="img"
          aria-label="Image in the message"
          source={{ uri: image.uri }}
          accessibilityIgnoresInvertColors
          style={imageSize}
        />
      </ResumableZoom>
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <IconButton icon={X} label="Close image" onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { overflow: 'hidden', backgroundColor: colors.scrim },
  // On the right, so that a second tap does not land on Back and destroy the message.
  close: {
    position: 'absolute',
    right: spacing.lg,
    backgroundColor: applyOpacity(colors.scrim, 0.6),
    borderRadius: radii.pill,
  },
});
