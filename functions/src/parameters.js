// The Firebase parameters and secrets. `firebase deploy` asks for each one that has no value yet.

import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const REGION = defineString('FUNCTIONS_REGION', {
  default: 'us-central1',
  description: 'Region of the functions. Choose the one closest to the Firestore database.',
});

export const WARM_INSTANCE_COUNT = defineInt('WARM_INSTANCE_COUNT', {
  default: 0,
  description: 'Minimum instance count of each function that a call waits for.',
});

export const SECRETS = [
  defineSecret('HASH_SECRET'),
  defineSecret('TURN_SECRET'),
  defineSecret('PUSH_GATEWAY_TOKEN'),
];

const RUNTIME_PARAMETERS = [
  defineString('TURN_URLS', { description: 'Comma-separated turn: and turns: URLs of the relay.' }),
  defineString('PUSH_GATEWAY_URL', {
    default: '',
    description: 'URL of the /api/push endpoint of gorush. An empty value turns push off.',
  }),
  defineString('PUSH_IOS_TOPIC', { default: '', description: 'Bundle identifier of the iOS app.' }),
  defineString('RATE_LIMITS', {
    default: '{}',
    description: 'JSON object that overrides default rate limits by name.',
  }),
];

/** Returns the values by name. They exist only at run time, not while the CLI loads the code. */
export function readParameterValues() {
  const parameters = [...SECRETS, ...RUNTIME_PARAMETERS];
  return Object.fromEntries(parameters.map((parameter) => [parameter.name, parameter.value()]));
}
