/** @returns {Promise<() => Promise<void>>} A function that lets the chunk load again. */
export async function blockEngineChunk({ page }) {
  const urlPattern = '**/createBrowserCallEngine*';
  await page.route(urlPattern, (route) => route.abort());
  return () => page.unroute(urlPattern);
}

/** Makes a browser API throw that the dial form and the call panel read while they render. */
export function causeRenderError({ page }) {
  return page.evaluate(() => {
    const throwError = () => {
      throw new Error('Injected render error');
    };
    window.matchMedia = throwError;
    Object.defineProperty(navigator, 'onLine', { get: throwError });
    window.dispatchEvent(new Event('offline'));
  });
}
