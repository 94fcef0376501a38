import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { readParameterValues } from './parameters.js';
import { createGorushClient } from './push/gorushClient.js';
import { parseSettings } from './settings.js';

/**
 * The first argument of every handler.
 *
 * @typedef {object} Dependencies
 * @property {import('firebase-admin/firestore').Firestore} db
 * @property {import('firebase-admin/auth').Auth} auth
 * @property {{ now(): number }} clock Milliseconds since the epoch.
 * @property {import('./settings.js').Settings} settings
 * @property {ReturnType<typeof createGorushClient> | null} push `null` if push is turned off.
 */

let dependencies;

/** @returns {Dependencies} */
export function createDependencies(app, settings) {
  const clock = { now: Date.now };
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    clock,
    settings,
    push: settings.pushGateway && createGorushClient(settings.pushGateway, clock),
  };
}

/** Returns this instance's dependencies, which it creates during its first invocation. */
export function getDependencies() {
  if (!dependencies) {
    const settings = parseSettings(readParameterValues());
    dependencies = createDependencies(initializeApp(), settings);
  }
  return dependencies;
}
