import { Bytes32Schema, IdSchema } from '@fiveline/contract/fields.js';
import * as v from 'valibot';
import { afterEach, expect, test, vi } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { generateId, generateSecret } from './random.js';

const sodium = await loadSodium();

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['generateSecret', generateSecret, Bytes32Schema],
  ['generateId', generateId, IdSchema],
])('%s returns distinct values that the contract accepts', (name, generateValue, schema) => {
  const values = Array.from({ length: 100 }, () => v.parse(schema, generateValue(sodium)));

  expect(new Set(values).size).toBe(100);
});

test('generateId needs no crypto global, which Hermes lacks', () => {
  const fixedSodium = { randombytes_buf: (length) => new Uint8Array(length) };
  vi.stubGlobal('crypto', undefined);

  expect(generateId(fixedSodium)).toBe('00000000-0000-4000-8000-000000000000');
});
