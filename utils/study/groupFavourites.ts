import type { Favourite } from '../../Types';
import { chapterHeading, type Syllabus, type SyllabusChapter } from '../content/syllabus';
import { favouriteStrings } from '../strings/favourites';
import { chapterOfItem } from './chapterOfItem';
import type { Group } from './days';
import { graphOf } from './favouriteText';

function chapterOfFavourite(syllabus: Syllabus, favourite: Favourite): SyllabusChapter | undefined {
  const { itemType, itemId } = favourite;
  return itemType === 'graph'
    ? chapterOfItem(syllabus, { itemType: 'point', itemId: graphOf(favourite)?.pointId ?? '' })
    : chapterOfItem(syllabus, { itemType, itemId });
}

/** Chapters in textbook order, then what has none. Within each, the favourites keep their order. */
export function groupByChapter(syllabus: Syllabus, favourites: Favourite[]): Group<Favourite>[] {
  const groups = new Map([...syllabus.chapters.values(), undefined].map((key) => [key, [] as Favourite[]]));
  for (const favourite of favourites) groups.get(chapterOfFavourite(syllabus, favourite))!.push(favourite);
  return [...groups]
    .filter(([, items]) => items.length > 0)
    .map(([chapter, items]) => ({
      key: chapter?.id ?? 'none',
      title: chapter ? chapterHeading(chapter) : favouriteStrings.noChapter,
      items,
    }));
}
