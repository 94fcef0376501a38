import { registerRootComponent } from 'expo';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import App from './src/App';
import { createApp } from './src/createApp';
import { createNativeAdapters } from './src/native/createNativeAdapters';
import { disableHttpCache } from './src/native/disableHttpCache';

/**
 * Starts the app on the phone's own adapters. Call it at module scope: a push evaluates the entry
 * point of a closed Android app and renders nothing, and the push and notification handlers must
 * be registered by then.
 *
 * @param {Pick<import('./src/services/adapters').Adapters, 'backend' | 'config'>} adapters
 */
export function registerApp({ backend, config }) {
  disableHttpCache();
  const { services, store } = createApp({ ...createNativeAdapters(), backend, config });

  // expo-splash-screen hides the splash when this first renders.
  registerRootComponent(function Root() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App services={services} store={store} />
      </SafeAreaProvider>
    );
  });
}
