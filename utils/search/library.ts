import type { Catalogue, SearchTables } from '../../Types';
import { type Column, columnOf } from './column';
import { entriesOf, type Entry } from './entries';
import { type Lexicon, lexiconOf } from './lexicon';
import type { Term } from './query';
import type { TextIndex, TextPlaces } from './scan';

/** All that a search goes through. An item has the same position in each part. */
export interface Library {
  index: TextIndex;
  entries: Entry[];
  lexicon: Lexicon;
  /** Every name as it stands, with the English ones. */
  allNames: Column;
  gists: Record<'title' | 'alias' | 'context', Column>;
}

const KEPT_LOOK_UPS = 200;

/** Each keystroke looks for most of the words of the one before. */
function remembering(index: TextIndex): TextIndex {
  const found = new Map<string, TextPlaces>();
  async function find(term: Term): Promise<TextPlaces> {
    const key = term.join('\n');
    const places = found.get(key) ?? (await index.find(term));
    found.delete(key);
    found.set(key, places);
    if (found.size > KEPT_LOOK_UPS) found.delete(found.keys().next().value!);
    return places;
  }
  return { ...index, find };
}

export function libraryOf(index: TextIndex, catalogue: Catalogue, tables?: SearchTables): Library {
  const entries = entriesOf(index.documents, catalogue);
  const column = (textOf: (entry: Entry) => string): Column => columnOf(entries.map(textOf));
  const names = new Set(entries.flatMap(({ title, aliases }) => (title + aliases).trim().split('\n')));
  return {
    index: remembering(index),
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
