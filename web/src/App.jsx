import { ErrorBoundary } from 'react-error-boundary';

import CallerPage from './components/CallerPage.jsx';
import Logo from './components/Logo.jsx';
import RecoveryPage from './components/RecoveryPage.jsx';

export default function App({ dialer }) {
  return (
    <div className="page">
      <header className="page-header">
        <Logo />
      </header>
      {/* Without its controls, a call must not keep the microphone open. */}
      <ErrorBoundary FallbackComponent={RecoveryPage} onError={dialer.reset}>
        <CallerPage dialer={dialer} />
      </ErrorBoundary>
    </div>
  );
}
