import { useSelector } from 'react-redux';

import ComparisonSteps from '../../components/keys/ComparisonSteps';
import FingerprintCard from '../../components/keys/FingerprintCard';
import KeyOwner from '../../components/keys/KeyOwner';
import PeerFingerprint from '../../components/keys/PeerFingerprint';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { selectIdentity } from '../../store/identity/identitySlice';

const OWN_KEY_STEPS = [
  'Meet, or talk somewhere outside Fiveline.',
  'They tap your number in their phonebook, then Compare keys.',
  'Read this out. If it all matches, they have your real key. Then check theirs.',
];

/** Route params: none for this device's key, `number` for another's, plus a message's `publicKey`. */
export default function FingerprintScreen({ navigation, route }) {
  const identity = useSelector(selectIdentity);
  const { number, publicKey } = route.params ?? {};
  const title = number ? 'Compare keys' : 'Key fingerprint';

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />}>
      {number ? (
        <PeerFingerprint number={number} senderPublicKey={publicKey} />
      ) : (
        <>
          <KeyOwner number={identity.number} />
          <FingerprintCard label="Your fingerprint" publicKey={identity.publicKey} />
          <ComparisonSteps steps={OWN_KEY_STEPS} />
        </>
      )}
    </Screen>
  );
}
