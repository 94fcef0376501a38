import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 400;

/**
 * Absorbs touches on its parent just after it mounts. A tap that was aimed at the previous screen,
 * such as the second of a double tap, then cannot press the control that has replaced its target.
 */
export default function TouchGuard() {
  const [isActive, setIsActive] = useState(true);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsActive(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
