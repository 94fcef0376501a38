import { logError } from '@fiveline/client/logError.js';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useDispatch, useSelector } from 'react-redux';

import PrivacyOverlay from '../components/ui/PrivacyOverlay';
import RecoveryScreen from '../screens/recovery/RecoveryScreen';
import { endCall } from '../store/call/callThunks';
import { selectAppState } from '../store/device/deviceSlice';
import { fontAssets } from '../theme/fonts';
import { colors } from '../theme/tokens';
import RootLayers from './RootLayers';

/** The root of the UI. The entry point supplies the safe-area context. */
export default function AppRoot() {
  const dispatch = useDispatch();
  const isActive = useSelector(selectAppState) === 'active';
  const [areFontsLoaded, fontError] = useFonts(fontAssets);

  useEffect(() => {
    if (fontError) logError('loadFonts', fontError);
  }, [fontError]);

  // This boundary also replaces the call's controls, so the microphone must not stay open.
  function handleRenderError(error) {
    logError('renderRootLayers', error);
    dispatch(endCall());
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <KeyboardProvider>
        <ErrorBoundary FallbackComponent={RecoveryScreen} onError={handleRenderError}>
          {(areFontsLoaded || fontError) && <RootLayers />}
        </ErrorBoundary>
      </KeyboardProvider>
      {!isActive && <PrivacyOverlay />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
});
