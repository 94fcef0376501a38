import { Provider } from 'react-redux';

import { ServicesContext } from './context/ServicesContext';
import AppRoot from './navigation/AppRoot';

/** @param {ReturnType<import('./createApp').createApp>} props */
export default function App({ services, store }) {
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <AppRoot />
      </Provider>
    </ServicesContext>
  );
}
