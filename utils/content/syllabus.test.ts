import { syllabusOf, termsFrom } from './syllabus';
import { fixtureContent, fixturePoint } from '../testing/fixtureContent';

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
