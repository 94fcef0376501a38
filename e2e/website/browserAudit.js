// What the website sends, stores and exposes to assistive technology, as the browser reports it.

import axe from 'axe-core';

/** Call before `launch`. Returns collections that fill as the page runs. */
export async function recordBrowserActivity({ page }) {
  const activity = {
    origins: new Set(),
    policyViolations: [],
    getKeepaliveUrls: () => page.evaluate(() => window.keepaliveUrls),
  };
  page.on('request', (request) => activity.origins.add(new URL(request.url()).origin));
  await page.exposeFunction('reportPolicyViolation', (violation) =>
    activity.policyViolations.push(violation),
  );
  await page.addInitScript(() => {
    const browserFetch = window.fetch;
    window.keepaliveUrls = [];
    window.fetch = (url, options) => {
      if (options?.keepalive) window.keepaliveUrls.push(url);
      return browserFetch(url, options);
    };
    document.addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
      window.reportPolicyViolation(`${effectiveDirective} ${blockedURI}`),
    );
  });
  return activity;
}

/** Reads from a second tab on a static file, because the website's own page has no IndexedDB. */
export async function dumpBrowserStorage({ page }) {
  const context = page.context();
  const inspectorPage = await context.newPage();
  await inspectorPage.goto(new URL('/favicon.svg', page.url()).href);
  const originStorage = await inspectorPage.evaluate(async () => ({
    localStorage: Object.keys(localStorage),
    indexedDb: await indexedDB.databases(),
    cacheStorage: await caches.keys(),
  }));
  await inspectorPage.close();
  return {
    ...originStorage,
    sessionStorage: await page.evaluate(() => Object.keys(sessionStorage)),
    cookies: await context.cookies(),
  };
}

/** Resolves one line per violation of an axe-core rule. */
export async function findAccessibilityViolations({ page }) {
  await page.evaluate(axe.source);
  // Preloading would fetch the style sheets, which the Content-Security-Policy refuses.
  const { violations } = await page.evaluate(() => window.axe.run({ preload: false }));
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
