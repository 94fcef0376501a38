// The inbox's headers. The content of a message never enters the store.

import { createSelector, createSlice } from '@reduxjs/toolkit';

import { identityEnded, selectClockOffsetMs } from '../identity/identitySlice';

const initialState = {
  /** @type {'loading' | 'loaded' | 'failed'} The state of the server's list. */
  status: 'loading',
  isStorageLoaded: false,
  /** @type {import('../../services/messages/createInboxStorage').EnvelopeHeader[]} Newest first. */
  headers: [],
  /** Envelopes that were read or deleted here, and that a snapshot may still list. */
  removedIds: [],
  /** The device's time at the last `inboxClockUpdated`. */
  deviceTime: 0,
};

function getVisibleHeaders(headers, removedIds) {
  const removedIdSet = new Set(removedIds);
  return headers
    .filter(({ id }) => !removedIdSet.has(id))
    .sort((first, second) => second.sentAt - first.sentAt);
}

export const messagesSlice = createSlice({
  name: 'messages',
  initialState,
  reducers: {
    storedInboxLoaded(state, { payload: { headers, pendingReceiptIds } }) {
      state.isStorageLoaded = true;
      state.removedIds = pendingReceiptIds;
      state.headers = getVisibleHeaders(headers, pendingReceiptIds);
    },
    headersReceived(state, { payload: headers }) {
      state.status = 'loaded';
      state.headers = getVisibleHeaders(headers, state.removedIds);
    },
    messagesRemoved(state, { payload: ids }) {
      state.removedIds.push(...ids);
      state.headers = getVisibleHeaders(state.headers, ids);
    },
    inboxStatusChanged(state, { payload: status }) {
      state.status = status;
    },
    inboxClockUpdated: {
      prepare: () => ({ payload: Date.now() }),
      reducer(state, { payload: deviceTime }) {
        state.deviceTime = deviceTime;
      },
    },
  },
  extraReducers: (builder) => builder.addCase(identityEnded, () => initialState),
  selectors: {
    selectInboxStatus: (state) => state.status,
    selectIsInboxStorageLoaded: (state) => state.isStorageLoaded,
    selectAllHeaders: (state) => state.headers,
  },
});

export const {
  storedInboxLoaded,
  headersReceived,
  messagesRemoved,
  inboxStatusChanged,
  inboxClockUpdated,
} = messagesSlice.actions;

export const { selectInboxStatus, selectIsInboxStorageLoaded, selectAllHeaders } =
  messagesSlice.selectors;

export function selectServerTime(state) {
  return state.messages.deviceTime + selectClockOffsetMs(state);
}

/** The headers that have not expired on the server's clock, newest first. */
export const selectUnreadHeaders = createSelector(
  [selectAllHeaders, selectServerTime],
  (headers, serverTime) => {
    const unexpiredHeaders = headers.filter(({ expiresAt }) => expiresAt > serverTime);
    // An unchanged reference spares the list a render, and the storage a write.
    return unexpiredHeaders.length === headers.length ? headers : unexpiredHeaders;
  },
  // Returning `headers` itself is intended.
  { devModeChecks: { identityFunctionCheck: 'never' } },
);

export function selectUnreadCount(state) {
  return selectUnreadHeaders(state).length;
}

export function selectHeader(state, id) {
  return selectAllHeaders(state).find((header) => header.id === id) ?? null;
}
