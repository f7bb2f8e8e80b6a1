import type { Deed, Favourite, GraphSetup } from '../../../Types';
import { fromFormatOne } from '../formatOneGraph';
import type { UserRow, UserTable } from '../userRows';
import type { SqlValue } from './connection';

export type Stored = Record<string, SqlValue>;

/** Columns are named as the row's fields. */
export interface Layout<Row> {
  name: string;
  key: (keyof Row & string)[];
  rest: (keyof Row & string)[];
  /** The fields that differ from their cells. It throws on a row that cannot be understood. */
  revive?: (stored: Stored) => Partial<Row>;
  /** The cells that differ from their fields. */
  store?: (row: Row) => Partial<Record<keyof Row, unknown>>;
}

const CONTENT_TYPES = ['point', 'formula', 'mistake'] as const;
const DEEDS: Deed[] = ['read', 'reread', 'mastered', 'unmastered', 'reset', 'again', 'remembered', 'forgot'];

function valid<Value>(value: Value, isValid: boolean): Value {
  if (!isValid) throw new Error(`cannot understand ${value}`);
  return value;
}

/** Damage within a row can leave a cell of any type, without an error. */
const words = (text: SqlValue): string => valid(text as string, typeof text === 'string');
const date = (text: SqlValue): string => valid(text as string, !Number.isNaN(Date.parse(text as string)));
const atLeast = (least: number, value: SqlValue): number => valid(value as number, Number(value) >= least);
const oneOf = <Word>(choices: readonly Word[], text: SqlValue): Word =>
  valid(text as Word, choices.includes(text as Word));

/** What is in it is checked by the canvas. */
function graphSetup(json: SqlValue): GraphSetup {
  const setup = JSON.parse(json as string);
  valid(setup, typeof setup === 'object' && setup !== null && !Array.isArray(setup));
  return 'paramValues' in setup ? fromFormatOne(setup) : setup;
}

/** A star outlives its graph, since it may have a name and a note. */
function reviveFavourite({ itemType, createdAt, name, note, graph }: Stored): Partial<Favourite> {
  const fields = {
    itemType: oneOf([...CONTENT_TYPES, 'graph'] as const, itemType),
    createdAt: date(createdAt),
    name: words(name),
    note: words(note),
  };
  try {
    return { ...fields, graph: graph === null ? undefined : graphSetup(graph) };
  } catch {
    return { ...fields, graph: undefined, garbledGraph: graph as string };
  }
}

const ITEM = ['itemType', 'itemId'] as const;
const FAVOURITE = ['createdAt', 'sequence', 'name', 'note', 'graph'] as const;
const storeFavourite = ({ graph, garbledGraph }: Favourite): { graph: unknown } => ({
  graph: graph ?? garbledGraph,
});

export const LAYOUTS: { [Table in UserTable]: Layout<UserRow[Table]> } = {
  favourites: {
    name: 'favourite',
    key: [...ITEM],
    rest: [...FAVOURITE],
    revive: reviveFavourite,
    store: storeFavourite,
  },
  removed: {
    name: 'removed_favourite',
    key: [...ITEM],
    rest: [...FAVOURITE, 'removedAt', 'retiredTitle'],
    revive: (stored) => ({
      ...reviveFavourite(stored),
      removedAt: date(stored.removedAt),
      retiredTitle: (stored.retiredTitle as string | null) ?? undefined,
    }),
    store: storeFavourite,
  },
  reads: {
    name: 'read_mark',
    key: ['pointId'],
    rest: ['firstReadAt', 'sequence', 'lastVisit'],
    revive: ({ firstReadAt }) => ({ firstReadAt: date(firstReadAt) }),
  },
  mastery: {
    name: 'mastery',
    key: ['mistakeId'],
    rest: ['mastered', 'updatedAt', 'sequence'],
    revive: ({ mastered, updatedAt }) => ({ mastered: mastered === 1, updatedAt: date(updatedAt) }),
  },
  log: {
    name: 'study_log',
    key: ['sequence', 'itemType'],
    rest: ['itemId', 'deed', 'at'],
    revive: ({ itemType, deed, at }) => ({
      itemType: oneOf(CONTENT_TYPES, itemType),
      deed: oneOf(DEEDS, deed),
      at: date(at),
    }),
  },
  recalls: {
    name: 'recall',
    key: [...ITEM],
    rest: ['checkedAt', 'sequence', 'stability', 'difficulty', 'gap'],
    // FSRS throws on values below these.
    revive: ({ itemType, checkedAt, stability, difficulty }) => ({
      itemType: oneOf(CONTENT_TYPES, itemType),
      checkedAt: date(checkedAt),
      stability: atLeast(0.001, stability),
      difficulty: atLeast(1, difficulty),
    }),
  },
  misses: {
    name: 'miss_count',
    key: [...ITEM],
    rest: ['count', 'sequence'],
    revive: ({ itemType }) => ({ itemType: oneOf(CONTENT_TYPES, itemType) }),
  },
  graphStates: {
    name: 'graph_state',
    key: ['presetId'],
    rest: ['setup', 'updatedAt'],
    revive: ({ setup }) => ({ setup: graphSetup(setup) }),
  },
  queries: { name: 'recent_query', key: ['query'], rest: ['usedAt', 'sequence'] },
  settings: { name: 'setting', key: ['key'], rest: ['value'] },
};
