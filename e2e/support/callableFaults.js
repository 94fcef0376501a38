import { FUNCTIONS_REGION } from '../../dev/settings.js';

/** Injects faults between a page and the callable functions. Await each method before acting. */
export function createCallableFaults(page) {
  /** @returns {Promise<() => Promise<void>>} A function that removes the fault. */
  async function interceptCallable(name, handleRoute, options) {
    const urlPattern = `**/${FUNCTIONS_REGION}/${name}`;
    await page.route(urlPattern, handleRoute, options);
    return () => page.unroute(urlPattern, handleRoute);
  }

  return {
    /** Requests never reach the server and never get an answer. */
    hangCallable: (name) => interceptCallable(name, () => new Promise(() => {})),

    /** Requests fail at once, without reaching the server. */
    failCallable: (name) => interceptCallable(name, (route) => route.abort('connectionrefused')),

    /**
     * The server handles the next request, and its response is lost.
     *
     * @returns {Promise<{ committed: Promise<object> }>} `committed` resolves the lost result.
     */
    async dropNextResponse(name) {
      let resolveCommitted;
      const committed = new Promise((resolve) => {
        resolveCommitted = resolve;
      });
      const dropResponse = async (route) => {
        const { result } = await (await route.fetch()).json();
        await route.abort('connectionreset');
        resolveCommitted(result);
      };
      await interceptCallable(name, dropResponse, { times: 1 });
      return { committed };
    },
  };
}
