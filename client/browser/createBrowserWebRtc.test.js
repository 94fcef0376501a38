import { afterEach, expect, test, vi } from 'vitest';

import { createBrowserWebRtc } from './createBrowserWebRtc.js';

afterEach(() => vi.unstubAllGlobals());

test.each([
  ['NotAllowedError', 'microphone-denied'],
  ['NotFoundError', 'microphone-unavailable'],
  ['NotReadableError', 'microphone-unavailable'],
])('reports %s of getUserMedia as %s', async (errorName, code) => {
  const cause = new DOMException('', errorName);
  vi.stubGlobal('Audio', class {});
  vi.stubGlobal('navigator', { mediaDevices: { getUserMedia: () => Promise.reject(cause) } });

  await expect(createBrowserWebRtc().openMicrophone()).rejects.toMatchObject({ code, cause });
});
