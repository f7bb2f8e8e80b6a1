import { syllabusOf } from '../content/syllabus';
import { catalogueOf } from '../storage/bundleReader';
import { THREE_CHAPTERS } from '../testing/threeChapters';
import { idsInScope, itemToCheck } from './reviewScope';

const syllabus = syllabusOf(catalogueOf(THREE_CHAPTERS));
const isStarred = (id) => ['u2', 'gone', 's2'].includes(id);

test.each([
  ['all', '', 's1 s2 s3 u1 u2'],
  ['functions', '', 'u1 u2'],
  ['favourites', '', 's2 u2'],
  ['chapter-a', '', 's3 u2'],
  ['chapter-c', '', 's2 u1'],
  ['term-8-1', '', 's1 s3 u2'],
  ['mistake-u1', '', 'u1'],
  ['all', 'b', 's1 s3 u2'],
  ['functions', 'b', 'u2'],
])('The scope %s up to chapter "%s" holds %s, in category and item order', (scope, upTo, ids) => {
  expect(idsInScope(syllabus, scope, isStarred, syllabus.chapters.get(upTo))).toEqual(ids.split(' '));
});

test.each(['constructor', 'chapter-', 'chapter-z', 'term-7-1', 'mistake-pa', 'check-point-s1'])(
  'There is no scope %s',
  (scope) => {
    expect([idsInScope(syllabus, scope, isStarred), itemToCheck(syllabus, scope)]).toEqual([null, undefined]);
  },
);
