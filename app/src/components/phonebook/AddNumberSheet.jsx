import { useDispatch } from 'react-redux';

import { SAVE_FAILURE_TEXT } from '../../hooks/phonebook/useSaveNumber';
import { addPhonebookEntry } from '../../store/phonebook/phonebookThunks';
import NumberEntrySheet from '../ui/NumberEntrySheet';

export default function AddNumberSheet() {
  const dispatch = useDispatch();

  return (
    <NumberEntrySheet
      title="Add a number"
      message="It's saved on this phone only."
      submitLabel="Save"
      failureText={SAVE_FAILURE_TEXT}
      onSubmit={(number) => dispatch(addPhonebookEntry(number))}
    />
  );
}
