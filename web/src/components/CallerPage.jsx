import { useEffect, useSyncExternalStore } from 'react';

import { getAnnouncement } from '../calls/getAnnouncement.js';
import CallPanel from './CallPanel.jsx';
import DialForm from './DialForm.jsx';
import FeatureList from './FeatureList.jsx';
import PrivacySection from './PrivacySection.jsx';

export default function CallerPage({ dialer }) {
  const state = useSyncExternalStore(dialer.subscribe, dialer.getState);

  useEffect(() => {
    // A timer set inside an animation frame fires after that frame is painted.
    requestAnimationFrame(() => setTimeout(dialer.preloadEngine));
  }, [dialer]);

  return (
    <main>
      <div className="hero" data-has-call={Boolean(state.call)}>
        <div className="hero-introduction">
          <h1 className="headline">
            Five digits. <br />
            No account.
          </h1>
          <p className="lead">
            Call any Fiveline number from this browser. <br />
            Nothing to install and nobody to sign in as.
          </p>
        </div>
        <div className="card hero-card">
          {state.call ? (
            <CallPanel call={state.call} dialer={dialer} />
          ) : (
            <DialForm state={state} dialer={dialer} />
          )}
        </div>
        <FeatureList />
      </div>
      <PrivacySection />
      <p role="status" className="visually-hidden">
        {getAnnouncement(state)}
      </p>
    </main>
  );
}
