import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium } from 'playwright-core';
import which from 'which';

import { encodeWav } from '../../dev/assets/audioEncoding.js';

const SAMPLE_RATE = 48_000;
const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
// This list replaces Playwright's, so it repeats the entries that the tests rely on.
const DISABLED_FEATURES = [
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  // Each of these costs every new window a renderer process that no test uses.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];
const CHROMIUM_ARGS = [
  '--allow-loopback-in-peer-connection',
  '--autoplay-policy=no-user-gesture-required',
  '--disable-background-networking',
  '--disable-component-update',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-gpu',
  '--disable-sync',
  // No page under test can reach another host.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  '--use-fake-device-for-media-stream',
];

/** One second holds a whole number of cycles, so the file loops without a click. */
function createToneWav(toneHz) {
  const getSample = (_, index) => 0.5 * Math.sin((2 * Math.PI * toneHz * index) / SAMPLE_RATE);
  return encodeWav(Float32Array.from({ length: SAMPLE_RATE }, getSample), SAMPLE_RATE);
}

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

/** Launches a Chromium whose microphone plays `toneHz`, or short beeps if that is undefined. */
export async function launchChromium({ toneHz, args = [] } = {}) {
  const directory = await mkdtemp(path.join(tmpdir(), 'fiveline-tone-'));
  const wavPath = path.join(directory, 'tone.wav');
  if (toneHz) await writeFile(wavPath, createToneWav(toneHz));
  const toneArgs = toneHz ? [`--use-file-for-fake-audio-capture=${wavPath}`] : [];
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [...CHROMIUM_ARGS, ...toneArgs, ...args],
  });
  return {
    browser,
    async close() {
      await browser.close();
      await rm(directory, { recursive: true });
    },
  };
}

/** A Chromium has one fake microphone, so the pool holds one Chromium per tone. */
export function createBrowserPool() {
  const launchByTone = new Map();
  return {
    async getBrowser(toneHz) {
      if (!launchByTone.has(toneHz)) launchByTone.set(toneHz, launchChromium({ toneHz }));
      return (await launchByTone.get(toneHz)).browser;
    },
    async close() {
      await Promise.all([...launchByTone.values()].map(async (launch) => (await launch).close()));
    },
  };
}
