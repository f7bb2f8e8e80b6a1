import { syllabusOf } from '../content/syllabus';
import { catalogueOf } from '../storage/bundleReader';
import { THREE_CHAPTERS } from '../testing/threeChapters';
import { filterFavourites } from './favouriteText';

const syllabus = syllabusOf(catalogueOf(THREE_CHAPTERS));

test('A favourite’s words are read at the first keystroke, and not before or after it', () => {
  const readNote = jest.fn(() => '考前再看');
  const favourite = Object.defineProperty({ itemType: 'mistake', itemId: 'u1' }, 'note', { get: readNote });
  const rowsAndReads = ['', '考', '考前', '考后'].map((typed) => [
    filterFavourites(syllabus, [favourite], typed).length,
    readNote.mock.calls.length,
  ]);
  expect(rowsAndReads).toEqual([
    [1, 0],
    [1, 1],
    [1, 1],
    [0, 1],
  ]);
});
