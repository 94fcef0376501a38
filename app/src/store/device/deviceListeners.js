import { numberRegistered } from '../identity/identityThunks';
import { appForegrounded } from './deviceSlice';
import { refreshDeviceStatus } from './deviceThunks';

export function addDeviceListeners(startListening) {
  startListening({
    actionCreator: appForegrounded,
    effect: (action, { dispatch }) => dispatch(refreshDeviceStatus()),
  });

  // A new number cannot ring without notifications, so this is the moment to ask.
  startListening({
    actionCreator: numberRegistered,
    effect: async (action, { dispatch, extra: { permissions } }) => {
      await permissions.requestPermission('notifications');
      await dispatch(refreshDeviceStatus());
    },
  });
}
