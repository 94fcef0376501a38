import { Provider } from 'react-redux';

import { ServicesContext } from './context/ServicesContext';
import AppShell from './navigation/AppShell';

/** @param {ReturnType<import('./createApp').createApp>} props */
export default function App({ services, store }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppShell />
      </Provider>
    </ServicesContext>
  );
}
