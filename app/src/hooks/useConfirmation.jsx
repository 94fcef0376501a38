import { useCallback } from 'react';

import ConfirmationSheet from '../components/ui/ConfirmationSheet';
import { useSheet } from './useSheet';

/**
 * Returns a function that opens `Sheet` with the given props, and resolves whether the user
 * confirmed. `Sheet` also receives `onConfirm` and `onCancel`.
 */
export function useConfirmation(Sheet = ConfirmationSheet) {
  const { openSheet, closeSheet } = useSheet();

  return useCallback(
    ({ peerNumber, ...sheetProps }) =>
      new Promise((resolve) => {
        function confirmAndClose() {
          resolve(true);
          closeSheet();
        }

        openSheet(<Sheet {...sheetProps} onConfirm={confirmAndClose} onCancel={closeSheet} />, {
          onClose: () => resolve(false),
          peerNumber,
        });
      }),
    [Sheet, openSheet, closeSheet],
  );
}
