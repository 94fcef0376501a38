import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { showToast } from '../../components/ui/showToast';
import {
  deletePhonebookEntry,
  movePhonebookEntry,
  restorePhonebookEntry,
} from '../../store/phonebook/phonebookThunks';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorToast } from '../useErrorToast';

const DOUBLE_TAP_INTERVAL_MS = 300;

/** Deleting with undo, and reordering. `moveFailureCount` tells a dragged list to reset. */
export function usePhonebookActions() {
  const dispatch = useDispatch();
  const [moveFailureCount, setMoveFailureCount] = useState(0);
  const lastDeleteTimeRef = useRef(0);

  const restoration = useAsyncAction((entry) => dispatch(restorePhonebookEntry(entry)), {
    onError: useErrorToast("Couldn't bring that number back"),
  });

  const deletion = useAsyncAction(
    async (entry) => {
      await dispatch(deletePhonebookEntry(entry.number));
      showToast(`${entry.number} deleted`, {
        action: { label: 'Undo', onPress: () => restoration.runAction(entry) },
      });
    },
    { onError: useErrorToast("Couldn't delete that number. Try again.") },
  );

  const move = useAsyncAction(
    (number, position) => dispatch(movePhonebookEntry({ number, position })),
    {
      onError() {
        setMoveFailureCount((count) => count + 1);
        showToast("Couldn't save the new order. Try again.", { tone: 'destructive' });
      },
    },
  );

  // The next row moves under the finger, so the second tap of a double tap would delete it too.
  function deleteEntry(entry) {
    if (Math.abs(Date.now() - lastDeleteTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    lastDeleteTimeRef.current = Date.now();
    deletion.runAction(entry);
  }

  return { deleteEntry, moveEntry: move.runAction, moveFailureCount };
}
