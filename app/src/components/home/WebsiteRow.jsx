import Copy from 'lucide-react-native/icons/copy';
import Globe from 'lucide-react-native/icons/globe';
import GlobeOff from 'lucide-react-native/icons/globe-off';
import { useSelector } from 'react-redux';

import { useCopyText } from '../../hooks/useCopyText';
import { useServices } from '../../hooks/useServices';
import { selectNumberState } from '../../store/identity/identitySlice';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';

export default function WebsiteRow() {
  const { websiteAddress } = useServices().config;
  const allowsWebCallers = useSelector(selectNumberState)?.allowsWebCallers ?? true;
  const copyAddress = useCopyText('Address copied');

  return (
    <ListRow
      icon={allowsWebCallers ? Globe : GlobeOff}
      tone={allowsWebCallers ? 'accent' : 'neutral'}
      title={websiteAddress.replace(/^https?:\/\/|\/$/g, '')}
      subtitle={allowsWebCallers ? 'For callers without the app' : 'Web callers are off'}
      trailing={
        <IconButton
          icon={Copy}
          label="Copy the website's address"
          variant="plain"
          onPress={() => copyAddress(websiteAddress)}
        />
      }
    />
  );
}
