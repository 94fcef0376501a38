import { startTestStack } from './startTestStack.js';

// Vitest loads this module once per project, and the `server` and `e2e` projects share one stack.
const STACK_KEY = Symbol.for('fiveline.testStack');

export async function setup() {
  globalThis[STACK_KEY] ??= startTestStack();
  const stack = await globalThis[STACK_KEY];
  return stack.stop;
}
