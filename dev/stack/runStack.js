import { once } from 'node:events';

import { startStack } from './startStack.js';
import { StartupError } from './StartupError.js';

/**
 * Runs the stack as a command: until a signal arrives, a server exits, or the promise of `onReady`
 * rejects. Then it stops the stack and exits the process.
 *
 * @param {import('./startStack.js').StackOptions} options
 * @param {(stack: Awaited<ReturnType<typeof startStack>>) => unknown} onReady
 */
export async function runStack(options, onReady) {
  const abortController = new AbortController();
  const { signal } = abortController;
  const aborted = once(signal, 'abort');
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => abortController.abort());
  }

  let stack;
  try {
    stack = await startStack({ onOutput: console.log, ...options, signal });
    const failed = Promise.resolve(onReady(stack)).then(async () => {
      throw await stack.exited;
    });
    await Promise.race([aborted, failed]);
  } catch (error) {
    if (!signal.aborted) {
      console.error(error instanceof StartupError ? error.message : error);
      process.exitCode = 1;
    }
  }
  await stack?.stop();
  process.exit();
}
