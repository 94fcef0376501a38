import { createFakeAppLifecycle } from './createFakeAppLifecycle.js';
import { createFakeBiometrics } from './createFakeBiometrics.js';
import { createFakeCallAudio } from './createFakeCallAudio.js';
import { createFakeConnectivity } from './createFakeConnectivity.js';
import { createFakeDatabase } from './createFakeDatabase.js';
import { createFakeDisk } from './createFakeDisk.js';
import { createFakeImages } from './createFakeImages.js';
import { createFakeNotifications } from './createFakeNotifications.js';
import { createFakePermissions } from './createFakePermissions.js';
import { createFakePushGateway } from './createFakePushGateway.js';
import { createFakeStorage } from './createFakeStorage.js';
import { createFakeSystemServices } from './createFakeSystemServices.js';

/**
 * Creates a fake of every adapter except `backend`, `sodium` and `webRtc`, and the `controls` that
 * drive and inspect them. It uses no browser or Node API. Any other option replaces or adds the
 * adapter of that name.
 *
 * @param {object} options
 * @param {object | Promise<object>} options.sqlJs The result of sql.js's `initSqlJs()`.
 * @param {'ios' | 'android'} [options.platform]
 * @param {import('./createFakeDisk.js').FakeDisk} [options.disk]
 * @param {string} [options.appState] The state at launch: `'background'` for a headless wake.
 * @param {object} [options.launchAction] The notification action that launched the app.
 * @param {string | null} [options.pushToken]
 */
export function createFakeAdapters({
  sqlJs,
  platform = 'ios',
  disk = createFakeDisk(),
  appState = 'active',
  launchAction,
  pushToken = 'fake-push-token',
  ...overrides
} = {}) {
  const permissions = createFakePermissions();
  const { getPermission } = permissions.controls;
  const fakes = [
    permissions,
    createFakeAppLifecycle(appState),
    createFakeBiometrics(platform),
    createFakeCallAudio(),
    createFakeConnectivity(),
    createFakeDatabase(sqlJs, disk.database),
    createFakeImages(disk.temporaryFiles, getPermission),
    createFakeNotifications(getPermission, launchAction),
    createFakePushGateway(platform, pushToken),
    createFakeStorage(disk),
    createFakeSystemServices(),
  ];

  return {
    adapters: Object.assign(
      { config: { websiteAddress: 'fiveline.example' } },
      ...fakes.map((fake) => fake.adapters),
      overrides,
    ),
    controls: Object.assign({ disk }, ...fakes.map((fake) => fake.controls)),
  };
}
