// `npm run test:bundles`

import assert from 'node:assert/strict';

import { HAS_HERMES_COMPILER, MAX_BYTECODE_BYTES, exportBundles } from './exportBundles.js';
import { findDevSources } from './findDevSources.js';

const FORMAT = HAS_HERMES_COMPILER ? 'Hermes bytecode without debug information' : 'JavaScript';

for (const { platform, sources, byteCount } of await exportBundles()) {
  assert(sources.includes('/app/index.js'), `The ${platform} source map omits /app/index.js.`);
  assert.deepEqual(findDevSources(sources), [], `The ${platform} bundle holds development code.`);

  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${FORMAT}, nothing from dev/`);
  assert(
    !HAS_HERMES_COMPILER || byteCount <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes.`,
  );
}
