import { createDraftSender } from './createDraftSender';
import { createEnvelopeSource } from './createEnvelopeSource';
import { createImagePicker } from './createImagePicker';
import { createInboxStorage } from './createInboxStorage';
import { createMessageReader } from './createMessageReader';
import { createReceiptQueue } from './createReceiptQueue';

export function createMessagesService({ backend, biometrics, identity, images, sodium, storage }) {
  const inboxStorage = createInboxStorage(storage);
  const envelopeSource = createEnvelopeSource({ backend, identity });
  const receiptQueue = createReceiptQueue({ backend, identity, inboxStorage });

  return {
    ...createImagePicker({ images, sodium }),
    ...createMessageReader({ biometrics, envelopeSource, identity, receiptQueue, sodium }),
    createDraftSender: () => createDraftSender({ backend, identity, sodium }),

    loadStoredInbox: inboxStorage.loadInbox,
    saveHeaders: inboxStorage.saveHeaders,
    subscribeToHeaders: envelopeSource.subscribeToHeaders,
    sendPendingReceipts: receiptQueue.sendPendingReceipts,

    /** Resolves once the deletion is stored. The server follows when there is a connection. */
    async deleteMessages(ids) {
      await inboxStorage.addPendingReceipts(ids);
      receiptQueue.sendPendingReceipts();
    },

    async eraseInbox() {
      envelopeSource.unsubscribeFromHeaders();
      await inboxStorage.eraseInbox();
    },
  };
}
