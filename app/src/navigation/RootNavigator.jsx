import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import CallNoticeHost from '../components/call/CallNoticeHost';
import DialPadScreen from '../screens/dial/DialPadScreen';
import ComposeScreen from '../screens/messages/ComposeScreen';
import MessageViewScreen from '../screens/messages/MessageViewScreen';
import BlockedNumbersScreen from '../screens/settings/BlockedNumbersScreen';
import FingerprintScreen from '../screens/settings/FingerprintScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import { requestedScreenShown, selectRequestedScreen } from '../store/device/deviceSlice';
import { endedCallNoticeDismissed } from '../store/notices/noticesSlice';
import { colors } from '../theme/tokens';
import MainTabs from './MainTabs';

const Stack = createNativeStackNavigator();

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

// No screen is presented as a modal: on iOS a modal would cover an incoming call.
export default function RootNavigator() {
  const dispatch = useDispatch();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const requestedScreen = useSelector(selectRequestedScreen);
  const animation = useReducedMotion() ? 'fade' : 'default';

  useEffect(() => {
    if (!isReady || !requestedScreen) return;
    navigationRef.navigate('Tabs', { screen: requestedScreen }, { pop: true });
    dispatch(requestedScreenShown());
  }, [isReady, requestedScreen, navigationRef, dispatch]);

  // The notice after a call shows no number, so its Block would seem to apply to this screen's.
  const peerScreenListeners = { focus: () => dispatch(endedCallNoticeDismissed()) };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
    >
      <CallNoticeHost>
        <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
          <Stack.Screen name="Tabs" component={MainTabs} />
          <Stack.Screen name="DialPad" component={DialPadScreen} />
          <Stack.Screen name="Compose" component={ComposeScreen} listeners={peerScreenListeners} />
          {/* From iOS 26 a swipe anywhere goes back, so a slanted scroll would destroy the message. */}
          <Stack.Screen
            name="MessageView"
            component={MessageViewScreen}
            listeners={peerScreenListeners}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen
            name="Fingerprint"
            component={FingerprintScreen}
            listeners={peerScreenListeners}
          />
          <Stack.Screen name="BlockedNumbers" component={BlockedNumbersScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </CallNoticeHost>
    </NavigationContainer>
  );
}
