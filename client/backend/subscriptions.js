// Firestore listeners that report only validated data that the server has confirmed.

import { onSnapshot } from 'firebase/firestore';

import { logError } from '../logError.js';
import { convertFirebaseError, parseResponse } from './requests.js';

// Without metadata changes, a listener misses the moment that cached data is confirmed.
function subscribeToServerSnapshots(operation, source, onServerSnapshot, onError) {
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      if (!fromCache && !hasPendingWrites) onServerSnapshot(snapshot);
    },
    (error) => onError(convertFirebaseError(operation, error)),
  );
}

/** Calls `onData` with the document, or with `null` if it does not exist. */
export function subscribeToDocument({ operation, reference, schema }, onData, onError) {
  const handleSnapshot = (snapshot) => {
    let data;
    try {
      data = snapshot.exists() ? parseResponse(operation, schema, snapshot.data()) : null;
    } catch (error) {
      onError(error);
      return;
    }
    onData(data);
  };
  return subscribeToServerSnapshots(operation, reference, handleSnapshot, onError);
}

/** Calls `onData` with the matching documents. One invalid document does not hide the others. */
export function subscribeToQuery({ operation, query, schema }, onData, onError) {
  const parseDocument = (snapshot) => {
    try {
      return [parseResponse(operation, schema, snapshot.data())];
    } catch (error) {
      logError(operation, error);
      return [];
    }
  };
  const handleSnapshot = (snapshot) => onData(snapshot.docs.flatMap(parseDocument));
  return subscribeToServerSnapshots(operation, query, handleSnapshot, onError);
}
