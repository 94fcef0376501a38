import { createListenerSet } from './createListenerSet.js';

/** The notification shade. Without the permission, a notification is dropped with no error. */
export function createFakeNotifications(getPermission, launchAction) {
  const actionListeners = createListenerSet();
  const shade = { incomingCall: null, ongoingCall: null, hasNewMessage: false };
  const isPermitted = () => getPermission('notifications') === 'granted';

  function updateShade(changes) {
    Object.assign(shade, changes);
  }

  const notifications = {
    showIncomingCall: async (call) => updateShade({ incomingCall: isPermitted() ? call : null }),
    showOngoingCall: async (call) => updateShade({ incomingCall: null, ongoingCall: call }),
    clearCall: async () => updateShade({ incomingCall: null, ongoingCall: null }),
    showNewMessage: async () => updateShade({ hasNewMessage: isPermitted() }),
    clearMessages: async () => updateShade({ hasNewMessage: false }),
    onAction(handler) {
      if (launchAction) Promise.resolve(launchAction).then(handler);
      actionListeners.subscribe(handler);
    },
  };

  return {
    adapters: { notifications },
    controls: {
      getNotifications: () => ({ ...shade }),
      pressNotificationAction: actionListeners.emit,
    },
  };
}
