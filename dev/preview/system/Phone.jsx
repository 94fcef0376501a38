import App from '@fiveline/app/src/App';
import { useMemo, useSyncExternalStore } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import StatusBar from './StatusBar.jsx';
import SystemScreen from './SystemScreen.jsx';
import './system.css';

const MIN_TALL_SCREEN_HEIGHT = 740;
const TALL_SCREEN_INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const SHORT_SCREEN_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** The app, under the parts of the screen that the operating system draws. */
export default function Phone({ controls, system, services, store }) {
  const status = useSyncExternalStore(system.subscribe, system.getStatus);
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const app = useMemo(() => <App services={services} store={store} />, [services, store]);
  const isTall = height >= MIN_TALL_SCREEN_HEIGHT;
  const insets = isTall ? TALL_SCREEN_INSETS : SHORT_SCREEN_INSETS;
  const { sharedTexts } = status;
  const isInBackground = status.appState === 'background';

  return (
    <>
      <div className="app-layer" inert={isInBackground} aria-hidden={isInBackground}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>{app}</SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      <div className="system-layer" data-tall={isTall}>
        {isInBackground && (
          <SystemScreen controls={controls} notifications={status.notifications} />
        )}
        {sharedTexts.length > 0 && (
          <div key={sharedTexts.length} className="share-sheet" data-text={sharedTexts.at(-1)} />
        )}
        <StatusBar height={insets.top} isOnline={status.isOnline} />
        {isTall && <div className="home-indicator" />}
      </div>
    </>
  );
}
