/** Also the most uids that `auth.getUsers` accepts. */
export const PAGE_SIZE = 100;

/** Calls `processPage` with the snapshots of each non-empty page of `query`, one page at a time. */
export async function forEachPage(query, processPage) {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await processPage(page.docs);
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

/** Calls `processDocument` with each snapshot of `query`, one at a time. */
export function forEachDocument(query, processDocument) {
  return forEachPage(query, async (snapshots) => {
    for (const snapshot of snapshots) await processDocument(snapshot);
  });
}

export function deleteDocuments(query) {
  return forEachPage(query, (snapshots) => {
    const batch = query.firestore.batch();
    for (const snapshot of snapshots) batch.delete(snapshot.ref);
    return batch.commit();
  });
}

/** Returns the query for the documents of `collection` whose `expiresAt` has been reached. */
export function queryExpired({ db, clock }, collection) {
  return db.collection(collection).where('expiresAt', '<=', new Date(clock.now()));
}
