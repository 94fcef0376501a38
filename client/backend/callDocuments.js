import {
  COLLECTIONS,
  IncomingCallSchema,
  ParticipantSchema,
  RoomSchema,
} from '@fiveline/contract/documents.js';
import {
  collection,
  doc,
  documentId,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import { convertFirebaseError } from './requests.js';
import { subscribeToDocument, subscribeToQuery } from './subscriptions.js';

export function createCallDocuments(firestore) {
  const getRoomReference = (roomId) => doc(firestore, COLLECTIONS.calls, roomId);
  const getParticipantReference = (roomId, role) =>
    doc(getRoomReference(roomId), COLLECTIONS.participants, role);

  // There is no timeout: Firestore queues the write while offline, and the call has its own timers.
  async function mergeParticipant(roomId, role, fields) {
    try {
      await setDoc(getParticipantReference(roomId, role), fields, { merge: true });
    } catch (error) {
      throw convertFirebaseError('mergeParticipant', error);
    }
  }

  return {
    subscribeToIncomingCalls(number, onIncomingCalls, onError) {
      const source = {
        operation: 'subscribeToIncomingCalls',
        query: query(collection(firestore, COLLECTIONS.incomingCalls), where('to', '==', number)),
        schema: IncomingCallSchema,
      };
      return subscribeToQuery(source, onIncomingCalls, onError);
    },

    subscribeToRoom(roomId, onRoom, onError) {
      const source = {
        operation: 'subscribeToRoom',
        reference: getRoomReference(roomId),
        schema: RoomSchema,
      };
      return subscribeToDocument(source, onRoom, onError);
    },

    /**
     * This is a query because, on the Firestore emulator, a document listener that starts during
     * the document's first write can miss that write.
     *
     * @param {'caller' | 'callee'} role
     */
    subscribeToParticipant(roomId, role, onParticipant, onError) {
      const participants = collection(getRoomReference(roomId), COLLECTIONS.participants);
      const source = {
        operation: 'subscribeToParticipant',
        query: query(participants, where(documentId(), '==', role)),
        schema: ParticipantSchema,
      };
      return subscribeToQuery(
        source,
        ([participant = null]) => onParticipant(participant),
        onError,
      );
    },

    /** @param {{ ephemeralKey: string, signals: string[] }} participant */
    writeParticipant: (roomId, role, participant) => mergeParticipant(roomId, role, participant),

    /** Requires the callee's participant document to have been written. */
    writeAcceptedAt: (roomId) =>
      mergeParticipant(roomId, 'callee', { acceptedAt: serverTimestamp() }),
  };
}
