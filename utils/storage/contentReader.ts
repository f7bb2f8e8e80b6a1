import type {
  Catalogue,
  ContentItems,
  ContentType,
  Formula,
  FormulaCategory,
  LoadedItem,
  Outlines,
  Typeset,
  Typesetting,
} from '../../Types';
import { readSvg } from '../typeset/renderedSvg';
import { mathsIn } from '../typeset/richText';
import type { ContentReader } from './repository';

/** The look-ups that reading needs. Each leaves out what it does not have. */
export interface ContentTables {
  catalogue(): Promise<Catalogue | null>;
  items<Type extends ContentType>(type: Type, ids: string[]): Promise<ContentItems[Type][]>;
  formulasIn(category: FormulaCategory, limit?: number): Promise<Formula[]>;
  maths(latex: string[]): Promise<Typesetting['inline']>;
  outlines(glyphs: number[]): Promise<Outlines>;
}

interface Needs {
  latex: Set<string>;
  glyphs: Set<number>;
}

/** Walks every field, so that a field added to the content needs no change here. */
function collectNeeds(value: unknown, needs: Needs): void {
  if (typeof value === 'string') {
    if (value.includes('$')) for (const latex of mathsIn(value)) needs.latex.add(latex);
  } else if (typeof value === 'object' && value !== null) {
    const { glyphs, symbol, renderedSvg } = value as Partial<
      Typeset & Formula & Formula['variables'][number]
    >;
    if (renderedSvg) collectNeeds(readSvg(renderedSvg), needs);
    if (symbol) needs.latex.add(symbol);
    if (glyphs) for (let i = 0; i < glyphs.length; i += 4) needs.glyphs.add(glyphs[i]);
    else for (const field of Object.values(value)) collectNeeds(field, needs);
  }
}

async function typesettingFor(items: unknown[], tables: ContentTables): Promise<Typesetting> {
  const needs: Needs = { latex: new Set(), glyphs: new Set() };
  collectNeeds(items, needs);
  const inline = await tables.maths([...needs.latex]);
  collectNeeds(Object.values(inline), needs);
  return { inline, outlines: await tables.outlines([...needs.glyphs]) };
}

export function contentReader(tables: ContentTables): Omit<ContentReader, 'search'> {
  return {
    readCatalogue: tables.catalogue,
    async readItem<Type extends ContentType>(type: Type, id: string): Promise<LoadedItem<Type> | null> {
      const [item] = await tables.items(type, [id]);
      if (!item) return null;
      const formulaIds = 'formulaIds' in item ? item.formulaIds : [];
      const formulas = await tables.items('formula', formulaIds);
      formulas.sort((a, b) => formulaIds.indexOf(a.id) - formulaIds.indexOf(b.id));
      return { item, formulas, typesetting: await typesettingFor([item, formulas], tables) };
    },
    async readFormulasIn(category, limit) {
      const formulas = await tables.formulasIn(category, limit);
      return { formulas, typesetting: await typesettingFor(formulas, tables) };
    },
  };
}
