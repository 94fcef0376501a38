// `npm run screenshots [-- <area>[:<scene>] …]`
//
// Each file in scenes/ is an area. It exports `scenes`: async functions, by name, that receive
// `{ openPhone, openWebsite, capture }` and call `capture(client, pictureName)` at each state.

import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import { createBrowserPool } from '../../e2e/support/createBrowserPool.js';
import { createSession } from '../../e2e/support/createSession.js';
import { startTestStack } from '../../e2e/support/startTestStack.js';
import { REPOSITORY_DIRECTORY } from '../stack/paths.js';
import { captureAllSizes } from './captureAllSizes.js';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');
const SCENES_DIRECTORY = path.join(import.meta.dirname, 'scenes');
const DEVICE_SCALE_FACTOR = 2;

async function runScene(browserPool, area, scene) {
  const session = createSession(browserPool);
  const addScaleFactor = (openClient) => (options) =>
    openClient({ deviceScaleFactor: DEVICE_SCALE_FACTOR, ...options });
  try {
    await scene({
      openPhone: addScaleFactor(session.openPhone),
      openWebsite: addScaleFactor(session.openWebsite),
      capture: (client, name, options) =>
        captureAllSizes(client, path.join(OUTPUT_DIRECTORY, area, name), options),
    });
  } finally {
    await session.close();
  }
}

async function runSelection(browserPool, selection) {
  const [area, selectedName] = selection.split(':');
  const { scenes } = await import(path.join(SCENES_DIRECTORY, `${area}.js`));
  if (selectedName && !scenes[selectedName]) {
    throw new Error(`Area "${area}" has no scene "${selectedName}".`);
  }
  if (!selectedName) await rm(path.join(OUTPUT_DIRECTORY, area), { recursive: true, force: true });

  for (const name of selectedName ? [selectedName] : Object.keys(scenes)) {
    console.log(`${area}:${name}`);
    try {
      await runScene(browserPool, area, scenes[name]);
    } catch (error) {
      console.error(error);
      process.exitCode = 1;
    }
  }
}

const allAreas = (await readdir(SCENES_DIRECTORY)).map((file) => path.basename(file, '.js'));
const selections = process.argv.length > 2 ? process.argv.slice(2) : allAreas;
// Exiting, unlike being killed by the signal, stops the stack.
process.on('SIGINT', () => process.exit(130));
const stack = await startTestStack();
const browserPool = createBrowserPool();
try {
  for (const selection of selections) await runSelection(browserPool, selection);
} finally {
  await browserPool.close();
  await stack.stop();
}
console.log(`The pictures are in ${OUTPUT_DIRECTORY}`);
