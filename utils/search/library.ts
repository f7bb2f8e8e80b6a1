import type { Catalogue, SearchTables } from '../../Types';
import { type Column, columnOf } from './column';
import { entriesOf, type Entry } from './entries';
import { type Lexicon, lexiconOf } from './lexicon';
import type { TextIndex } from './scan';

/** All that a search goes through. An item has the same position in each part. */
export interface Library {
  index: TextIndex;
  entries: Entry[];
  lexicon: Lexicon;
  /** Every name as it stands, with the English ones. */
  allNames: Column;
  gists: Record<'title' | 'alias' | 'context', Column>;
}

export function libraryOf(index: TextIndex, catalogue: Catalogue, tables?: SearchTables): Library {
  const entries = entriesOf(index.documents, catalogue);
  const column = (textOf: (entry: Entry) => string): Column => columnOf(entries.map(textOf));
  const names = new Set(entries.flatMap(({ title, aliases }) => (title + aliases).trim().split('\n')));
  return {
    index,
    entries,
    lexicon: lexiconOf(`\n${[...names].join('\n')}\n`, tables),
    allNames: column(({ title, aliases, english, englishPlace }) =>
      [title + aliases, ...english, englishPlace].join('\n'),
    ),
    gists: {
      title: column(({ gists }) => gists[0]),
      alias: column(({ gists }) => gists.slice(1).join('\n')),
      context: column(({ context }) => context),
    },
  };
}
