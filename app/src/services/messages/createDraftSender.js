import { encryptMessage } from '@fiveline/client/crypto/messages/messageCipher.js';
import { generateId } from '@fiveline/client/crypto/random.js';

const DRAFT_FIELDS = ['to', 'recipientPublicKey', 'text', 'image'];

/**
 * Returns the function with which one Compose screen sends its draft.
 *
 * An attempt whose response is lost may have been delivered. A draft therefore reuses the envelope
 * id of an identical earlier attempt, which the server delivers once, and any other draft gets a new
 * id, which the server does not discard as a duplicate.
 */
export function createDraftSender({ backend, identity, sodium }) {
  const attempts = [];

  function getEnvelopeId(draft) {
    const isSameDraft = (attempt) => DRAFT_FIELDS.every((name) => attempt[name] === draft[name]);
    if (!attempts.some(isSameDraft)) attempts.push({ ...draft, id: generateId(sodium) });
    return attempts.find(isSameDraft).id;
  }

  /**
   * @param {{ to: string, recipientPublicKey: string, text: string,
   *   image: import('./createImagePicker').DraftImage | null }} draft
   */
  return async function sendDraft(draft) {
    const { to, recipientPublicKey } = draft;
    const id = getEnvelopeId(draft);
    const recipient = { number: to, publicKey: recipientPublicKey };
    const address = { id, sender: identity.getCredentials(), recipient };
    const request = { id, to, recipientPublicKey, ...encryptMessage(sodium, address, draft) };
    await identity.runSignedIn(() => backend.sendMessage(request));
  };
}
