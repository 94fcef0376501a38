// Gives each preview device its own link to the servers: one proxy per server. A device's airplane
// mode, and a test's outage or delay, therefore act on real sockets.

import { createJsonApp, startHttpServer } from './httpServer.js';
import { startTcpProxy, startUdpProxy } from './proxies.js';

const INITIAL_LINK_SETTINGS = {
  /** `false` in airplane mode. */
  isOnline: true,
  /** The operating system has suspended the app, which loses its Firestore connection. */
  isSuspended: false,
  /** The network loses every packet, and the device is not told. */
  isCut: false,
  isRelayCut: false,
  delayMs: 0,
};

function getProxyState(serverName, { isOnline, isSuspended, isCut, isRelayCut }) {
  if (!isOnline || (isSuspended && serverName === 'firestore')) return 'closed';
  if (isCut || (isRelayCut && serverName === 'relay')) return 'stalled';
  return 'open';
}

async function createLink(ports) {
  const proxies = Object.entries({
    auth: await startTcpProxy(ports.auth),
    firestore: await startTcpProxy(ports.firestore),
    functions: await startTcpProxy(ports.functions),
    pushGateway: await startTcpProxy(ports.pushGateway),
    relay: await startUdpProxy(ports.relay),
  });
  const settings = { ...INITIAL_LINK_SETTINGS };
  return {
    ports: Object.fromEntries(proxies.map(([serverName, proxy]) => [serverName, proxy.port])),
    updateSettings(changes) {
      Object.assign(settings, changes);
      for (const [serverName, proxy] of proxies) {
        proxy.setConditions({
          state: getProxyState(serverName, settings),
          delayMs: settings.delayMs,
        });
      }
    },
    close: () => proxies.forEach(([, proxy]) => proxy.close()),
  };
}

export function startNetworkShaper({ ports }) {
  const linkPromiseByDevice = new Map();

  async function closeLink(deviceName) {
    const linkPromise = linkPromiseByDevice.get(deviceName);
    linkPromiseByDevice.delete(deviceName);
    (await linkPromise)?.close();
  }

  const app = createJsonApp();

  app.patch('/links/:deviceName', async (request, response) => {
    const { deviceName } = request.params;
    if (!linkPromiseByDevice.has(deviceName)) {
      linkPromiseByDevice.set(deviceName, createLink(ports));
    }
    const link = await linkPromiseByDevice.get(deviceName);
    link.updateSettings(request.body);
    response.json(link.ports);
  });

  app.delete('/links/:deviceName', async (request, response) => {
    await closeLink(request.params.deviceName);
    response.json({});
  });

  const service = startHttpServer(app, ports.networkShaper);
  return {
    ...service,
    async stop() {
      await service.stop();
      await Promise.all([...linkPromiseByDevice.keys()].map(closeLink));
    },
  };
}
