import type { ContentType } from '../../Types';
import { type Syllabus, placeOf } from './syllabus';
import { readingStrings } from '../strings/reading';

export interface Description {
  title: string;
  englishTitle?: string;
  /** The chapter or category that it belongs to. */
  place: string;
}

const DESCRIBE: Record<ContentType, (syllabus: Syllabus, id: string) => Description | undefined> = {
  point(syllabus, id) {
    const point = syllabus.points.get(id);
    return point && { ...point, place: placeOf(syllabus, point)! };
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
export function describeItem(syllabus: Syllabus, type: ContentType, id: string): Description {
  return DESCRIBE[type](syllabus, id) ?? { title: id, place: '' };
}
