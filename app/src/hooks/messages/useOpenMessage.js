import { logError } from '@fiveline/client/logError.js';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import { messagesRemoved } from '../../store/messages/messagesSlice';
import { subscribeToAppExit } from '../../store/messages/subscribeToAppExit';
import { useServices } from '../useServices';
import { useCaptureBlock } from './useCaptureBlock';
import { useUnlockMessage } from './useUnlockMessage';

const STATUS_AFTER_EXIT = { opening: 'locked', open: 'destroyed' };

/**
 * Opens the unlocked message of `header` and holds its only plaintext, until the caller unmounts or
 * the user leaves the app. Either destroys the message once it has been `open`.
 *
 * @returns {{ status: 'opening' | 'open' | 'destroyed' | 'locked' | 'failed', error?: Error,
 *   message?: import('../../services/messages/createMessageReader').OpenMessage, retryOpening(): void }}
 */
export function useOpenMessage(header) {
  const { messages } = useServices();
  const waitForCaptureBlock = useCaptureBlock();
  const store = useStore();
  const [state, setState] = useState({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(1);

  const unlockMessage = useUnlockMessage(() => {
    setState({ status: 'opening' });
    setAttemptCount((count) => count + 1);
  });

  useEffect(() => {
    const controller = new AbortController();

    async function openMessage() {
      await waitForCaptureBlock();
      try {
        const message = await messages.openMessage(header, controller.signal);
        if (!message) return;
        store.dispatch(messagesRemoved([header.id]));
        setState({ status: 'open', message });
      } catch (error) {
        logError('openMessage', error);
        if (!controller.signal.aborted) setState({ status: 'failed', error });
      }
    }

    const unsubscribe = subscribeToAppExit(store, () => {
      controller.abort();
      setState((current) =>
        current.status in STATUS_AFTER_EXIT
          ? { status: STATUS_AFTER_EXIT[current.status] }
          : current,
      );
    });
    openMessage();

    return () => {
      unsubscribe();
      controller.abort();
    };
  }, [attemptCount, waitForCaptureBlock, header, messages, store]);

  return { ...state, retryOpening: () => unlockMessage(header.id) };
}
