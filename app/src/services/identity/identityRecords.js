import { NumberStateSchema } from '@fiveline/contract/callables.js';
import { Bytes32Schema, NumberSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';

import { createStoredRecord } from '../createStoredRecord';

const keyPairEntries = { publicKey: Bytes32Schema, secretKey: Bytes32Schema };

export function createIdentityRecords({ secureStorage, storage }) {
  return {
    /** The keys with the number and device token or, until those arrive, the registration secret. */
    deviceIdentity: createStoredRecord({
      storage: secureStorage,
      key: 'deviceIdentity',
      version: 1,
      schema: v.union([
        v.object({ ...keyPairEntries, number: NumberSchema, deviceToken: Bytes32Schema }),
        v.object({ ...keyPairEntries, registrationSecret: Bytes32Schema }),
      ]),
    }),

    /** The server's last answer, from which Home renders before the app has signed in. */
    numberStatus: createStoredRecord({
      storage,
      key: 'numberStatus',
      version: 1,
      schema: v.object({ numberState: NumberStateSchema, clockOffsetMs: v.number() }),
    }),

    /** Why the last number ended. It stays until the user asks for a new one. */
    releaseCause: createStoredRecord({
      storage,
      key: 'releaseCause',
      version: 1,
      schema: v.picklist(['user', 'lapsed']),
    }),
  };
}
