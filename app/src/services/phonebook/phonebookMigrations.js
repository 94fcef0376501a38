/** The schema's history, oldest first. Append to it, and never edit a released script. */
export const PHONEBOOK_MIGRATIONS = [
  `CREATE TABLE phonebook_entries (
    id INTEGER PRIMARY KEY,
    number TEXT NOT NULL UNIQUE CHECK (number GLOB '[1-9][0-9][0-9][0-9][0-9]'),
    position INTEGER NOT NULL CHECK (position BETWEEN 0 AND 9),
    added_at INTEGER NOT NULL,
    public_key TEXT
  )`,
];
