import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useDispatch, useSelector } from 'react-redux';

import { useHasKeyChanged } from '../../hooks/keys/useHasKeyChanged';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOnlineRequest } from '../../hooks/useOnlineRequest';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { selectChangedKey, selectPinnedKey } from '../../store/keys/keysSlice';
import { lookUpKey, trustKey } from '../../store/keys/keysThunks';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ErrorText from '../ui/ErrorText';
import { showToast } from '../ui/showToast';
import Spinner from '../ui/Spinner';
import ComparisonSteps from './ComparisonSteps';
import FingerprintCard from './FingerprintCard';
import KeyChangeBanner from './KeyChangeBanner';
import KeyOwner from './KeyOwner';

const PEER_KEY_STEPS = [
  'Meet, or talk somewhere outside Fiveline.',
  'They open Settings, then Key fingerprint, and read it out.',
  "If it all matches, you have their real key. If it doesn't, share nothing private.",
];

function MissingKey({ lookup }) {
  const isOnline = useSelector(selectIsOnline);

  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title="No connection"
        message="This number's key appears once you're back online."
      />
    );
  }
  if (!lookup.error) return <Spinner label="Getting the key" />;
  return (
    <EmptyState
      icon={CircleAlert}
      tone="warning"
      title="No key to compare"
      message={getErrorText(lookup.error)}
      action={{ label: 'Try again', onPress: lookup.runAction }}
    />
  );
}

/** Shows `senderPublicKey` if given, else the newest key known for `number`. */
export default function PeerFingerprint({ number, senderPublicKey }) {
  const dispatch = useDispatch();
  const pinnedKey = useSelector((state) => selectPinnedKey(state, number));
  const changedKey = useSelector((state) => selectChangedKey(state, number));
  const publicKey = senderPublicKey ?? changedKey ?? pinnedKey;
  const hasKeyChanged = useHasKeyChanged(number, publicKey);

  const lookup = useOnlineRequest(() => senderPublicKey ?? dispatch(lookUpKey(number)));
  const trust = useAsyncAction(() => dispatch(trustKey({ number, publicKey })), {
    onSuccess: () => showToast('New key trusted', { tone: 'success' }),
  });

  if (!publicKey) return <MissingKey lookup={lookup} />;

  return (
    <>
      <KeyOwner number={number} />
      {lookup.error?.code === ERROR_CODES.numberNotInUse && (
        <Banner
          icon={CircleAlert}
          title="Number not in use"
          message="This is the key of its last holder."
        />
      )}
      {hasKeyChanged && <KeyChangeBanner />}
      <FingerprintCard
        label={hasKeyChanged ? 'New fingerprint' : 'Their fingerprint'}
        publicKey={publicKey}
      />
      <ComparisonSteps steps={PEER_KEY_STEPS} />
      {hasKeyChanged && (
        <>
          <ErrorText isCentered>{trust.error && "Couldn't save the new key. Try again."}</ErrorText>
          <Button label="Trust new key" isLoading={trust.isPending} onPress={trust.runAction} />
          <FingerprintCard label="Old fingerprint" publicKey={pinnedKey} color="textSecondary" />
        </>
      )}
    </>
  );
}
