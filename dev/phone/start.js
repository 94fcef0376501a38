// `npm run dev:phone [-- --host <this computer's LAN address>]`

import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { LOOPBACK_HOST, getOrigin } from '../settings.js';
import { EXPO_CLI_PATH, EXPO_ENV } from '../stack/expo.js';
import { getStackDirectory } from '../stack/paths.js';
import { requireFreePorts } from '../stack/prerequisites.js';
import { runStack } from '../stack/runStack.js';
import { startProcess } from '../stack/startProcess.js';

const { values } = parseArgs({
  options: {
    host: { type: 'string', default: LOOPBACK_HOST },
    'port-offset': { type: 'string', default: '0' },
  },
});
const { host } = values;
const isLoopback = host === LOOPBACK_HOST;

function getLocalAddresses() {
  return Object.values(networkInterfaces())
    .flat()
    .filter(({ family }) => family === 'IPv4')
    .map(({ address }) => address);
}

/** Metro takes the port of the preview, which this command does not serve. */
function startMetro(ports) {
  return startProcess({
    name: 'Metro',
    command: process.execPath,
    args: [
      EXPO_CLI_PATH,
      ...['start', '--dev-client', isLoopback ? '--localhost' : '--lan'],
      ...['--port', String(ports.preview)],
    ],
    cwd: import.meta.dirname,
    env: {
      ...EXPO_ENV,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      EXPO_PUBLIC_STACK_HOST: host,
      EXPO_PUBLIC_STACK_PORT_OFFSET: values['port-offset'],
    },
    readyPattern: /Waiting on/,
    logPath: path.join(getStackDirectory(ports), 'metro.log'),
    onOutput: console.log,
  });
}

function getReachabilityText(ports) {
  if (!isLoopback) return `Anyone on this network can read and change the emulators' data.`;
  const commands = ['preview', 'auth', 'firestore', 'functions'].map(
    (name) => `  adb reverse tcp:${ports[name]} tcp:${ports[name]}`,
  );
  return `An Android phone on USB needs these, which cover everything but calls:

${commands.join('\n')}

For calls, or for an iPhone, add: -- --host <this computer's LAN address>`;
}

async function serveBundle({ ports }) {
  await requireFreePorts(host, { Metro: ports.preview });
  const metro = startMetro(ports);
  await metro.ready;
  console.log(`
Fiveline is ready. Press Ctrl-C to stop.

  Development build   ${getOrigin(ports.preview, host)}
  Website             http://localhost:${ports.website}/

${getReachabilityText(ports)}
`);
  throw await metro.exited;
}

if (!getLocalAddresses().includes(host)) {
  console.error(
    `--host must be one of this computer's addresses: ${getLocalAddresses().join(', ')}`,
  );
  process.exit(1);
}

console.log('Starting Fiveline. This takes about a minute.');
await runStack(
  { host, portOffset: Number(values['port-offset']), clients: ['website'] },
  serveBundle,
);
