import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hash from 'lucide-react-native/icons/hash';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import ListRow from '../ui/ListRow';
import Spinner from '../ui/Spinner';

const PENDING_TILE = <IconTile icon={() => <Spinner />} />;
const FAILED_STEP = { icon: CircleAlert, tone: 'destructive' };
const KEYS_MADE_STEP = { title: 'Keys made on this phone', icon: Check, tone: 'success' };

/** Returns the props of one `ListRow` per step. */
function getSteps(phase, errorText) {
  switch (phase) {
    case 'generatingKeys':
      return [
        { title: 'Making your keys…', leading: PENDING_TILE },
        { title: 'Your number comes next', icon: Hash, tone: 'neutral' },
      ];
    case 'registering':
      return [KEYS_MADE_STEP, { title: 'Finding your number…', leading: PENDING_TILE }];
    case 'failed':
      return [
        KEYS_MADE_STEP,
        { ...FAILED_STEP, title: "Can't get a number, retry", subtitle: errorText },
      ];
    default:
      return [
        {
          ...FAILED_STEP,
          title: "Can't open this phone's storage",
          subtitle: 'Unlock your phone and check that it has free space, then retry.',
        },
      ];
  }
}

export default function SetupProgress({ phase, errorText }) {
  const steps = getSteps(phase, errorText);
  useAnnouncement(steps.at(-1).title);

  return (
    <Card>
      {steps.map((step) => (
        <ListRow key={step.title} {...step} />
      ))}
    </Card>
  );
}
