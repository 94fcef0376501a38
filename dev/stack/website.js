import path from 'node:path';

import { createWebsiteConfig } from '@fiveline/web/build/createWebsiteConfig.js';
import { build, createServer, mergeConfig, preview } from 'vite';

import { LOOPBACK_HOST, getOrigin } from '../settings.js';
import { REPOSITORY_DIRECTORY } from './paths.js';

async function startDevServer(config) {
  const server = await createServer(config);
  return server.listen();
}

/** Serves the production build, with its Content-Security-Policy and headers. */
async function startProductionServer(config) {
  await build(config);
  return preview(config);
}

/** @returns {import('./startProcess.js').Service} */
export function startWebsite({ directory, host, ports, isProductionMode }) {
  const address = { host: LOOPBACK_HOST, port: ports.website, strictPort: true };
  const backendOrigins = [ports.auth, ports.firestore, ports.functions].map((port) =>
    getOrigin(port, host),
  );
  const config = mergeConfig(createWebsiteConfig({ backendOrigins }), {
    configFile: false,
    root: path.join(REPOSITORY_DIRECTORY, 'dev/website'),
    logLevel: 'warn',
    define: { 'import.meta.env.STACK_HOST': JSON.stringify(host) },
    server: address,
    preview: address,
    build: { outDir: path.join(directory, 'website'), emptyOutDir: true },
  });
  const ready = isProductionMode ? startProductionServer(config) : startDevServer(config);
  return {
    ready,
    async stop() {
      const [{ value: server }] = await Promise.allSettled([ready]);
      await server?.close();
    },
  };
}
