import { colors } from '@fiveline/client/presentation/colors.js';

import { createContentSecurityPolicy, createSecurityHeaders } from './securityHeaders.js';

const COLORS_MODULE_ID = 'virtual:colors.css';
const DESCRIPTION = 'Call a Fiveline number from your browser. End-to-end encrypted, no account.';

/** Serves the shared palette as CSS custom properties: `textSecondary` is `--color-text-secondary`. */
export function createColorsPlugin() {
  const declarations = Object.entries(colors).map(([name, color]) => {
    const propertyName = name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
    return `--color-${propertyName}: ${color};`;
  });
  return {
    name: 'fiveline:colors',
    resolveId: (id) => (id === COLORS_MODULE_ID ? `\0${id}` : null),
    load: (id) => (id === `\0${COLORS_MODULE_ID}` ? `:root { ${declarations.join(' ')} }` : null),
  };
}

/** Adds the tags that the `index.html` of every entry point shares. */
export function createDocumentPlugin() {
  const createMetaTag = (name, content) => ({ tag: 'meta', attrs: { name, content } });
  const headTags = [
    { tag: 'title', children: 'Fiveline' },
    createMetaTag('viewport', 'width=device-width, initial-scale=1'),
    createMetaTag('description', DESCRIPTION),
    createMetaTag('color-scheme', 'dark'),
    createMetaTag('theme-color', colors.background),
    createMetaTag('referrer', 'no-referrer'),
    createMetaTag('format-detection', 'telephone=no'),
    // A browser's translation feature uploads the page's text, which includes the number.
    createMetaTag('google', 'notranslate'),
    { tag: 'link', attrs: { rel: 'icon', href: '/favicon.svg', type: 'image/svg+xml' } },
    { tag: 'link', attrs: { rel: 'apple-touch-icon', href: '/apple-touch-icon.png' } },
  ];
  return {
    name: 'fiveline:document',
    transformIndexHtml: () => [
      ...headTags.map((tag) => ({ ...tag, injectTo: 'head' })),
      { tag: 'noscript', children: 'Fiveline needs JavaScript to place a call.', injectTo: 'body' },
    ],
  };
}

/** Puts the Content-Security-Policy in the built page, and the host's headers in `_headers`. */
export function createSecurityPlugin(backendOrigins) {
  const content = createContentSecurityPolicy(backendOrigins);
  const headerLines = Object.entries(createSecurityHeaders(backendOrigins)).map(
    ([name, value]) => `  ${name}: ${value}\n`,
  );
  return {
    name: 'fiveline:security',
    // Vite's development server depends on inline scripts and styles.
    apply: 'build',
    transformIndexHtml: () => [
      { tag: 'meta', attrs: { 'http-equiv': 'Content-Security-Policy', content } },
    ],
    generateBundle() {
      this.emitFile({ type: 'asset', fileName: '_headers', source: `/*\n${headerLines.join('')}` });
    },
  };
}
