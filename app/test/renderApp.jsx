import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import App from '../src/App';
import { createTestSystem } from './createTestSystem';

// The sortable list needs the native tag of its scroll view, which Jest's mock lacks.
ScrollView.prototype.getScrollableNode = () => 1;

const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

/** Renders the UI of a phone of `createTestSystem`. */
export function renderPhone({ services, store }) {
  return render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App services={services} store={store} />
    </SafeAreaProvider>,
  );
}

/** Renders a registered phone at Home. `options` go to `startPhone`. */
export async function renderApp(options) {
  const system = await createTestSystem();
  const phone = await system.startPhone(options);
  renderPhone(phone);
  await screen.findByText('Copy');
  return { ...system, phone };
}
