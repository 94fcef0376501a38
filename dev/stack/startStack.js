import { mkdir, rm } from 'node:fs/promises';

import { LOOPBACK_HOST, getPorts } from '../settings.js';
import { writeEmulatorProject } from './emulatorProject.js';
import { startEmulators, warmCallables } from './emulators.js';
import { DEV_SECRETS, createDevParameters } from './functionsSettings.js';
import { startNetworkShaper } from './networkShaper.js';
import { getStackDirectory } from './paths.js';
import { requireCommands, requireFreePorts } from './prerequisites.js';
import { startPreview } from './preview.js';
import { startPushGateway } from './pushGateway.js';
import { startRelay } from './relay.js';
import { startWebsite } from './website.js';

const START_CLIENT_BY_NAME = { preview: startPreview, website: startWebsite };

/**
 * @typedef {object} StackOptions
 * @property {number} [portOffset] Added to every port.
 * @property {('preview' | 'website')[]} [clients] The pages to serve.
 * @property {boolean} [isProductionMode] Serves optimised builds, without hot reloading.
 * @property {string} [host] The address of the emulators and the relay.
 * @property {string} [functionsEntry] The path of a module to run in place of functionsEntry.js.
 * @property {Record<string, string>} [functionsParameters] Overrides the dev parameters.
 * @property {(line: string) => void} [onOutput] Receives what the servers print once ready.
 * @property {AbortSignal} [signal] Abandons the start.
 */

/**
 * Starts the emulators, the relay, the fake push gateway, the network shaper and `clients`.
 * On failure it leaves nothing running.
 *
 * @param {StackOptions} [options]
 * @returns {Promise<{ ports: object, exited: Promise<Error>, stop(): Promise<void> }>} `exited`
 *   resolves when one of the server processes exits.
 * @throws {import('./StartupError.js').StartupError}
 */
export async function startStack({
  portOffset = 0,
  clients = Object.keys(START_CLIENT_BY_NAME),
  isProductionMode = false,
  host = LOOPBACK_HOST,
  functionsEntry,
  functionsParameters,
  onOutput,
  signal = new AbortController().signal,
} = {}) {
  const ports = getPorts(portOffset);
  const isPortUsed = ([name]) => clients.includes(name) || !(name in START_CLIENT_BY_NAME);
  await requireCommands();
  await requireFreePorts(host, Object.fromEntries(Object.entries(ports).filter(isPortUsed)));

  const directory = getStackDirectory(ports);
  await rm(directory, { recursive: true, force: true });
  await mkdir(directory, { mode: 0o700 });
  await writeEmulatorProject({
    directory,
    host,
    ports,
    functionsEntry,
    parameters: { ...createDevParameters({ host, ports }), ...functionsParameters },
    secrets: DEV_SECRETS,
  });
  signal.throwIfAborted();

  let isReady = false;
  const serviceOptions = {
    directory,
    host,
    ports,
    isProductionMode,
    onOutput: (line) => isReady && onOutput?.(line),
  };
  const emulators = startEmulators(serviceOptions);
  const services = [
    { ...emulators, ready: emulators.ready.then(() => warmCallables({ host, ports })) },
    startRelay({ host, port: ports.relay, secret: DEV_SECRETS.TURN_SECRET }),
    startPushGateway({ port: ports.pushGateway, bearerToken: DEV_SECRETS.PUSH_GATEWAY_TOKEN }),
    startNetworkShaper({ ports }),
    ...clients.map((name) => START_CLIENT_BY_NAME[name](serviceOptions)),
  ];
  async function stopServices() {
    await Promise.all(services.map((service) => service.stop()));
  }

  try {
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(signal.reason));
      Promise.all(services.map((service) => service.ready)).then(resolve, reject);
    });
  } catch (error) {
    await stopServices();
    throw error;
  }
  isReady = true;
  const exited = Promise.race(services.flatMap((service) => service.exited ?? []));
  return { ports, exited, stop: stopServices };
}
