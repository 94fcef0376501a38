import { GrpcStatus } from 'firebase-admin/firestore';
import { describe, expect, test, vi } from 'vitest';

import { retryOnConflict } from './conflicts.js';

function createFirestoreError(status) {
  return Object.assign(new Error(status), { code: GrpcStatus[status] });
}

describe('retryOnConflict', () => {
  test.each(['FAILED_PRECONDITION', 'UNKNOWN'])(
    'runs the operation again after %s',
    async (status) => {
      const operation = vi.fn(async () => 'committed');
      operation.mockRejectedValueOnce(createFirestoreError(status));

      await expect(retryOnConflict(operation)).resolves.toBe('committed');
    },
  );

  test('does not repeat an operation that failed for another reason', async () => {
    const operation = vi.fn(async () => 'committed');
    operation.mockRejectedValueOnce(createFirestoreError('PERMISSION_DENIED'));

    await expect(retryOnConflict(operation)).rejects.toThrow('PERMISSION_DENIED');
  });

  test('gives up on a conflict that persists', async () => {
    const operation = () => Promise.reject(createFirestoreError('ABORTED'));

    await expect(retryOnConflict(operation)).rejects.toThrow('ABORTED');
  });
});
