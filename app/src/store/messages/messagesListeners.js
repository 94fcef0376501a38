import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded } from '../device/deviceSlice';
import {
  identityEnded,
  identityLoaded,
  numberStatusChanged,
  sessionStarted,
} from '../identity/identitySlice';
import { keyTrusted } from '../keys/keysSlice';
import { watchState } from '../watchState';
import { inboxClockUpdated, selectUnreadHeaders } from './messagesSlice';
import { connectInbox, loadStoredInbox, saveHeaders } from './messagesThunks';

export function addMessagesListeners(startListening) {
  const dispatchOn = (matcher, createAction) =>
    startListening({ matcher, effect: (action, { dispatch }) => dispatch(createAction()) });

  dispatchOn(identityLoaded.match, loadStoredInbox);
  dispatchOn(sessionStarted.match, connectInbox);
  dispatchOn(isAnyOf(appForegrounded, numberStatusChanged), inboxClockUpdated);
  dispatchOn(keyTrusted.match, saveHeaders);
  watchState(startListening, selectUnreadHeaders, (headers, { dispatch }) =>
    dispatch(saveHeaders()),
  );

  startListening({
    actionCreator: identityEnded,
    effect: (action, { extra: { messages } }) => messages.eraseInbox(),
  });
  // One of these follows every launch. A kill while an image was being picked leaves its file.
  startListening({
    matcher: isAnyOf(identityLoaded, identityEnded),
    effect: (action, { extra: { messages } }) => messages.deleteTemporaryImages(),
  });
}
