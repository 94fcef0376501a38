// The preview's entry point. `/?device=NAME` runs one phone, and `/` frames two of them.

// Installs Fast Refresh and `import.meta`, which libsodium reads as it loads.
import 'expo';

import { createApp } from '@fiveline/app/src/createApp';
import { createRoot } from 'react-dom/client';

import { getPortsOfPage } from '../settings.js';
import { createDevice } from './device/createDevice.js';
import Phone from './system/Phone.jsx';
import { applyPageStyle } from './applyPageStyle.js';
import Workbench from './workbench/Workbench.jsx';

// Metro takes a `platform` parameter as a request for a native manifest, so this one is `os`.
const {
  device: deviceName,
  os: platform,
  ...launchOptions
} = Object.fromEntries(new URLSearchParams(location.search));
const ports = getPortsOfPage('preview');
const root = createRoot(document.getElementById('root'));

async function launchPhone() {
  const { adapters, controls, system } = await createDevice({
    deviceName,
    platform,
    ports,
    ...launchOptions,
  });
  const { services, store } = createApp(adapters);
  // The workbench and the end-to-end tests drive the phone through this object.
  window.fiveline = { controls, system, services, store };
  window.frameElement?.dispatchEvent(new Event('launch'));
  root.render(<Phone controls={controls} system={system} services={services} store={store} />);
}

// After a connection error, the Firestore SDK in a browser loads an image from a public host.
function blockExternalImages() {
  const policy = { httpEquiv: 'Content-Security-Policy', content: "img-src 'self' data: blob:" };
  document.head.append(Object.assign(document.createElement('meta'), policy));
}

blockExternalImages();
applyPageStyle();
if (deviceName) launchPhone();
else root.render(<Workbench websiteUrl={`http://localhost:${ports.website}/`} />);
