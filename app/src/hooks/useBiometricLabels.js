import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockKeyholeOpen from 'lucide-react-native/icons/lock-keyhole-open';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useSelector } from 'react-redux';

import { selectBiometricMethod } from '../store/device/deviceSlice';

const LABELS_BY_METHOD = {
  faceId: { title: 'Face ID', name: 'Face ID', icon: ScanFace },
  fingerprint: { title: 'Fingerprint', name: 'your fingerprint', icon: Fingerprint },
  passcode: { title: 'Passcode', name: 'your passcode', icon: LockKeyhole },
  none: { title: 'Screen lock', name: 'a screen lock', icon: LockKeyholeOpen },
};

/** Names this phone's biometric method: `title` stands alone, and `name` fits in a sentence. */
export function useBiometricLabels() {
  return LABELS_BY_METHOD[useSelector(selectBiometricMethod) ?? 'none'];
}
