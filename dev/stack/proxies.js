// Loopback proxies that delay, stall or refuse traffic.

import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { LOOPBACK_HOST } from '../settings.js';

/**
 * @typedef {object} Conditions
 * @property {number} delayMs One way, in each direction.
 * @property {'open' | 'stalled' | 'closed'} state `stalled` loses packets silently, so that a TCP
 *   connection resumes afterwards. `closed` also resets TCP connections.
 *
 * @typedef {{ port: number, setConditions(conditions: Conditions): void, close(): void }} Proxy
 */

const INITIAL_CONDITIONS = { state: 'open', delayMs: 0 };

/** Returns a function that runs each task after its delay, and never before an earlier task. */
function createDelayQueue() {
  let lastTask = Promise.resolve();
  return (task, delayMs) => {
    const delay = delayMs > 0 && new Promise((resolve) => setTimeout(resolve, delayMs));
    lastTask = Promise.all([lastTask, delay]).then(task);
  };
}

/** @returns {Promise<Proxy>} */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let conditions = INITIAL_CONDITIONS;

  function applyState(socket) {
    if (conditions.state === 'closed') socket.destroy();
    else if (conditions.state === 'stalled') socket.pause();
    else socket.resume();
  }

  function forwardStream(source, destination) {
    const enqueueTask = createDelayQueue();
    sockets.add(source);
    source.on('data', (chunk) => enqueueTask(() => destination.write(chunk), conditions.delayMs));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      enqueueTask(() => destination.destroySoon(), conditions.delayMs);
    });
    applyState(source);
  }

  const server = createServer({ noDelay: true }, (clientSocket) => {
    const targetSocket = connect({ host: LOOPBACK_HOST, port: targetPort, noDelay: true });
    forwardStream(clientSocket, targetSocket);
    forwardStream(targetSocket, clientSocket);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port,
    setConditions(newConditions) {
      conditions = newConditions;
      sockets.forEach(applyState);
    },
    close() {
      server.close();
      sockets.forEach((socket) => socket.destroy());
    },
  };
}

/** @returns {Promise<Proxy>} */
export async function startUdpProxy(targetPort) {
  const server = createSocket('udp4');
  // The relay tells its clients apart by source port, so each client gets a socket of its own.
  const targetSocketByClient = new Map();
  const enqueueTask = createDelayQueue();
  let conditions = INITIAL_CONDITIONS;

  function forwardPacket(socket, packet, { port, address }) {
    enqueueTask(() => {
      if (conditions.state === 'open') socket.send(packet, port, address);
    }, conditions.delayMs);
  }

  function getTargetSocket(client) {
    const clientKey = `${client.address}:${client.port}`;
    if (!targetSocketByClient.has(clientKey)) {
      const socket = createSocket('udp4', (packet) => forwardPacket(server, packet, client));
      targetSocketByClient.set(clientKey, socket.bind(0, LOOPBACK_HOST));
    }
    return targetSocketByClient.get(clientKey);
  }

  server.on('message', (packet, client) => {
    forwardPacket(getTargetSocket(client), packet, { port: targetPort, address: LOOPBACK_HOST });
  });
  await once(server.bind(0, LOOPBACK_HOST), 'listening');

  return {
    port: server.address().port,
    setConditions(newConditions) {
      conditions = newConditions;
    },
    close() {
      conditions = { ...conditions, state: 'closed' };
      [server, ...targetSocketByClient.values()].forEach((socket) => socket.close());
    },
  };
}
