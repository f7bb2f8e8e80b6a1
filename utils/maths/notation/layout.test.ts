import fc from 'fast-check';

import { mathsFont, mathsOutlines, typesetSentence } from '../../typeset/liveMaths';
import { contentSummary } from '../../content/bundledContent';
import { coefficientEffects } from '../../strings/coefficients';
import { featureWords } from '../../strings/features';
import { comparisonsOf } from '../answers/comparisons';
import { featuresOf } from '../answers/features';
import { keyFeaturesOf, tablePointsOf } from '../answers/keyPoints';
import { equalsText, exactPoint, pointLabel, pointText } from '../exact/points';
import { ratio, ZERO } from '../exact/ratio';
import { surd } from '../exact/surd';
import { familyOf } from '../families';
import { equationOf } from '../graph/equations';
import { graphOf } from '../graph/graph';
import { curve, stepsOf, typedCurves } from '../testing/curves';
import { inChinese, shownEquation } from '../testing/shown';
import { layOut } from './layout';
import { maths, plain, plainSentence, subscript } from './notation';

const chinese = inChinese(() => ({
  ...jest.requireActual('../../strings/features'),
  ...jest.requireActual('../../strings/coefficients'),
}));
const UGLY =
  /NaN|Infinity|undefined|\de[+-]|-\d|−0(?![.\d])|(?<![\d./√])[01] ?[a-zπ√(](?![a-z]{1,} [a-z=])|[+−] [0−](?![.\d])|\+ −|\/1\b|√[014]\b|\.\d{3}|\.\d?0\b/;

/** Everything that the canvas and the sheet can say about a pair of curves. */
function sentencesOf(first, second) {
  const graph = graphOf(first, second);
  const { marks, points } = keyFeaturesOf(graph);
  const notations = [
    equationOf(graph, 0),
    equationOf(graph, 1),
    ...[...points, ...tablePointsOf(graph)].map(pointText),
    // Only a point that panning can reach gets a label.
    ...points
      .filter(({ x, y }) => Math.hypot(x.value, y.value) < 2e6)
      .map((point) => pointLabel(point, false)),
    ...marks.guides.map(({ axis, at }) => equalsText(axis, at)),
  ];
  const worded = [featureWords, chinese.featureWords].flatMap((words) =>
    [...featuresOf(graph, words), ...comparisonsOf(graph, words)].flatMap(({ lines }) => lines),
  );
  return [...notations.map(maths), ...worded];
}

const notationsIn = (sentence) => sentence.split('$').filter((_, index) => index % 2);

function expectToLayOut(sentence) {
  for (const notation of notationsIn(sentence)) {
    const { glyphs, width } = layOut(notation, mathsFont);
    const sound = glyphs.filter(
      ({ glyph, x }) => glyph !== mathsFont['?'] && mathsOutlines[glyph.index] && x >= 0 && x < width,
    );
    const pieces = typesetSentence(maths(notation)).typesetting.inline[plain(notation)];
    // ≠ is drawn as two glyphs.
    const visible = notation
      .replace(/\{(.*?)\|(.*?)\}/g, '$1$2')
      .replace(/[\ue000-\ue011 ]/g, '')
      .replace(/≠/g, '/=').length;
    const counts = [sound.length, pieces.flatMap((piece) => piece.glyphs).length / 4];
    if (counts.some((count) => count !== visible)) throw new Error(`${notation} loses a glyph`);
  }
}

test('Every Latin letter, and every sign of an entry or an answer, has a glyph', () => {
  const letters = 'abcdefghijklmnopqrstuvwxyz';
  expectToLayOut(
    maths(`${letters}${letters.toUpperCase()}πωφ ≥ ≤ ≠ ≈ ± × ° ∠ Δ … y₃ y₄ m³ S${subscript('△ABC')}`),
  );
});

test('No text at all makes the layout throw', () => {
  const marks = fc.string({ unit: fc.constantFrom(...'{}|()√²x1 \ue001\ue00f\ue010\ue011\uf000😀二\\') });
  fc.assert(
    fc.property(fc.oneof(marks, fc.string({ unit: 'binary' })), (text) => {
      const { width, glyphs } = layOut(text, mathsFont);
      expect(Number.isFinite(width)).toBe(true);
      expect(glyphs.filter(({ glyph, tone }) => !(glyph.id > 0 && tone <= 4))).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['{1|2}√3', '(1/2)√3'],
  ['{1|2}AB', '(1/2)AB'],
  ['{√3|3}x + {1 + √5|2}', '(√3/3)x + (1 + √5)/2'],
  ['{1|2x}', '1/(2x)'],
])('%s is said as %s', (notation, said) => expect(plain(notation)).toBe(said));

test('Whatever is typed, all maths on show is tidy and has a glyph for each character', () => {
  fc.assert(
    fc.property(typedCurves(), typedCurves(), (first, second) => {
      const sentences = sentencesOf(curve(...first), curve(...second));
      expect(
        sentences
          .flatMap(notationsIn)
          .map(plain)
          .filter((text) => UGLY.test(text)),
      ).toEqual([]);
      sentences.forEach(expectToLayOut);
    }),
    { numRuns: 300 },
  );
});

test('No step of any slider gives an untidy equation', () => {
  for (const { id, params } of contentSummary.presets) {
    for (const param of params) {
      const texts = stepsOf(param).map((steps) => (param.takesPi ? `${steps}π/12` : `${steps / 10}`));
      const equations = texts.map((text) => shownEquation(curve(id, { [param.key]: text })));
      expect(equations.filter((equation) => UGLY.test(equation))).toEqual([]);
      expect(new Set(equations).size).toBe(texts.length);
    }
  }
});

test.each([
  'y = 1x',
  'y = −1x²',
  'y = 0x + 2',
  'y = x + 0',
  'y = x + −3',
  '(x − 0)²',
  '(−0, 1)',
  'y = -2',
  '0.30000004',
  '1sin(x)',
  'NaN',
  '2/1',
])('%s would count as untidy', (text) => expect(text).toMatch(UGLY));

test('Templates, slider letters and hints have a glyph for each character, in both languages', () => {
  const { presets } = contentSummary;
  const hints = [coefficientEffects, chinese.coefficientEffects].flatMap((effects) =>
    presets.flatMap(({ family, params }) => params.map(({ key }) => effects[family][key])),
  );
  expect(hints.filter((hint) => !plainSentence(hint ?? ''))).toEqual([]);
  [
    ...hints,
    ...presets
      .flatMap((preset) => [familyOf(preset).template, ...preset.params.map(({ label }) => label)])
      .map(maths),
  ].forEach(expectToLayOut);
});

test('A fraction is stacked on its bar, a square is raised, and only variables are italic', () => {
  const { glyphs, bars } = layOut('{1|3}x² + sin x', mathsFont);
  const [top, bottom, x, square] = glyphs;
  expect([top.y < bars[0].y, bottom.y > bars[0].y, top.x === bottom.x]).toEqual([true, true, true]);
  expect([square.y < x.y, square.scale < x.scale]).toEqual([true, true]);
  expect(glyphs.map(({ glyph }) => +glyph.italic).join('')).toBe('001000001');
});

test('A label too long to be exact is rounded to two places and says so', () => {
  const { x, y } = exactPoint(surd(ratio(-123, 200), ratio(7, 200), 12345n), ZERO, false);
  expect(plain(pointText({ x, y }))).toBe('((−123 + 7√12345)/200, 0)');
  expect(plain(pointLabel({ x, y }, false))).toBe('≈ (3.27, 0)');
});
