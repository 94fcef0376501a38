import { identityLoaded } from '../identity/identitySlice';
import { loadPhonebook } from './phonebookThunks';

export function addPhonebookListeners(startListening) {
  startListening({
    actionCreator: identityLoaded,
    effect: (action, { dispatch }) => dispatch(loadPhonebook()),
  });
}
