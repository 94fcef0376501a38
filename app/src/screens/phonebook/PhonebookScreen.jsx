import { MAX_PHONEBOOK_ENTRIES } from '@fiveline/contract/limits.js';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Plus from 'lucide-react-native/icons/plus';
import { useDispatch, useSelector } from 'react-redux';

import AddNumberSheet from '../../components/phonebook/AddNumberSheet';
import PhonebookList from '../../components/phonebook/PhonebookList';
import EmptyState from '../../components/ui/EmptyState';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import Spinner from '../../components/ui/Spinner';
import { useSheet } from '../../hooks/useSheet';
import {
  selectPhonebookEntries,
  selectPhonebookStatus,
} from '../../store/phonebook/phonebookSlice';
import { loadPhonebook } from '../../store/phonebook/phonebookThunks';

export default function PhonebookScreen() {
  const dispatch = useDispatch();
  const { openSheet } = useSheet();
  const status = useSelector(selectPhonebookStatus);
  const entries = useSelector(selectPhonebookEntries);
  const hasEntries = status === 'loaded' && entries.length > 0;

  const openAddSheet = () => openSheet(<AddNumberSheet />);

  const header = (
    <ScreenHeader
      title="Phonebook"
      subtitle={hasEntries && `${entries.length} of ${MAX_PHONEBOOK_ENTRIES} · numbers only`}
      trailing={
        status === 'loaded' && <IconButton icon={Plus} label="Add" onPress={openAddSheet} />
      }
    />
  );

  return (
    <Screen header={header} isScrollable={!hasEntries}>
      {status === 'loading' && <Spinner label="Opening your phonebook" />}
      {status === 'failed' && (
        <EmptyState
          icon={CircleAlert}
          tone="warning"
          title="Can't open your phonebook"
          message="This phone's storage didn't answer."
          action={{ label: 'Try again', onPress: () => dispatch(loadPhonebook()) }}
        />
      )}
      {status === 'loaded' && !hasEntries && (
        <EmptyState
          title="No saved numbers"
          message="Keep up to ten. No names, ever."
          action={{ label: 'Add a number', icon: Plus, onPress: openAddSheet }}
        />
      )}
      {hasEntries && <PhonebookList entries={entries} />}
    </Screen>
  );
}
