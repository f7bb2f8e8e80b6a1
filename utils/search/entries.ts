import type { Catalogue, ContentType } from '../../Types';
import type { DocumentNames } from './documents';
import { normalise } from './normalise';
import { gistOf } from './wording';

/** What is kept in memory of an item. All its text is normalised. */
export interface Entry {
  type: ContentType;
  id: string;
  title: string;
  /** One a line, between line breaks. */
  aliases: string;
  english: string[];
  /** The English name of its chapter or category. */
  englishPlace: string;
  /** The gist of the title and then of each alias. */
  gists: string[];
  /** The gist of what it comes under: a chapter and section, or the points that it is related to. */
  context: string;
}

type Place = Pick<Entry, 'context' | 'englishPlace'>;

const NOWHERE: Place = { context: '', englishPlace: '' };

/** Words, as against sin, SAS or `y=kx`. */
const isEnglish = (name: string): boolean => /^[a-z' -]*[a-z]{5}[a-z' -]*$/.test(name);

function placesIn(catalogue: Catalogue): Record<ContentType, Map<string, Place>> {
  const placeOf = (title: string, english = ''): Place => ({
    context: gistOf(normalise(title)),
    englishPlace: normalise(english),
  });
  const chapters = new Map(catalogue.chapters.map((chapter) => [chapter.id, chapter]));
  const points = new Map(catalogue.points.map((point) => [point.id, point]));
  const under = (pointIds: string[] = []): string =>
    pointIds
      .flatMap((id) => points.get(id) ?? [])
      .map(({ title, chapterId }) => `${title}\n${chapters.get(chapterId)!.title}`)
      .join('\n');
  return {
    point: new Map(
      catalogue.points.map(({ id, chapterId, section }) => {
        const { title, englishTitle, sections } = chapters.get(chapterId)!;
        const sectionTitle = sections.find(({ number }) => number === section)?.title ?? '';
        return [id, placeOf(`${title}\n${sectionTitle}`, englishTitle)];
      }),
    ),
    formula: new Map(
      catalogue.formulas.map(({ id, relatedPointIds }) => [id, placeOf(under(relatedPointIds))]),
    ),
    mistake: new Map(
      catalogue.mistakes.map(({ id, categoryId, relatedPointIds }) => {
        const category = catalogue.mistakeCategories.find((other) => other.id === categoryId)!;
        return [id, placeOf(under(relatedPointIds), category.englishTitle)];
      }),
    ),
  };
}

export function entriesOf(documents: DocumentNames[], catalogue: Catalogue): Entry[] {
  const places = placesIn(catalogue);
  return documents.map(({ type, id, names, ...document }) => {
    const title = document.title.trim();
    const others = names.trim().split('\n').filter(Boolean);
    // A mistake has no English name. That of a point or a formula is its last.
    const english = others.filter(
      (name, at) => isEnglish(name) || (type !== 'mistake' && at === others.length - 1),
    );
    const aliases = others.filter((name) => !english.includes(name));
    const gists = gistOf([title, ...aliases].join('\n')).split('\n');
    const place = places[type].get(id) ?? NOWHERE;
    return {
      type,
      id,
      title,
      aliases: `\n${aliases.join('\n')}\n`,
      english,
      gists,
      ...place,
    };
  });
}
