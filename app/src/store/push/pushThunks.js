// Handles pushes and notification buttons. Either can start the app, with or without its UI.

import { addListener } from '@reduxjs/toolkit';

import { callRestored, selectActiveCall } from '../call/callSlice';
import { acceptCall, endCall } from '../call/callThunks';
import { screenRequested, selectAppState } from '../device/deviceSlice';
import { selectHasNumber, selectIdentity } from '../identity/identitySlice';
import { startSession } from '../identity/identityThunks';

function waitForState(isExpectedState) {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      if (isExpectedState(getState())) {
        resolve();
        return;
      }
      const unsubscribe = dispatch(
        addListener({
          predicate: (action, state) => isExpectedState(state),
          effect: () => {
            unsubscribe();
            resolve();
          },
        }),
      );
    });
}

/** Resolves whether the call of `roomId` is in progress on this device, fetching it if necessary. */
function findCall(roomId) {
  return async (dispatch, getState, { callEngine, identity }) => {
    if (selectActiveCall(getState())?.roomId === roomId) return true;

    await dispatch(waitForState((state) => selectIdentity(state).phase !== 'loading'));
    if (!selectHasNumber(getState())) return false;

    // An app that is open or in a call has live listeners, and restarting them would delay the ring.
    const wasSuspended =
      selectAppState(getState()) === 'background' && !selectActiveCall(getState());
    await (wasSuspended ? dispatch(startSession({ shouldReconnect: true })) : identity.signIn());
    return callEngine.checkForCall(roomId);
  };
}

/** @param {import('../../services/adapters').PushPayload} payload */
export function handleWake(payload) {
  return async (dispatch, getState, { callEngine, notifications }) => {
    if (payload.type === 'message') {
      if (selectAppState(getState()) === 'background') await notifications.showNewMessage();
      return;
    }
    await dispatch(findCall(payload.roomId));
    // Android keeps a closed app running only until this handler resolves.
    await callEngine.waitUntilIdle();
  };
}

/** @param {import('../../services/adapters').NotificationAction} action */
export function handleNotificationAction({ type, roomId }) {
  return async (dispatch, getState, { callEngine, notifications }) => {
    if (type === 'openMessages') {
      dispatch(screenRequested('Messages'));
    } else if (!(await dispatch(findCall(roomId)))) {
      if (!selectActiveCall(getState())) await notifications.clearCall();
    } else if (type === 'openCall') {
      dispatch(callRestored());
    } else if (type === 'accept') {
      await dispatch(acceptCall());
    } else {
      dispatch(endCall());
      await callEngine.waitUntilIdle();
    }
  };
}

export function handlePushTokenChange(pushToken) {
  return async (dispatch, getState, { pushTokens }) => {
    if (selectHasNumber(getState())) await pushTokens.uploadToken(pushToken);
  };
}
