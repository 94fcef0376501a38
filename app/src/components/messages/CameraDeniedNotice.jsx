import CameraOff from 'lucide-react-native/icons/camera-off';
import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';

/** One line, because it stays in every draft of someone who denied the camera on purpose. */
export default function CameraDeniedNotice({ onOpenSettings }) {
  return (
    <Touchable
      label="Camera access is off. Open Settings"
      onPress={() => onOpenSettings()}
      style={styles.notice}
    >
      <CameraOff size={sizes.iconSmall} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        Camera access is off.{' '}
        <AppText variant="captionStrong" color="accent">
          Open Settings
        </AppText>
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.xs },
  text: { flex: 1 },
});
