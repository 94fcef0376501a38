import { expect, test } from 'vitest';

import { loadSodium } from '../browser/loadSodium.js';
import { computeHash } from './hash.js';
import { computeReferenceHash } from './test/referenceCrypto.js';

const sodium = await loadSodium();

test('matches an independent implementation', () => {
  const fields = ['48213', '', 'größe', 'x'.repeat(300)];

  expect(computeHash(sodium, 'label', fields)).toBe(computeReferenceHash('label', ...fields));
});

test('depends on the boundaries between fields', () => {
  expect(computeHash(sodium, 'label', ['ab', 'c'])).not.toBe(
    computeHash(sodium, 'label', ['a', 'bc']),
  );
});

test('refuses a missing field', () => {
  expect(() => computeHash(sodium, 'label', [undefined])).toThrow(TypeError);
});
