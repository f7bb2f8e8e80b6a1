import { columnOf } from './column';
import type { DocumentNames, SearchDocument } from './documents';
import { hasTerm, type Term } from './query';

/** The position of each item whose text has a term, and whether its lead has. */
export type TextPlaces = Map<number, boolean>;

/** The items' text, which only an index or a scan goes through. */
export interface TextIndex {
  documents: DocumentNames[];
  find(term: Term): Promise<TextPlaces>;
  /** In the order asked for. */
  prose(positions: number[]): Promise<string[]>;
}

/** Finds text without an index. */
export function scan(documents: SearchDocument[]): TextIndex {
  const having = columnOf(documents.map(({ text }) => text));
  return {
    documents,
    find: async (term) => new Map(having(term).map((at) => [at, hasTerm(documents[at].lead, term)])),
    prose: async (positions) => positions.map((position) => documents[position].prose),
  };
}
