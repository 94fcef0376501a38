/** A failure to start that the developer can correct. `message` is printed without a stack. */
export class StartupError extends Error {
  name = 'StartupError';
}
