import type { Favourite } from '../../Types';

/** The first of them, with every word that the pupil wrote on any, even past the limit for a note. */
export function mergeFavourites<Row extends Favourite>(rows: Row[]): Row {
  const distinct = (texts: string[]): string[] => [...new Set(texts.filter(Boolean))];
  const [name = '', ...otherNames] = distinct(rows.map((row) => row.name));
  return { ...rows[0], name, note: distinct([...rows.map((row) => row.note), ...otherNames]).join('\n') };
}
