// `npm run dev`

import { parseArgs } from 'node:util';

import { runStack } from './stack/runStack.js';

const { values } = parseArgs({
  options: {
    'port-offset': { type: 'string', default: '0' },
    'production-mode': { type: 'boolean', default: false },
  },
});

console.log('Starting Fiveline. This takes about a minute.');
await runStack(
  { portOffset: Number(values['port-offset']), isProductionMode: values['production-mode'] },
  ({ ports }) => {
    console.log(`
Fiveline is ready. Press Ctrl-C to stop.

  Two phones   http://localhost:${ports.preview}/
  One phone    http://localhost:${ports.preview}/?device=NAME
  Website      http://localhost:${ports.website}/
`);
  },
);
