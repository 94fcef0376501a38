// `npm run assets`: writes the icons and sounds of the app and the website. They are committed.

import { mkdir, writeFile } from 'node:fs/promises';

import { synthesizeRingback } from '@fiveline/client/presentation/ringbackTone.js';

import { launchChromium } from '../../e2e/support/createBrowserPool.js';
import { encodeMp3, encodeWav } from './audioEncoding.js';
import { FAVICON_SVG, PNG_IMAGES } from './images.js';
import { synthesizeRingtone } from './ringtone.js';

const REPOSITORY_URL = new URL('../../', import.meta.url);
const MP3_SAMPLE_RATE_HZ = 44_100;
// The lowest standard rate that holds the ringtone's highest overtone.
const ALERT_SAMPLE_RATE_HZ = 11_025;
// iOS plays a push alert's sound once, and ignores a file longer than 30 s.
const ALERT_CYCLE_COUNT = 8;

async function writeAsset(path, content) {
  const fileUrl = new URL(path, REPOSITORY_URL);
  await mkdir(new URL('.', fileUrl), { recursive: true });
  await writeFile(fileUrl, content);
  console.log(`${path} (${content.length} bytes)`);
}

async function writeImages() {
  await writeAsset('web/public/favicon.svg', FAVICON_SVG);
  const { browser, close } = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { path, sizePx, svg } of PNG_IMAGES) {
      await page.setViewportSize({ width: sizePx, height: sizePx });
      await page.setContent(`<body style="margin: 0">${svg}</body>`);
      await writeAsset(path, await page.screenshot({ omitBackground: true }));
    }
  } finally {
    await close();
  }
}

// react-native-incall-manager requires the names and the format of the two MP3 files.
async function writeSounds() {
  const synthesizers = { ringtone: synthesizeRingtone, ringback: synthesizeRingback };
  for (const [name, synthesizeSound] of Object.entries(synthesizers)) {
    const mp3 = encodeMp3(synthesizeSound(MP3_SAMPLE_RATE_HZ), MP3_SAMPLE_RATE_HZ);
    await writeAsset(`app/assets/sounds/incallmanager_${name}.mp3`, mp3);
  }

  const cycle = [...synthesizeRingtone(ALERT_SAMPLE_RATE_HZ)];
  const alertSamples = Array(ALERT_CYCLE_COUNT).fill(cycle).flat();
  await writeAsset('app/assets/sounds/ringtone.wav', encodeWav(alertSamples, ALERT_SAMPLE_RATE_HZ));
}

await writeImages();
await writeSounds();
