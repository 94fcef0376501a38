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
const observeSenderKeys = (headers) => (dispatch) => {
  const sortedHeaders = [...headers].sort((first, second) => first.sentAt - second.sentAt);
  const keys = sortedHeaders.flatMap(({ from: number, senderPublicKey, pinnedPublicKey }) => [
    { number, publicKey: pinnedPublicKey ?? senderPublicKey },
    { number, publicKey: senderPublicKey },
  ]);
  dispatch(keysObserved(keys));
};

const receiveHeaders = (headers) => (dispatch, getState) => {
  const knownIds = new Set(selectAllHeaders(getState()).map(({ id }) => id));
  dispatch(observeSenderKeys(headers.filter(({ id }) => !knownIds.has(id))));
  dispatch(inboxClockUpdated());
  dispatch(headersReceived(headers));
};

/** Loads the cached headers and pending receipts, unless they are loaded. */
export const loadStoredInbox = () => async (dispatch, getState, services) => {
  const needsLoad = () => selectHasNumber(getState()) && !selectIsInboxStorageLoaded(getState());
  if (!needsLoad()) return;
  try {
    const inbox = await services.messages.loadStoredInbox();
    if (!needsLoad()) return;
    dispatch(observeSenderKeys(inbox.headers));
    dispatch(inboxClockUpdated());
    dispatch(storedInboxLoaded(inbox));
  } catch (error) {
    logError('loadStoredInbox', error);
    dispatch(inboxStatusChanged('failed'));
  }
};

export const connectInbox = () => async (dispatch, getState, services) => {
  // Without the pending receipts, a snapshot could bring back a message that was read.
  await dispatch(loadStoredInbox());
  if (!selectIsInboxStorageLoaded(getState())) return;

  services.messages.subscribeToHeaders(
    (headers) => dispatch(receiveHeaders(headers)),
    (error) => {
      logError('subscribeToHeaders', error);
      dispatch(inboxStatusChanged('failed'));
      dispatch(sessionInterrupted());
    },
  );
  await services.messages.sendPendingReceipts();
};

export const retryInbox = () => (dispatch) => {
  dispatch(inboxStatusChanged('loading'));
  dispatch(sessionInterrupted());
};

/** Stores each unread header with its sender's pin, so that a key warning outlasts a restart. */
export const saveHeaders = () => async (dispatch, getState, services) => {
  const state = getState();
  if (!selectIsInboxStorageLoaded(state)) return;
  const headers = selectUnreadHeaders(state).map((header) => ({
    ...header,
    pinnedPublicKey: selectPinnedKey(state, header.from),
  }));
  await services.messages.saveHeaders(headers);
};

/** Deletes messages without opening them. It works offline. */
export const deleteMessages = (ids) => async (dispatch, getState, services) => {
  await services.messages.deleteMessages(ids);
  dispatch(messagesRemoved(ids));
};
