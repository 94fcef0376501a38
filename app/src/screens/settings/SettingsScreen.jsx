import { getFingerprint } from '@fiveline/client/crypto/fingerprint.js';
import Ban from 'lucide-react-native/icons/ban';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import Globe from 'lucide-react-native/icons/globe';
import Moon from 'lucide-react-native/icons/moon';
import Trash from 'lucide-react-native/icons/trash-2';
import { useSelector } from 'react-redux';

import BiometricRow from '../../components/settings/BiometricRow';
import ReachabilityRow from '../../components/settings/ReachabilityRow';
import ReleaseSheet from '../../components/settings/ReleaseSheet';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import OfflineBanner from '../../components/ui/OfflineBanner';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SectionLabel from '../../components/ui/SectionLabel';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { selectBlockCount } from '../../store/blocks/blocksSlice';
import { selectIdentity } from '../../store/identity/identitySlice';

const PREVIEW_GROUP_COUNT = 4;

function getFingerprintPreview(sodium, publicKey) {
  return `${getFingerprint(sodium, publicKey).split(' ', PREVIEW_GROUP_COUNT).join(' ')} …`;
}

export default function SettingsScreen({ navigation }) {
  const { sodium } = useServices();
  const { openSheet } = useSheet();
  const { number, publicKey } = useSelector(selectIdentity);
  const blockCount = useSelector(selectBlockCount);

  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <OfflineBanner message="You can change who reaches you once you're back online." />

      <SectionLabel>Security</SectionLabel>
      <Card>
        <ListRow
          icon={Fingerprint}
          title="Key fingerprint"
          subtitle={getFingerprintPreview(sodium, publicKey)}
          accessibilityLabel="Key fingerprint"
          hasChevron
          onPress={() => navigation.navigate('Fingerprint')}
        />
        <BiometricRow />
      </Card>

      <SectionLabel>Who can reach you</SectionLabel>
      <Card>
        <ReachabilityRow
          settingName="allowsWebCallers"
          icon={Globe}
          title="Web callers"
          offText="Calls from the website ring out"
        />
        <ReachabilityRow
          settingName="isDoNotDisturbOn"
          icon={Moon}
          title="Do not disturb"
          onText="Calls ring out. Messages still arrive."
        />
        <ListRow
          icon={Ban}
          title="Blocked numbers"
          value={blockCount > 0 ? String(blockCount) : undefined}
          hasChevron
          onPress={() => navigation.navigate('BlockedNumbers')}
        />
      </Card>

      <SectionLabel>Privacy</SectionLabel>
      <Card>
        <ListRow
          icon={EyeOff}
          title="What Fiveline knows"
          hasChevron
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon={Trash}
          title="Release my number"
          isDestructive
          onPress={() => openSheet(<ReleaseSheet number={number} />)}
        />
      </Card>
    </Screen>
  );
}
