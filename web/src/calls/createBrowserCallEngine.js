import { createBrowserWebRtc } from '@fiveline/client/browser/createBrowserWebRtc.js';
import { loadSodium } from '@fiveline/client/browser/loadSodium.js';
import { createCallEngine } from '@fiveline/client/calls/createCallEngine.js';

export async function createBrowserCallEngine(backend) {
  return createCallEngine({ backend, sodium: await loadSodium(), webRtc: createBrowserWebRtc() });
}
