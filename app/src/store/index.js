import { logError } from '@fiveline/client/logError.js';
import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';

import { addBlocksListeners } from './blocks/blocksListeners';
import { blocksSlice } from './blocks/blocksSlice';
import { addCallAlertListeners } from './call/callAlertListeners';
import { addCallListeners } from './call/callListeners';
import { callSlice } from './call/callSlice';
import { addDeviceListeners } from './device/deviceListeners';
import { deviceSlice } from './device/deviceSlice';
import { addIdentityListeners } from './identity/identityListeners';
import { identitySlice } from './identity/identitySlice';
import { addKeysListeners } from './keys/keysListeners';
import { keysSlice } from './keys/keysSlice';
import { addMessagesListeners } from './messages/messagesListeners';
import { messagesSlice } from './messages/messagesSlice';
import { noticesSlice } from './notices/noticesSlice';
import { addPhonebookListeners } from './phonebook/phonebookListeners';
import { phonebookSlice } from './phonebook/phonebookSlice';
import { addPushListeners } from './push/pushListeners';

const reducer = combineSlices(
  blocksSlice,
  callSlice,
  deviceSlice,
  identitySlice,
  keysSlice,
  messagesSlice,
  noticesSlice,
  phonebookSlice,
);

/** The store holds plain data: never a secret key, a draft or the content of a message. */
export function createAppStore(services) {
  const { middleware, startListening } = createListenerMiddleware({
    extra: services,
    onError: (error) => logError('runStoreListener', error),
  });
  addDeviceListeners(startListening);
  addIdentityListeners(startListening);
  addCallListeners(startListening);
  addCallAlertListeners(startListening);
  addPushListeners(startListening);
  addPhonebookListeners(startListening);
  addKeysListeners(startListening);
  addBlocksListeners(startListening);
  addMessagesListeners(startListening);

  return configureStore({
    reducer,
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Immer freezes the state, so a mutation already throws.
        immutableCheck: false,
        // This check runs only in development, where its duration reflects the machine's load.
        serializableCheck: { warnAfter: Infinity },
      }).prepend(middleware),
  });
}
