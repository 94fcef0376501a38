import { StyleSheet, View } from 'react-native';

import { useHasElapsed } from '../../hooks/useHasElapsed';

const GUARD_DURATION_MS = 400;

/**
 * Absorbs touches on its parent just after it mounts. A tap that was aimed at the previous screen,
 * such as the second of a double tap, then cannot press the control that has replaced its target.
 */
export default function TouchGuard() {
  const isActive = !useHasElapsed(GUARD_DURATION_MS);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
