import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';

import { createColorsPlugin, createDocumentPlugin, createSecurityPlugin } from './plugins.js';
import { createSecurityHeaders } from './securityHeaders.js';

/**
 * Returns the Vite configuration that every entry point of the website shares.
 *
 * @param {{ backendOrigins: string[] }} options The only origins that the page may connect to.
 */
export function createWebsiteConfig({ backendOrigins }) {
  return {
    publicDir: fileURLToPath(new URL('../public', import.meta.url)),
    plugins: [
      react(),
      createColorsPlugin(),
      createDocumentPlugin(),
      createSecurityPlugin(backendOrigins),
    ],
    build: {
      // The Content-Security-Policy refuses `data:` URLs.
      assetsInlineLimit: 0,
      // Firebase and libsodium exceed the default, and load after the first paint.
      chunkSizeWarningLimit: 800,
    },
    preview: { headers: createSecurityHeaders(backendOrigins) },
  };
}
