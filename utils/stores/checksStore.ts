import type { Syllabus } from '../content/syllabus';
import type { KeyedRows } from '../storage/userRows';
import { entryOf } from '../study/chapterOfItem';
import { allChecks, type Check, dueChecks, type SetBack, setBackOf } from '../study/checks';
import { type Day, dayOf } from '../study/days';
import { commit, viewOfRows } from './userData';

/** All that the checks and the weak spots are worked out from. */
export const useStudyRows = viewOfRows(
  ['reads', 'mastery', 'favourites', 'recalls', 'misses', 'settings'],
  (rows) => rows,
);

function notedSetBack({ settings }: KeyedRows): SetBack | undefined {
  const [day, sequence] = settings.get('clockSetBack')?.value.split(' ').map(Number) ?? [];
  return day === undefined ? undefined : { day, sequence };
}

export function checksDue(syllabus: Syllabus, rows: KeyedRows, today: Day): Check[] {
  const checks = allChecks(rows);
  const setBack = setBackOf(checks, today, notedSetBack(rows));
  const inContent = checks.filter((check) => entryOf(syllabus, check));
  return dueChecks(inContent, [...rows.recalls.values()], today, setBack);
}

/** Keeps the day on which the clock was found to have gone back, for as long as some date lies in the future. */
export function watchForSetBack(): Promise<boolean> {
  return commit((rows) => {
    const noted = notedSetBack(rows);
    const found = setBackOf(allChecks(rows), dayOf(Date.now()), noted);
    if (found === noted) return null;
    const settings = [{ key: 'clockSetBack', value: `${found?.day} ${found?.sequence}` } as const];
    return found ? { put: { settings } } : { remove: { settings } };
  });
}
