import ConfirmationSheet from '../components/ui/ConfirmationSheet';
import { useSheet } from './useSheet';

/**
 * Returns a function that opens `Sheet` with the given props, and resolves whether the user
 * confirmed. `Sheet` also receives `onConfirm` and `onCancel`.
 */
export function useConfirmation(Sheet = ConfirmationSheet) {
  const { openSheet, closeSheet } = useSheet();

  return function requestConfirmation({ peerNumber, ...sheetProps }) {
    return new Promise((resolve) => {
      function confirmAndClose() {
        resolve(true);
        closeSheet();
      }

      openSheet(<Sheet {...sheetProps} onConfirm={confirmAndClose} onCancel={closeSheet} />, {
        onClose: () => resolve(false),
        peerNumber,
      });
    });
  };
}
