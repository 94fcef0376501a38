import { CALLABLES } from '@fiveline/contract/callables.js';

import { FUNCTIONS_REGION, LOOPBACK_HOST, PROJECT_ID, getOrigin } from '../settings.js';
import { getEmulatorLogPath } from './paths.js';
import { startProcess } from './startProcess.js';

/** The emulator announces every request, and lists every function after each reload. */
const ROUTINE_LINE_PATTERN =
  /functions: (Beginning|Finished|Loaded env)|function (initialized|ignored)|"verifications"/;

/** Stops Google's libraries from probing the cloud metadata address. */
const NO_METADATA_SERVER_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:9`,
};

/** Returns the environment that points firebase-admin at the emulators. */
export function getEmulatorEnv(ports) {
  return {
    ...NO_METADATA_SERVER_ENV,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
  };
}

/** Starts the emulators on the project that `writeEmulatorProject` wrote to `directory`. */
export function startEmulators({ directory, ports, onOutput }) {
  return startProcess({
    name: 'emulators',
    command: 'firebase',
    args: ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    cwd: directory,
    env: {
      ...NO_METADATA_SERVER_ENV,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      TMPDIR: directory,
      XDG_CONFIG_HOME: directory,
      // By default, discovery briefly listens on every network interface, and allows 10 seconds.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    },
    readyPattern: /All emulators ready/,
    logPath: getEmulatorLogPath(ports),
    onOutput(line) {
      if (!ROUTINE_LINE_PATTERN.test(line)) onOutput?.(line);
    },
  });
}

/** The emulator starts one process per function at its first request, which takes over a second. */
export async function warmCallables({ host, ports }) {
  const baseUrl = `${getOrigin(ports.functions, host)}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
  await Promise.all(
    Object.keys(CALLABLES).map((name) => fetch(`${baseUrl}/${name}`, { method: 'OPTIONS' })),
  );
}
