// The emulator serves any query. This makes a query fail, as it does in production, unless
// firestore.indexes.json provides its index.

import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { Query } from 'firebase-admin/firestore';
import { vi } from 'vitest';

export const INDEX_CONFIGURATION = JSON.parse(
  readFileSync(new URL('../../firestore.indexes.json', import.meta.url)),
);

function hasIndex({ collectionId, fieldPaths }) {
  const { indexes, fieldOverrides } = INDEX_CONFIGURATION;
  const isOfCollection = ({ collectionGroup }) => collectionGroup === collectionId;
  if (fieldPaths.length === 1) {
    return !fieldOverrides.some((item) => isOfCollection(item) && item.fieldPath === fieldPaths[0]);
  }
  const getFieldPaths = ({ fields }) => fields.map(({ fieldPath }) => fieldPath);
  return indexes.some(
    (index) => isOfCollection(index) && isDeepStrictEqual(getFieldPaths(index), fieldPaths),
  );
}

export function enforceIndexes() {
  const { where } = Query.prototype;
  const shapeByQuery = new WeakMap();

  vi.spyOn(Query.prototype, 'where').mockImplementation(function (field, ...condition) {
    const previousShape = shapeByQuery.get(this) ?? { collectionId: this.id, fieldPaths: [] };
    const fieldPaths = [...new Set([...previousShape.fieldPaths, String(field)])];
    const shape = { ...previousShape, fieldPaths };
    if (!hasIndex(shape)) throw new Error(`No index serves the query ${JSON.stringify(shape)}`);

    const query = where.call(this, field, ...condition);
    shapeByQuery.set(query, shape);
    return query;
  });
}
