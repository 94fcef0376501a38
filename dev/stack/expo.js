import path from 'node:path';

import { REPOSITORY_DIRECTORY } from './paths.js';

export const EXPO_CLI_PATH = path.join(REPOSITORY_DIRECTORY, 'node_modules/expo/bin/cli');

/** The CLI contacts no server and opens no window. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
