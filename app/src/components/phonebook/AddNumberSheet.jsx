import { MAX_PHONEBOOK_ENTRIES } from '@fiveline/contract/limits.js';
import { useDispatch, useSelector } from 'react-redux';

import { SAVE_FAILURE_TEXT } from '../../hooks/phonebook/useSaveNumber';
import { selectPhonebookEntries } from '../../store/phonebook/phonebookSlice';
import { addPhonebookEntry } from '../../store/phonebook/phonebookThunks';
import NumberEntrySheet from '../ui/NumberEntrySheet';

export default function AddNumberSheet() {
  const dispatch = useDispatch();
  const isFull = useSelector(selectPhonebookEntries).length >= MAX_PHONEBOOK_ENTRIES;

  return (
    <NumberEntrySheet
      title="Add a number"
      message={isFull ? 'Delete one to make room.' : "It's saved on this phone only."}
      submitLabel="Save"
      failureText={SAVE_FAILURE_TEXT}
      onSubmit={(number) => dispatch(addPhonebookEntry(number))}
    />
  );
}
