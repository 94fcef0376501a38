import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { NumberSchema } from '@fiveline/contract/fields.js';
import { onSnapshot } from 'firebase/firestore';
import * as v from 'valibot';
import { describe, expect, test, vi } from 'vitest';

import { subscribeToDocument, subscribeToQuery } from './subscriptions.js';

vi.mock('firebase/firestore', () => ({ onSnapshot: vi.fn() }));
vi.mock('../logError.js');

const SOURCE = { operation: 'subscribe', schema: v.object({ to: NumberSchema }) };
const VALID_DATA = { to: '48271' };
const INVALID_DATA = { to: { length: 5 } };

const createDocument = (data) => ({ exists: () => true, data: () => data });

/** Subscribes with `subscribe`, delivers `snapshot`, and returns the subscriber's callbacks. */
function deliverSnapshot(subscribe, snapshot) {
  const callbacks = { onData: vi.fn(), onError: vi.fn() };
  subscribe(SOURCE, callbacks.onData, callbacks.onError);
  const [, , handleSnapshot] = onSnapshot.mock.lastCall;
  handleSnapshot({ metadata: { fromCache: false, hasPendingWrites: false }, ...snapshot });
  return callbacks;
}

describe('subscribeToQuery', () => {
  test('omits an invalid document and reports the others', () => {
    const docs = [INVALID_DATA, VALID_DATA].map(createDocument);

    const { onData } = deliverSnapshot(subscribeToQuery, { docs });

    expect(onData.mock.calls).toEqual([[[VALID_DATA]]]);
  });

  test.each(['fromCache', 'hasPendingWrites'])('ignores a snapshot with %s', (flagName) => {
    const snapshot = { docs: [], metadata: { [flagName]: true } };

    const { onData } = deliverSnapshot(subscribeToQuery, snapshot);

    expect(onData).not.toHaveBeenCalled();
  });
});

describe('subscribeToDocument', () => {
  test('drops the fields that the schema does not list', () => {
    const snapshot = createDocument({ ...VALID_DATA, roomId: 'other' });

    const { onData } = deliverSnapshot(subscribeToDocument, snapshot);

    expect(onData.mock.calls).toEqual([[VALID_DATA]]);
  });

  test('reports an invalid document as an error, and not as data', () => {
    const { onData, onError } = deliverSnapshot(subscribeToDocument, createDocument(INVALID_DATA));

    expect(onError.mock.lastCall[0].code).toBe(ERROR_CODES.invalidResponse);
    expect(onData).not.toHaveBeenCalled();
  });
});
