import type { ContentType } from '../../Types';
import { type Contents, placeOfPoint } from './syllabus';
import { readingStrings } from '../strings/reading';

export interface Description {
  title: string;
  englishTitle?: string;
  /** The chapter or category that it belongs to. */
  place: string;
}

const DESCRIBE: Record<ContentType, (contents: Contents, id: string) => Description | undefined> = {
  point(contents, id) {
    const point = contents.points.get(id);
    return point && { ...point, place: placeOfPoint(contents, point) };
  },
  formula({ formulas }, id) {
    const formula = formulas.get(id);
    if (!formula) return undefined;
    const place = readingStrings.formulaCategoryNames[formula.category];
    return { title: formula.name, englishTitle: formula.englishName, place };
  },
  mistake({ mistakes, categories }, id) {
    const mistake = mistakes.get(id);
    return mistake && { title: mistake.title, place: categories.get(mistake.categoryId)!.title };
  },
};

/** A pupil's row can name an item that the content lacks, while an import is pending or has failed. */
export function describeItem(contents: Contents, type: ContentType, id: string): Description {
  return DESCRIBE[type](contents, id) ?? { title: id, place: '' };
}
