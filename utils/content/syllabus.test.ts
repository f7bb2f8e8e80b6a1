import { mistakesOfPoint, placeOf, syllabusOf, termsFrom } from './syllabus';
import { catalogueOf } from '../storage/bundleReader';
import { fixtureContent, fixtureMistake, fixturePoint } from '../testing/fixtureContent';

const chapters = [7, 8, 9].flatMap((gradeId) =>
  [1, 2].map((term) => ({ id: `${gradeId}.${term}`, gradeId, term })),
);
const points = chapters.map(({ id }) => fixturePoint(`in ${id}`, { chapterId: id }));
const syllabus = syllabusOf(fixtureContent({ chapters, points }));
const order = (pointId) => termsFrom(syllabus, pointId).map(({ gradeId, term }) => `${gradeId}.${term}`);

test('Terms start at the one being read, go on to those to come, and end with the earlier ones', () => {
  expect(order('in 8.2')).toEqual(['8.2', '9.1', '9.2', '8.1', '7.2', '7.1']);
});

test('Before anything is read, terms are in textbook order', () => {
  expect(order(null)).toEqual(['7.1', '7.2', '8.1', '8.2', '9.1', '9.2']);
});

describe('A mistake', () => {
  const mistakes = [
    fixtureMistake('late', { relatedPointIds: ['in 9.1', 'in 7.2'] }),
    fixtureMistake('early', { relatedPointIds: ['in 7.2'] }),
  ];
  const catalogue = catalogueOf(fixtureContent({ chapters, points, mistakes }));
  const idsOf = (items) => items.map(({ id }) => id);

  test('belongs to the latest chapter among its points', () => {
    const { chapters: byId } = syllabusOf(catalogue);
    expect(['7.2', '9.1'].map((id) => idsOf(byId.get(id).mistakes))).toEqual([['early'], ['late']]);
  });

  test('is listed on each of its points, those of later chapters last', () => {
    expect(idsOf(mistakesOfPoint(syllabusOf(catalogue), 'in 7.2'))).toEqual(['early', 'late']);
  });

  test('of content 1.0, whose catalogue has no links, has no place and is on no point', () => {
    const old = syllabusOf({ ...catalogue, mistakes: [{ id: 'old', categoryId: 'signs', title: '旧' }] });
    expect([placeOf(old, old.mistakes.get('old')), mistakesOfPoint(old, 'in 7.2')]).toEqual([undefined, []]);
  });
});
