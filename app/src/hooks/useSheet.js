import { use } from 'react';

import { SheetContext } from '../context/SheetContext';

/**
 * One sheet is open at a time. `onClose` runs when the sheet closes or another replaces it.
 *
 * @returns {{ closeSheet(): void,
 *   openSheet(content: import('react').ReactElement, options?: { onClose?: () => void }): void }}
 */
export function useSheet() {
  return use(SheetContext);
}
