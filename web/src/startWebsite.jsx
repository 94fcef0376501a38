import '@fontsource/dm-sans/latin-400.css';
import '@fontsource/dm-sans/latin-600.css';
import '@fontsource/dm-sans/latin-700.css';
import '@fontsource/fraunces/latin-600-italic.css';
import 'virtual:colors.css';
import './styles/base.css';
import './styles/page.css';
import './styles/controls.css';
import './styles/dial.css';
import './styles/call.css';

import { logError } from '@fiveline/client/logError.js';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';

import App from './App.jsx';
import { createRingback } from './browser/createRingback.js';
import { disableIndexedDb } from './browser/disableIndexedDb.js';
import { enableEndCallKeepalive } from './browser/enableEndCallKeepalive.js';
import { createDialer } from './calls/createDialer.js';

/**
 * @param {object} options
 * @param {() => Promise<object>} options.loadBackend Resolves to the result of `createBackend`. It
 *   must import Firebase dynamically, to keep it out of the first paint.
 */
export function startWebsite({ loadBackend }) {
  disableIndexedDb();
  enableEndCallKeepalive();

  async function loadEngine() {
    const [backend, { createBrowserCallEngine }] = await Promise.all([
      loadBackend(),
      import('./calls/createBrowserCallEngine.js'),
    ]);
    return createBrowserCallEngine(backend);
  }

  const dialer = createDialer({ loadEngine, ringback: createRingback() });
  // The reset also keeps the number out of the back-forward cache.
  window.addEventListener('pagehide', dialer.reset);
  window.addEventListener('online', dialer.handleNetworkChange);

  // React's default handlers log the error's message, which can hold a number.
  const logRenderError = (error) => logError('render', error);
  const rootOptions = { onCaughtError: logRenderError, onUncaughtError: logRenderError };
  createRoot(document.getElementById('root'), rootOptions).render(
    <StrictMode>
      <App dialer={dialer} />
    </StrictMode>,
  );
}
