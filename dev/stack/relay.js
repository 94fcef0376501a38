import { createServer } from 'turn-server';

/**
 * Starts a TURN relay over UDP that accepts the time-limited credentials derived from `secret`.
 *
 * @returns {import('./startProcess.js').Service}
 */
export function startRelay({ host, port, secret }) {
  const server = createServer({
    auth: { mechanism: 'long-term', realm: 'fiveline', secret },
    allowLoopback: true,
    relay: { ip: host, externalIp: host, portRange: [49_152, 65_535] },
  });
  const ready = new Promise((resolve) => server.on('listening', resolve));
  server.on('error', (error) => console.error(`relay failed: ${error.code ?? error.name}`));
  server.listen({ address: host, port, transport: 'udp' });
  return { ready, stop: () => new Promise((resolve) => server.stop(resolve)) };
}
