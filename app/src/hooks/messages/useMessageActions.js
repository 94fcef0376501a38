import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Phone from 'lucide-react-native/icons/phone';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useStore } from 'react-redux';

import { showToast } from '../../components/ui/showToast';
import { selectUnreadHeaders } from '../../store/messages/messagesSlice';
import { deleteMessages } from '../../store/messages/messagesThunks';
import { useBlockNumber } from '../blocks/useBlockNumber';
import { selectPhonebookEntry } from '../../store/phonebook/phonebookSlice';
import { useActionMenu } from '../useActionMenu';
import { useAsyncAction } from '../useAsyncAction';
import { useConfirmation } from '../useConfirmation';
import { usePlaceCall } from '../call/usePlaceCall';
import { useSaveNumber } from '../phonebook/useSaveNumber';

/** What the user can do about a message and its sender, from an inbox row and from Message view. */
export function useMessageActions({ onDeleted } = {}) {
  const navigation = useNavigation();
  const store = useStore();
  const openActionMenu = useActionMenu();
  const requestConfirmation = useConfirmation();
  const confirmAndBlockNumber = useBlockNumber();
  const { placeCall } = usePlaceCall();
  const saveNumber = useSaveNumber();

  const { runAction: runDeletion } = useAsyncAction(
    async (ids) => {
      await store.dispatch(deleteMessages(ids));
      showToast(ids.length === 1 ? 'Message deleted' : `${ids.length} messages deleted`);
      onDeleted?.(ids);
    },
    { onError: () => showToast("Couldn't delete. Try again.", { tone: 'destructive' }) },
  );

  async function confirmAndDelete(headers, { title, cancelLabel }) {
    const [{ from }] = headers;
    const subject = headers.length === 1 ? 'The message' : `${headers.length} messages`;
    const isConfirmed = await requestConfirmation({
      icon: Trash2,
      title,
      message: `${subject} from ${from} will be gone for good. The sender isn't told.`,
      confirmLabel: 'Delete',
      cancelLabel,
      isDestructive: true,
    });
    if (isConfirmed) await runDeletion(headers.map(({ id }) => id));
  }

  async function blockSender({ from }) {
    if (!(await confirmAndBlockNumber(from))) return;
    const headers = selectUnreadHeaders(store.getState()).filter((header) => header.from === from);
    if (headers.length === 0) return;
    await confirmAndDelete(headers, { title: 'Delete what they sent?', cancelLabel: 'Keep' });
  }

  function compareKeys({ from, senderPublicKey }) {
    navigation.navigate('Fingerprint', { number: from, publicKey: senderPublicKey });
  }

  function openMessageMenu(header, { canDelete }) {
    const isSaved = Boolean(selectPhonebookEntry(store.getState(), header.from));
    const saveAction = {
      label: 'Save to phonebook',
      icon: BookmarkPlus,
      onPress: () => saveNumber(header.from),
    };
    const deleteAction = {
      label: 'Delete without opening',
      icon: Trash2,
      isDestructive: true,
      onPress: () => confirmAndDelete([header], { title: 'Delete without opening?' }),
    };
    openActionMenu({
      title: `From ${header.from}`,
      actions: [
        { label: 'Call', icon: Phone, onPress: () => placeCall(header.from) },
        ...(isSaved ? [] : [saveAction]),
        { label: 'Compare keys', icon: Fingerprint, onPress: () => compareKeys(header) },
        { label: 'Block', icon: Ban, isDestructive: true, onPress: () => blockSender(header) },
        ...(canDelete ? [deleteAction] : []),
      ],
    });
  }

  return { openMessageMenu, compareKeys, deleteMessage: ({ id }) => runDeletion([id]) };
}
