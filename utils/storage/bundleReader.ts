import type { Catalogue, ContentBundle, ContentItems, ContentType } from '../../Types';
import { computeOnce } from '../scheduling/computeOnce';
import { searchDocuments } from '../search/documents';
import { scan } from '../search/scan';
import { createSearch } from '../search/search';
import { contentReader } from './contentReader';
import type { ContentReader } from './repository';

export function itemsByType(bundle: ContentBundle): { [Type in ContentType]: ContentItems[Type][] } {
  return { point: bundle.points, formula: bundle.formulas, mistake: bundle.mistakes };
}

export function catalogueOf(bundle: ContentBundle): Catalogue {
  const { contentVersion, edition, grades, chapters, mistakeCategories } = bundle;
  return {
    contentVersion,
    edition,
    grades,
    chapters,
    mistakeCategories,
    points: bundle.points.map(({ id, chapterId, section, title, englishTitle, tag }) => ({
      id,
      chapterId,
      section,
      title,
      englishTitle,
      tag,
    })),
    formulas: bundle.formulas.map(({ id, category, name, englishName, latex, relatedPointIds }) => ({
      id,
      category,
      name,
      englishName,
      latex,
      relatedPointIds,
      chapterId: bundle.points.find((point) => relatedPointIds.includes(point.id))?.chapterId,
    })),
    mistakes: bundle.mistakes.map(({ id, categoryId, title, relatedPointIds }) => ({
      id,
      categoryId,
      title,
      relatedPointIds,
      chapterId: bundle.points.findLast((point) => relatedPointIds.includes(point.id))?.chapterId,
    })),
  };
}

function pick<Key extends string | number, Value>(all: Record<Key, Value>, keys: Key[]): Record<Key, Value> {
  const present = keys.filter((key) => Object.hasOwn(all, key));
  return Object.fromEntries(present.map((key) => [key, all[key]])) as Record<Key, Value>;
}

const searchOf = computeOnce((bundle: ContentBundle) =>
  createSearch(scan(searchDocuments(bundle)), catalogueOf(bundle), bundle.searchTables),
);

export function bundleReader(bundle: ContentBundle): ContentReader {
  const reader = contentReader({
    catalogue: async () => catalogueOf(bundle),
    items: async (type, ids) => itemsByType(bundle)[type].filter(({ id }) => ids.includes(id)),
    formulasIn: async (category, limit) =>
      bundle.formulas.filter((formula) => formula.category === category).slice(0, limit),
    maths: async (latex) => pick(bundle.typesetting.inline, latex),
    outlines: async (glyphs) => pick(bundle.typesetting.outlines, glyphs),
  });
  return { ...reader, search: async (typed) => searchOf(bundle)(typed) };
}
