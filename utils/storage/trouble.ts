/** Why the database cannot be used. */
export type Trouble = 'damaged' | 'newer' | 'inUse' | 'unavailable';

export const NEWER_FORMAT = 'the database has a newer format than this app';

/** The drivers pass on SQLite's and the browser's messages, but no error codes. */
const SIGNS: [Trouble, RegExp][] = [
  ['newer', new RegExp(NEWER_FORMAT)],
  [
    'damaged',
    /malformed|not a database|unsupported file format|no such (table|column)|already exists|JSON cannot hold/i,
  ],
  ['inUse', /database is locked|NoModificationAllowedError|Access Handle/i],
];

export function troubleFrom(error: unknown): Trouble {
  return SIGNS.find(([, sign]) => sign.test(String(error)))?.[0] ?? 'unavailable';
}
