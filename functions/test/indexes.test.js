import { expect, test } from 'vitest';

import { INDEX_CONFIGURATION } from './enforceIndexes.js';

test.each([
  ['envelopes', 'ciphertext'],
  ['chunks', 'ciphertext'],
  ['participants', 'signals'],
])('exempts %s.%s from indexing', (collectionGroup, fieldPath) => {
  const exemption = { collectionGroup, fieldPath, indexes: [] };

  expect(INDEX_CONFIGURATION.fieldOverrides).toContainEqual(exemption);
});
