import { defineConfig, loadEnv } from 'vite';

import { createWebsiteConfig } from './build/createWebsiteConfig.js';
import { getBackendOrigins, parseSettings } from './build/settings.js';

export default defineConfig(({ mode }) => {
  const settings = parseSettings(loadEnv(mode, import.meta.dirname));
  return createWebsiteConfig({ backendOrigins: getBackendOrigins(settings) });
});
