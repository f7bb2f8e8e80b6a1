import fc from 'fast-check';

import { mathsFont, mathsOutlines, typesetSentence } from '../../typeset/liveMaths';
import { coefficientEffects } from '../../strings/coefficients';
import { featureWords } from '../../strings/features';
import { graphStrings } from '../../strings/graph';
import { compare } from '../answers/compare';
import { equationOf, familyOf } from '../families';
import { layOut } from './layout';
import { maths, plain, plainSentence } from './notation';
import { surdQuantity } from './numberText';
import { equalsText, pointLabel, pointText } from '../exact/points';
import { ratio } from '../exact/ratio';
import { keyFeaturesOf } from '../scene/keyPoints';
import { curve, graphOf, PRESET_IDS, stepsOf, typedCurves } from '../testing/curves';
import { inChinese, shownEquation } from '../testing/shown';

const chinese = inChinese(() => ({
  ...jest.requireActual('../../strings/features'),
  ...jest.requireActual('../../strings/coefficients'),
  ...jest.requireActual('../../strings/graph'),
}));
const UGLY =
  /NaN|Infinity|undefined|\de[+-]|-\d|−0(?![.\d])|(?<![\d./√])[01] ?[a-zπ√(](?![a-z]{1,} [a-z=])|[+−] [0−](?![.\d])|\+ −|\/1\b|√[014]\b|\.\d{3}|\.\d?0\b/;

/** Everything that the canvas and the sheet can say about a pair of curves. */
function sentencesOf(first, second) {
  const family = familyOf(first.preset);
  const { marks, points } = keyFeaturesOf(graphOf(first, { second }));
  const comparison = compare(first, second);
  const notations = [
    equationOf(first, 'y₁'),
    equationOf(second, 'y₂'),
    ...family.table(first.params).flatMap(({ x, y }) => [x.text, `≈ ${y?.text ?? 2}`]),
    ...points.map(pointText),
    // Only a point that panning can reach gets a label.
    ...points.filter(({ x, y }) => Math.hypot(x.value, y.value) < 2e6).map(pointLabel),
    ...marks.guides.map(({ axis, at }) => equalsText(axis, at)),
    ...(Array.isArray(comparison?.firstAbove) ? comparison.firstAbove : []),
  ];
  const worded = [featureWords, chinese.featureWords].flatMap((words) => [
    ...family.features(first.params, words).flatMap(({ lines }) => lines),
    ...(family.caption?.(first.params, words) ?? []),
  ]);
  return [...notations.map(maths), ...worded];
}

const notationsIn = (sentence) => sentence.split('$').filter((_, index) => index % 2);

function expectToLayOut(sentence) {
  for (const notation of notationsIn(sentence)) {
    const { glyphs, width } = layOut(notation, mathsFont);
    const sound = glyphs.filter(
      ({ glyph, x }) => glyph.id > 0 && mathsOutlines[glyph.index] && x >= 0 && x < width,
    );
    const pieces = typesetSentence(maths(notation)).typesetting.inline[plain(notation)];
    const visible = notation.replace(/[\ue000-\ue00f ]|\{(.*?)\|(.*?)\}/g, (_, top = '', bottom = '') =>
      (top + bottom).replace(/[\ue000-\ue00f ]/g, ''),
    ).length;
    const counts = [sound.length, pieces.flatMap((piece) => piece.glyphs).length / 4];
    if (counts.some((count) => count !== visible)) throw new Error(`${notation} loses a glyph`);
  }
}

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
    { numRuns: 600 },
  );
});

test('No step of any slider gives an untidy equation', () => {
  for (const id of PRESET_IDS) {
    for (const param of curve(id).preset.params) {
      const texts = stepsOf(param).map((steps) => (param.takesPi ? `${steps}π/12` : `${steps}/10`));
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
  const presets = PRESET_IDS.map((id) => curve(id).preset);
  const hints = [coefficientEffects, chinese.coefficientEffects].flatMap((effects) =>
    presets.flatMap(({ family, params }) => params.map(({ key }) => effects[family][key])),
  );
  expect(hints.filter((hint) => !plainSentence(hint ?? ''))).toEqual([]);
  [
    ...hints,
    ...[graphStrings, chinese.graphStrings].flatMap(({ everyX, noX }) => [everyX, noX]),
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
  const x = surdQuantity({ p: ratio(-123, 200), q: ratio(7, 200), r: 12345n }, false);
  const y = surdQuantity({ p: ratio(0), q: ratio(0), r: 1n }, false);
  expect(plain(pointText({ x, y }))).toBe('((−123 + 7√12345)/200, 0)');
  expect(plain(pointLabel({ x, y }))).toBe('≈ (3.27, 0)');
});
