import { rmSync } from 'node:fs';
import { join } from 'node:path';

import { stringify } from 'yaml';

import { emptyCache } from './cache';
import { compile, sizeProblems } from './compile';
import { describeProblem } from './problems';
import { releaseOf } from './release';
import { sampleContent, sampleFigure, writeProject } from './testing/sampleFolder';

const sharedCache = emptyCache();

function compiled(change = () => {}, { cache = sharedCache, only } = {}) {
  const content = sampleContent();
  const { chapter, category } = content;
  change({ ...content, point: chapter.points[0], formula: chapter.formulas[0], mistake: category.items[0] });
  const root = writeProject(content);
  const { bundle, problems } = compile(join(root, 'content'), cache, only);
  rmSync(root, { recursive: true });
  return { bundle, errors: problems.map(describeProblem) };
}

test('Valid content gives a bundle with its links in both directions and all its maths typeset', () => {
  const { bundle, errors } = compiled();
  expect(errors).toEqual([]);
  expect(bundle.points).toMatchObject([
    {
      id: 'direct',
      order: 1,
      formulaIds: ['square'],
      graph: { presetId: 'direct', paramValues: { k: '-1/2' } },
    },
    { id: 'slope', order: 2, chapterId: 'functions' },
  ]);
  expect(bundle.formulas).toMatchObject([
    { relatedPointIds: ['direct'], variables: [{ symbol: 'a', meaning: '任意实数' }] },
  ]);
  expect(bundle.mistakes).toMatchObject([{ categoryId: 'signs', relatedPointIds: ['slope'] }]);
  expect(Object.keys(bundle.typesetting.inline).sort().join(' ')).toBe(
    '-3^2 -3^2=-9 -3^2=9 -9 0 2\\times3 2\\times3=6 3 9 a k y=kx',
  );
  // ( a + 1 ) 2 = y k x 0 × 3 6 − 9
  expect(Object.keys(bundle.typesetting.outlines)).toHaveLength(16);
});

const CHAPTER = 'content/chapters/23.yaml';
const POINT = `${CHAPTER}: direct`;
const FORMULA = `${CHAPTER}: square`;
const MISTAKE = 'content/mistakes/signs.yaml: minus-square';

// prettier-ignore
test.each([
  ['broken YAML', ({ raw }) => (raw['chapters/24.yaml'] = 'a: 1\nb: [1'), 'content/chapters/24.yaml', 'line 2'],
  ['a repeated key', ({ raw }) => (raw['chapters/24.yaml'] = 'a: 1\na: 2'), 'content/chapters/24.yaml', 'unique'],
  ['a file in GBK', ({ raw }) => (raw['chapters/24.yaml'] = Buffer.from([0xba, 0xaf])), 'content/chapters/24.yaml', 'utf-8'],
  ['a missing field', ({ mistake }) => delete mistake.answer, MISTAKE, 'answer:'],
  ['a misspelt field', ({ point }) => (point.alias = []), POINT, '"alias"'],
  ['an id with capitals', ({ mistake }) => (mistake.id = 'Minus'), 'content/mistakes/signs.yaml: Minus', 'lower-case'],
  ['two key points', ({ point }) => point.keyPoints.pop(), POINT, 'keyPoints:'],
  ['blank conditions', ({ formula }) => (formula.conditions = '　'), FORMULA, 'conditions: must not be empty'],
  ['a control character', ({ point }) => (point.definition = '$\frac12$'), POINT, 'control character'],
  ['LaTeX in a title', ({ point }) => (point.title = '$k$ 的符号'), POINT, 'title: must be one line of plain text'],
  ['a repeated id', ({ chapter }) => (chapter.points[1].id = 'direct'), POINT, 'id direct is already used'],
  ['a repeated chapter number', ({ raw, chapter }) => (raw['chapters/24.yaml'] = stringify({ ...chapter, id: 'other' })), 'content/chapters/24.yaml: other', 'number 23 is already used'],
  ['a repeated category order', ({ raw, category }) => (raw['mistakes/x.yaml'] = stringify({ ...category, id: 'x' })), 'content/mistakes/x.yaml: x', 'order 1 is already used'],
  ['an unknown grade', ({ chapter }) => (chapter.grade = 10), `${CHAPTER}: functions`, 'grade 10'],
  ['a section without a point', ({ chapter }) => (chapter.sections['23.3'] = '应用'), `${CHAPTER}: functions`, 'section 23.3 has no point'],
  ['an unknown section', ({ point }) => (point.section = '1.1'), POINT, 'section 1.1 is not in this chapter'],
  ['sections out of order', ({ chapter }) => chapter.points.reverse(), POINT, 'comes after a later section'],
  ['a link to no formula', ({ point }) => point.formulas.push('cube'), POINT, 'cube does not exist'],
  ['a link made twice', ({ point }) => point.formulas.push('square'), POINT, 'listed twice'],
  ['a formula that no point lists', ({ point }) => point.formulas.pop(), FORMULA, 'no point lists it'],
  ['a link to no point', ({ mistake }) => (mistake.points = ['gone']), MISTAKE, 'gone does not exist'],
  ['a graph of no preset', ({ point }) => (point.graph.preset = 'cubic'), POINT, 'cubic does not exist'],
  ['a graph with an unknown parameter', ({ point }) => (point.graph.params.b = '1'), POINT, 'no parameter b'],
  ['a graph with a forbidden value', ({ point }) => (point.graph.params.k = 0), POINT, 'k cannot be 0'],
  ['a graph with a value out of range', ({ point }) => (point.graph.params.k = '11/2'), POINT, 'k cannot be 11/2'],
  ['a preset without its point', ({ presets }) => (presets[0].pointId = 'gone'), 'content/presets.yaml: direct', 'gone does not exist'],
  ['a default out of range', ({ presets }) => (presets[0].params[0].default = 6), 'content/presets.yaml: direct', 'out of range'],
  ['a forbidden default', ({ presets }) => (presets[0].params[0].default = 0), 'content/presets.yaml: direct', 'cannot be 0'],
  ['an empty view', ({ presets }) => (presets[0].defaultViewport.xMax = -6), 'content/presets.yaml: direct', 'view is empty'],
  ['an unbalanced $', ({ point }) => (point.keyPoints[1] = '当 $x>0 时'), POINT, 'keyPoints.1: a stray or unbalanced $'],
  ['doubled $', ({ point }) => (point.definition = '$$x$$'), POINT, 'stray or unbalanced $'],
  ['two missing $', ({ point }) => (point.definition = '设 $x 是数。则 y$ 也是'), POINT, 'is a $ missing'],
  ['a command outside $', ({ mistake }) => (mistake.errorAnalysis = '因为 \\pi'), MISTAKE, 'errorAnalysis: LaTeX outside'],
  ['a power outside $', ({ formula }) => (formula.variables.a = '即 x^2'), FORMULA, 'variables.a: LaTeX outside'],
  ['$ in a formula', ({ formula }) => (formula.latex = '$a=a$'), FORMULA, 'takes no $'],
  ['an undefined command', ({ point }) => (point.example = '$\\fraq12$'), POINT, 'example: $\\fraq12$: Undefined control sequence'],
  ['an undefined command in text', ({ point }) => (point.example = '$\\text{\\foo}$'), POINT, 'Undefined control sequence'],
  ['an undefined symbol', ({ formula }) => (formula.variables['\\alfa'] = '角'), FORMULA, 'Undefined control sequence \\alfa'],
  ['an open brace', ({ point }) => (point.example = '$x^{2$'), POINT, 'brace'],
  ['a bare %', ({ point }) => (point.example = '$50%$'), POINT, 'write \\%'],
  ['maths that shows nothing', ({ point }) => (point.example = '$\\quad$'), POINT, 'shows nothing'],
  ['a character in no font', ({ point }) => (point.example = '$\\text{😀}$'), POINT, 'no font has the character 😀'],
  ['a command with no plain reading', ({ point }) => (point.example = '$\\aleph$'), POINT, 'search cannot read \\aleph'],
  ['如图 in a point', ({ point }) => (point.example = '如图。'), POINT, 'example: says 如图'],
  ['如图 in a formula', ({ formula }) => (formula.statement = '如图。'), FORMULA, 'statement: says 如图'],
  ['如图 in a problem whose only figure is hidden', ({ mistake }) => Object.assign(mistake, { problem: '如图，$-9$。', solutionFigure: sampleFigure() }), MISTAKE, 'problem: says 如图'],
  ['a theorem without a figure', ({ formula }) => (formula.category = 'geometry'), FORMULA, 'needs a figure'],
  ['a figure that cannot be drawn', ({ point }) => (point.figure = { ...sampleFigure(), draw: ['segment A Z'] }), POINT, 'figure:'],
  ['a false formula', ({ formula }) => (formula.latex = '(a+1)^2=a^2+1'), FORMULA, 'check:'],
  ['a wrong answer', ({ mistake }) => (mistake.answer = '$-6$'), MISTAKE, 'check:'],
  ['false arithmetic', ({ point }) => (point.example = '$2\\times3=5$'), POINT, '=5'],
  ['false working', ({ point }) => (point.examExample = '解方程 $2x=6$。\n解：$x=4$。'), POINT, 'examExample: $x=4$ contradicts'],
  ['an example with no solution', ({ point }) => (point.example = '求 $1+1$。'), POINT, 'example: has no solution'],
  ['a figure of no exam example', ({ point }) => (point.examFigure = sampleFigure()), POINT, 'there is no examExample'],
  ['an exception that is not in the text', ({ point }) => (point.assumed = ['x=4']), POINT, '"assumed" lists x=4'],
  ['a full-width dollar sign', ({ point }) => (point.definition = '＄x＄ 是数'), POINT, 'full-width ＄'],
  ['a lost backslash', ({ point }) => (point.definition = '$100times2$'), POINT, 'times has lost its backslash'],
  ['a retired id that exists', ({ retired }) => retired.push({ type: 'point', id: 'slope' }), 'content/retired.yaml: slope', 'still exists'],
  ['an id retired twice', ({ retired }) => retired.push({ type: 'point', id: 'old' }, { type: 'point', id: 'old' }), 'content/retired.yaml: old', 'twice'],
  ['a successor of another type', ({ retired }) => retired.push({ type: 'point', id: 'old', successor: 'square' }), 'content/retired.yaml: old', 'not a current point'],
])('The build names the file, item and cause of %s', (_, spoil, place, cause) => {
  const errors = compiled(spoil).errors.filter((error) => error.startsWith(`${place}: `));
  expect(errors).toContainEqual(expect.stringContaining(cause));
});

test('One bad item hides neither the errors nor the content of the others', () => {
  const { bundle, errors } = compiled(({ chapter, mistake }) => {
    delete chapter.points[1].title;
    mistake.errorAnalysis = '$\\oops$';
  });
  expect(errors.join()).toMatch(/slope: title.*\\oops/);
  expect(bundle.points.map(({ id }) => id)).toEqual(['direct']);
  expect(bundle.mistakes[0].relatedPointIds).toEqual([]);
});

test('With a list of files, only they are reported, and their links still reach the rest', () => {
  const spoil = ({ point }) => (point.example = '$');
  expect(compiled(spoil, { only: ['mistakes/signs.yaml'] }).errors).toEqual([]);
  expect(compiled(spoil, { only: ['chapters/23.yaml'] }).errors).toHaveLength(1);
});

test('A file saved on Windows, with a BOM and CRLF, gives the same bundle', () => {
  const windows = compiled(({ raw, chapter }) => {
    raw['chapters/23.yaml'] = `\ufeff${stringify(chapter).replaceAll('\n', '\r\n')}`;
  });
  expect(windows).toEqual(compiled());
});

test('An unquoted section is read as it is written, and stray files are ignored', () => {
  const untidy = compiled(({ raw, chapter }) => {
    raw['chapters/23.yaml'] = stringify(chapter).replace(/"(23\.\d)"/g, '$1');
    for (const name of ['Thumbs.db', 'desktop.ini', '.DS_Store', '23.yaml~', '23.yaml.bak', '._23.yaml'])
      raw[`chapters/${name}`] = Buffer.from([0xff, 0, 1]);
  });
  expect(untidy).toEqual(compiled());
});

test('Decomposed accents give the composed letter', () => {
  const { bundle } = compiled(({ point }) => (point.english = 'Vie\u0300te'));
  expect(bundle.points[0].englishTitle).toBe('Vi\u00e8te');
});

test('The bundle is the same from an empty cache, a full one and one that other content filled', () => {
  const withFigure = ({ point }) => (point.figure = sampleFigure());
  const [own, other] = [emptyCache(), emptyCache()];
  compiled(({ point }) => (point.definition = '$B\\ne9\\omega$'), { cache: other });
  const [cold, ...warm] = [own, own, other].map((cache) => compiled(withFigure, { cache }));
  expect(cold.bundle.points[0].figure.labels.glyphs).toHaveLength(8);
  expect(warm).toEqual([cold, cold]);
});

test('A bundle of 5 MB is refused, counted in bytes', () => {
  expect(sizeProblems({ text: '圆'.repeat(1_666_000) })).toEqual([]);
  expect(sizeProblems({ text: '圆'.repeat(1_667_000) })[0].cause).toContain('5001011 bytes');
});

describe('After a release', () => {
  const afterRelease = (change, released = () => {}) => {
    const record = JSON.stringify(releaseOf(compiled(released).bundle));
    return compiled((content) => {
      content.raw['released.json'] = record;
      change(content);
    }).errors;
  };
  const reword = ({ point }) => (point.title = '正比例');
  const rename = ({ mistake, edition }) => {
    mistake.id = 'negative-base';
    edition.version = '2';
  };
  const retire = ({ retired }) =>
    retired.push({ type: 'mistake', id: 'minus-square', successor: 'negative-base' });

  test('the same content passes', () => expect(afterRelease(() => {})).toEqual([]));

  test('a change needs a greater version, and 1.10 is greater than 1.9', () => {
    const as = (version) => afterRelease((content) => [reword(content), (content.edition.version = version)]);
    expect(as('1.9')).toEqual(['content/edition.yaml: the content changed since 1.9: raise the version']);
    expect(as('1.9.0')).toHaveLength(1);
    expect(as('1.8')).toEqual(['content/edition.yaml: the version is lower than the released 1.9']);
    expect(as('1.10')).toEqual([]);
  });

  // prettier-ignore
  test.each([
    ['title: 正比例函数', 'title：正比例函数', 'line 13: write ": " after a key'],
    ['title: 正比例函数', 'title:正比例函数', 'line 13: an ordinary space must follow'],
    ['title: 正比例函数', 'titel: 正比例函数', 'direct: Unrecognized key: "titel"'],
    ['    title: 正比例函数', '\u3000\u3000title: 正比例函数', 'line 13: indent with ordinary spaces'],
    ['的函数。', '的函数 #1。', '" #" starts a comment'],
    ['example: |-', 'example:', 'start it with |-'],
    ['example: |-', 'example: >-', 'start it with |-'],
    ['- 它经过原点。', ' - 它经过原点。', 'indented further'],
    ['english: Direct proportion', 'english: Direct\n    aliases: [正比，比例]', '"正比，比例" would be one item'],
    ['english: Direct proportion', 'english: Direct\n    figure: { about：线段 }', 'write "," and ": "'],
    ['$y=kx$', '$y=kx', 'unbalanced $'],
    ['2\\times3=6', '2times3=6', 'lost its backslash'],
    ['id: square', 'id: sqare', 'square: this released formula is gone: restore its id'],
    ['- square', '- sqare', 'sqare does not exist'],
    ['section: "23.1"', 'section: 23.10', 'section 23.10 is not in this chapter'],
  ])('typing %j as %j gives one error, with its cause', (right, typed, cause) => {
    const mistype = ({ raw, chapter }) => (raw['chapters/23.yaml'] = stringify(chapter).replace(right, () => typed));
    expect(afterRelease(mistype)).toEqual([expect.stringContaining(cause)]);
  });

  test('an id goes only by being retired, and stays listed for good', () => {
    const gone = [
      'content/retired.yaml: minus-square: this released mistake is gone: restore its id, or retire it if it was dropped on purpose',
    ];
    const both = (content) => [rename(content), retire(content)];
    expect(afterRelease(rename)).toEqual(gone);
    expect(afterRelease(both)).toEqual([]);
    expect(afterRelease((content) => [rename(content), (content.edition.version = '3')], both)).toEqual(gone);
  });
});
