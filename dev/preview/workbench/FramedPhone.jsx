import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import Switches from './Switches.jsx';

const SCREEN_SIZE = { width: 390, height: 844 };
/** The page's header, its margins and the phone's bezel. */
const RESERVED_HEIGHT = 130;
const MIN_SCALE = 0.6;

export default function FramedPhone({ deviceName, platform, title, subtitle }) {
  const frameRef = useRef(null);
  const [phone, setPhone] = useState(null);
  const availableHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const scale = Math.max(MIN_SCALE, Math.min(1, availableHeight / SCREEN_SIZE.height));

  useEffect(() => {
    const frame = frameRef.current;
    const handleLaunch = () => setPhone(frame.contentWindow.fiveline);
    frame.addEventListener('launch', handleLaunch);
    return () => frame.removeEventListener('launch', handleLaunch);
  }, []);

  return (
    <section className="framed-phone" aria-label={title}>
      <aside>
        <h2>
          {title} <small>{subtitle}</small>
        </h2>
        {phone && (
          <Switches
            {...phone}
            onRelaunch={() => frameRef.current.contentWindow.location.reload()}
          />
        )}
      </aside>
      <div className="bezel" style={{ zoom: scale }}>
        <iframe
          ref={frameRef}
          title={title}
          src={`/?${new URLSearchParams({ device: deviceName, os: platform })}`}
          style={SCREEN_SIZE}
        />
      </div>
    </section>
  );
}
