import { PermissionsAndroid, Platform } from 'react-native';

import { setAppState, webRtcModule } from './reactNativeModules';

/** @param {{ isGranted?: boolean, isGrantedOnPrompt?: boolean }} options */
export function mockMicrophonePermission({ isGranted = false, isGrantedOnPrompt = false }) {
  setAppState('active');
  if (Platform.OS === 'ios') {
    webRtcModule.checkPermission.mockResolvedValue(isGranted ? 'granted' : 'prompt');
    webRtcModule.requestPermission.mockResolvedValue(isGrantedOnPrompt);
  } else {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(isGranted);
    jest
      .spyOn(PermissionsAndroid, 'request')
      .mockResolvedValue(isGrantedOnPrompt ? 'granted' : 'never_ask_again');
  }
}
