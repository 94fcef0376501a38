import { Timestamp } from 'firebase-admin/firestore';

/** Five digits also occur by chance inside a key, a time or a stack frame. */
function containsNumber(text, number) {
  return new RegExp(`(?<![\\w.:-])${number}(?![\\w-])`).test(text);
}

function serializeValue(value) {
  if (typeof value === 'string') return value;
  return JSON.stringify(value, (key, field) => (field instanceof Timestamp ? 'time' : field));
}

/**
 * Returns the names of the `parties` that `value` identifies, by number, key, registration or token.
 *
 * @param {Record<string, { number: string, identifiers: string[] }>} parties
 */
export function findParties(value, parties) {
  const text = serializeValue(value);
  const isIdentified = ({ number, identifiers }) =>
    containsNumber(text, number) || identifiers.some((identifier) => text.includes(identifier));
  return Object.keys(parties).filter((name) => isIdentified(parties[name]));
}

/** Returns the members of `traces` that occur in `value`. */
export function findTraces(value, traces) {
  const text = serializeValue(value);
  return traces.filter((trace) => text.includes(trace));
}

/** Returns the result of `findParties` for each entry of `valuesByKey` that identifies a party. */
export function findPartiesByKey(valuesByKey, parties) {
  const entries = Object.entries(valuesByKey).map((entry) => [
    entry[0],
    findParties(entry, parties),
  ]);
  return Object.fromEntries(entries.filter(([, names]) => names.length > 0));
}
