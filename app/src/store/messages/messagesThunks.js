import { logError } from '@fiveline/client/logError.js';

import { selectHasNumber, sessionInterrupted } from '../identity/identitySlice';
import { keysObserved, selectPinnedKey } from '../keys/keysSlice';
import {
  headersReceived,
  inboxClockUpdated,
  inboxStatusChanged,
  messagesRemoved,
  selectAllHeaders,
  selectIsInboxStorageLoaded,
  selectUnreadHeaders,
  storedInboxLoaded,
} from './messagesSlice';

/** Oldest first, because the first key that is observed for a number becomes its pin. */
function observeSenderKeys(headers) {
  return (dispatch) => {
    const sortedHeaders = [...headers].sort((first, second) => first.sentAt - second.sentAt);
    const keys = sortedHeaders.flatMap(({ from: number, senderPublicKey, pinnedPublicKey }) => [
      { number, publicKey: pinnedPublicKey ?? senderPublicKey },
      { number, publicKey: senderPublicKey },
    ]);
    dispatch(keysObserved(keys));
  };
}

function receiveHeaders(headers) {
  return (dispatch, getState) => {
    const knownIds = new Set(selectAllHeaders(getState()).map(({ id }) => id));
    dispatch(observeSenderKeys(headers.filter(({ id }) => !knownIds.has(id))));
    dispatch(inboxClockUpdated());
    dispatch(headersReceived(headers));
  };
}

/** Loads the cached headers and pending receipts, unless they are loaded. */
export function loadStoredInbox() {
  return async (dispatch, getState, { messages }) => {
    const needsLoad = () => selectHasNumber(getState()) && !selectIsInboxStorageLoaded(getState());
    if (!needsLoad()) return;
    try {
      const inbox = await messages.loadStoredInbox();
      if (!needsLoad()) return;
      dispatch(observeSenderKeys(inbox.headers));
      dispatch(inboxClockUpdated());
      dispatch(storedInboxLoaded(inbox));
    } catch (error) {
      logError('loadStoredInbox', error);
      dispatch(inboxStatusChanged('failed'));
    }
  };
}

export function connectInbox() {
  return async (dispatch, getState, { messages }) => {
    // Without the pending receipts, a snapshot could bring back a message that was read.
    await dispatch(loadStoredInbox());
    if (!selectIsInboxStorageLoaded(getState())) return;

    messages.subscribeToHeaders(
      (headers) => dispatch(receiveHeaders(headers)),
      (error) => {
        logError('subscribeToHeaders', error);
        dispatch(inboxStatusChanged('failed'));
        dispatch(sessionInterrupted());
      },
    );
    await messages.sendPendingReceipts();
  };
}

export function retryInbox() {
  return (dispatch) => {
    dispatch(inboxStatusChanged('loading'));
    dispatch(sessionInterrupted());
  };
}

/** Stores each unread header with its sender's pin, so that a key warning outlasts a restart. */
export function saveHeaders() {
  return async (dispatch, getState, { messages }) => {
    const state = getState();
    if (!selectIsInboxStorageLoaded(state)) return;
    const headers = selectUnreadHeaders(state).map((header) => ({
      ...header,
      pinnedPublicKey: selectPinnedKey(state, header.from),
    }));
    await messages.saveHeaders(headers);
  };
}

/** Deletes messages without opening them. It works offline. */
export function deleteMessages(ids) {
  return async (dispatch, getState, { messages }) => {
    await messages.deleteMessages(ids);
    dispatch(messagesRemoved(ids));
  };
}
