import { useState } from 'react';

import { showToast } from '../../components/ui/showToast';
import { useRecipientKey } from '../keys/useRecipientKey';
import { useAsyncAction } from '../useAsyncAction';
import { useServices } from '../useServices';

/** `sendDraft({ to, text, image })` warns first if the recipient's key has changed. */
export function useSendDraft() {
  const { messages } = useServices();
  const runWithRecipientKey = useRecipientKey();
  const [sendWithKey] = useState(messages.createDraftSender);
  const [isSent, setIsSent] = useState(false);

  const { runAction, isPending, error, clearError } = useAsyncAction(async (draft) => {
    const hasRun = await runWithRecipientKey(draft.to, (recipientPublicKey) =>
      sendWithKey({ ...draft, recipientPublicKey }),
    );
    if (!hasRun) return;
    setIsSent(true);
    showToast('Message sent', { tone: 'success' });
  });

  return { sendDraft: runAction, isPending, isSent, error, clearError };
}
