import { loadSodium } from '@fiveline/client/browser/loadSodium.js';
import { synthesizeRingback } from '@fiveline/client/presentation/ringbackTone.js';
import initSqlJs from 'sql.js';
import sqlJsModuleUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { synthesizeRingtone } from '../../assets/ringtone.js';
import { createEmulatorBackend } from '../../createEmulatorBackend.js';
import { createLinkClient } from '../../createLinkClient.js';
import { createFakeAdapters } from '../../fakes/createFakeAdapters.js';
import { getOrigin } from '../../settings.js';
import { createBrowserDisk } from './createBrowserDisk.js';
import { createBrowserImages } from './createBrowserImages.js';
import { createDeviceWebRtc } from './createDeviceWebRtc.js';
import { createLoopPlayer } from './createLoopPlayer.js';
import { createSystem } from './createSystem.js';

const clipboard = {
  getText: () => navigator.clipboard.readText(),
  setText: (text) => navigator.clipboard.writeText(text),
};

function getPushToken(disk) {
  if (!disk.system.get('pushToken')) disk.system.set('pushToken', crypto.randomUUID());
  return disk.system.get('pushToken');
}

function listenForWakes(gatewayPort, pushToken, fireWake) {
  const wakes = new EventSource(`${getOrigin(gatewayPort)}/wakes?token=${pushToken}`);
  wakes.onmessage = (event) => fireWake(JSON.parse(event.data));
}

function playCallSounds(system) {
  const setRingtonePlaying = createLoopPlayer(synthesizeRingtone);
  const setRingbackPlaying = createLoopPlayer(synthesizeRingback);
  system.subscribe(({ callAudio, notifications }) => {
    setRingtonePlaying(callAudio.isRingtonePlaying || notifications.incomingCall !== null);
    setRingbackPlaying(callAudio.isRingbackPlaying);
  });
}

/**
 * Builds one phone from the fakes and the browser's own capabilities. Any other option is the
 * status of the permission with that name.
 */
export async function createDevice({
  deviceName,
  ports,
  platform,
  appState,
  ...permissionOverrides
}) {
  const disk = createBrowserDisk(deviceName);
  const pushToken = getPushToken(disk);
  const sqlJs = initSqlJs({ locateFile: () => sqlJsModuleUrl });
  const fakes = createFakeAdapters({ platform, appState, disk, pushToken, sqlJs });
  const { ready, adapters, controls, ...system } = createSystem({
    fakes,
    link: createLinkClient(ports, deviceName),
    storedEntries: disk.system,
    permissionOverrides,
  });
  const [linkPorts, sodium] = await Promise.all([ready, loadSodium()]);

  playCallSounds(system);
  listenForWakes(linkPorts.pushGateway, pushToken, controls.fireWake);

  return {
    system,
    adapters: {
      ...fakes.adapters,
      ...adapters,
      config: { websiteAddress: `localhost:${ports.website}` },
      backend: createEmulatorBackend({ ports: linkPorts }),
      clipboard,
      images: createBrowserImages(disk.temporaryFiles, adapters.permissions),
      sodium,
      webRtc: createDeviceWebRtc(linkPorts.relay, adapters.permissions),
    },
    controls: {
      ...fakes.controls,
      ...controls,
      getClipboardText: clipboard.getText,
      setClipboardText: clipboard.setText,
    },
  };
}
