import { writeFileSync } from 'node:fs';

import { describeProblem } from './problems';
import { readSources } from './readSources';

const { sources, problems } = readSources('content');
const summary = { contentVersion: sources.edition.version, edition: sources.edition.edition, presets: sources.presets };
const bundle = {
  ...summary,
  grades: sources.edition.grades,
  chapters: sources.chapters.map((c) => ({ id: c.id, gradeId: c.grade, term: c.term, order: c.number, title: c.title, englishTitle: c.english, sections: Object.entries(c.sections).map(([number, title]) => ({ number, title })) })),
  points: sources.points.map((p, i) => ({ ...p, order: i + 1, englishTitle: p.english, formulaIds: p.formulas, figure: undefined, exampleFigure: undefined, graph: undefined })),
  formulas: sources.formulas.map((f) => ({ ...f, englishName: f.english, typeset: { box: [0, 0, 0], glyphs: [] }, renderedSvg: '', figure: undefined, variables: [], relatedPointIds: [] })),
  mistakeCategories: sources.categories.map((c) => ({ id: c.id, order: c.order, title: c.title, englishTitle: c.english })),
  mistakes: sources.mistakes.map((m, i) => ({ ...m, order: i + 1, figure: undefined, solutionFigure: undefined, relatedPointIds: m.points })),
  retired: [],
  typesetting: { inline: {}, outlines: {} },
};
writeFileSync('assets/content.json', JSON.stringify(bundle));
writeFileSync('assets/content-summary.json', JSON.stringify(summary));
problems.forEach((problem) => console.error(describeProblem(problem)));
process.exitCode = problems.length ? 1 : 0;
