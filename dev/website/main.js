// The website's dev entry point: the real page with a backend on the emulators.

import { startWebsite } from '@fiveline/web/src/startWebsite.jsx';

import { getPortsOfPage } from '../settings.js';

startWebsite({
  async loadBackend() {
    const { createEmulatorBackend } = await import('../createEmulatorBackend.js');
    return createEmulatorBackend({
      host: import.meta.env.STACK_HOST,
      ports: getPortsOfPage('website'),
    });
  },
});
