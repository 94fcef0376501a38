import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/device/deviceSlice';
import Banner from './Banner';

export default function OfflineBanner({ message }) {
  const isOnline = useSelector(selectIsOnline);

  return isOnline ? null : <Banner icon={WifiOff} title="No connection" message={message} />;
}
