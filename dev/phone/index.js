// The entry point of a development build: the phone's own adapters, on the emulators.

import { registerApp } from '@fiveline/app/registerApp.jsx';

import { createEmulatorBackend } from '../createEmulatorBackend.js';
import { getPorts } from '../settings.js';

// start.js sets both.
const host = process.env.EXPO_PUBLIC_STACK_HOST;
const ports = getPorts(Number(process.env.EXPO_PUBLIC_STACK_PORT_OFFSET));

registerApp({
  backend: createEmulatorBackend({ host, ports }),
  config: { websiteAddress: `localhost:${ports.website}` },
});
