import { useNavigation, usePreventRemove } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { useConfirmation } from '../useConfirmation';

/** Asks before Close, Android's back button or iOS's swipe removes a screen that has a draft. */
export function useDiscardConfirmation({ hasDraft, isSending }) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(hasDraft, async ({ data: { action } }) => {
    const isConfirmed = await requestConfirmation({
      icon: Trash2,
      title: 'Discard this message?',
      message: isSending
        ? "It's already on its way, and may still arrive."
        : "Drafts aren't saved, so it will be gone.",
      confirmLabel: 'Discard',
      cancelLabel: isSending ? 'Keep waiting' : 'Keep writing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(action);
  });
}
