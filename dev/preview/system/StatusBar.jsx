import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Signal from 'lucide-react-native/icons/signal';

export default function StatusBar({ height, isOnline }) {
  const NetworkIcon = isOnline ? Signal : Plane;
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      <span className="clock" />
      <span className="camera-cutout" />
      <span className="status-icons">
        <NetworkIcon size={16} />
        <BatteryFull size={20} />
      </span>
    </div>
  );
}
