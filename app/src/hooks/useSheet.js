import { use } from 'react';

import { SheetContext } from '../context/SheetContext';

/**
 * One sheet is open at a time. `onClose` runs when the sheet closes or another replaces it.
 * A call closes the sheet unless both have the same `peerNumber`, so that redialling cannot
 * interrupt a block.
 *
 * @returns {{ closeSheet(): void, closeSheetForCall(peerNumber: string): void,
 *   openSheet(content: import('react').ReactElement,
 *     options?: { onClose?: () => void, peerNumber?: string }): void }}
 */
export function useSheet() {
  return use(SheetContext);
}
