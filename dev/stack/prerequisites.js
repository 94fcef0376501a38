import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { StartupError } from './StartupError.js';

const INSTALL_HINT_BY_COMMAND = {
  firebase: 'Install the Firebase CLI with "npm install --global firebase-tools".',
  java: 'Install a Java runtime, which the Firestore emulator needs.',
};

export async function requireCommands() {
  for (const [command, hint] of Object.entries(INSTALL_HINT_BY_COMMAND)) {
    if (!(await which(command, { nothrow: true }))) {
      throw new StartupError(`The "${command}" command is not on PATH. ${hint}`);
    }
  }
}

async function isPortFree({ host, port, isUdp }) {
  const listener = isUdp
    ? createSocket('udp4').bind(port, host)
    : createServer().listen(port, host);
  try {
    await once(listener, 'listening');
    return true;
  } catch (error) {
    if (error.code !== 'EADDRINUSE') throw error;
    return false;
  } finally {
    await new Promise((resolve) => listener.close(resolve));
  }
}

/** @param {Record<string, number>} ports */
export async function requireFreePorts(host, ports) {
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree({ host, port, isUdp: name === 'relay' }))) {
      throw new StartupError(`Port ${port} (${name}) is in use. Stop the program that holds it.`);
    }
  }
}
