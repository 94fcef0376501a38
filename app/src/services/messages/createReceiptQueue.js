// Read receipts. Each stays in storage until the server confirms that its envelope is gone.

import { logError } from '@fiveline/client/logError.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';

export function createReceiptQueue({ backend, identity, inboxStorage }) {
  const openIds = new Set();
  const inFlightIds = new Set();

  async function markRead(id) {
    try {
      await identity.runSignedIn(() => backend.markRead({ id }));
    } catch (error) {
      // The envelope has expired, or an earlier attempt succeeded and its response was lost.
      if (error.code !== ERROR_CODES.notFound) throw error;
    }
  }

  async function sendReceipt(id) {
    if (openIds.has(id) || inFlightIds.has(id)) return;
    inFlightIds.add(id);
    try {
      await markRead(id);
      await inboxStorage.removePendingReceipt(id);
    } finally {
      inFlightIds.delete(id);
    }
  }

  /** Never rejects: a receipt that fails stays pending until the next call. */
  async function sendPendingReceipts() {
    try {
      const { pendingReceiptIds } = await inboxStorage.loadInbox();
      await Promise.all(pendingReceiptIds.map(sendReceipt));
    } catch (error) {
      logError('sendPendingReceipts', error);
    }
  }

  return {
    sendPendingReceipts,

    /**
     * Stores the receipt of a message that is about to be displayed, and sends it when `signal`
     * aborts. If `signal` aborts before the receipt is stored, the message stays unread.
     */
    async deferReceipt(id, signal) {
      const releaseReceipt = () => openIds.delete(id);
      openIds.add(id);
      try {
        await inboxStorage.addPendingReceipts([id]);
      } catch (error) {
        releaseReceipt();
        throw error;
      }
      if (signal.aborted) {
        await inboxStorage.removePendingReceipt(id);
        releaseReceipt();
        return;
      }
      signal.addEventListener('abort', () => {
        releaseReceipt();
        sendPendingReceipts();
      });
    },
  };
}
