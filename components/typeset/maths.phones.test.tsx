import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView, StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { writeSvg } from '../../utils/typeset/renderedSvg';
import FigureView from './FigureView';
import MathsBlock from './MathsBlock';
import RichTextView from './RichTextView';

const outlines = { 0: 'm0 0h500v-400z' };
const typeset = (width) => ({ box: [width, 1300, 700], glyphs: [0, 0, 0, 100] });
const formula = (latex, width) => ({ latex, renderedSvg: writeSvg(typeset(width)) });
const typesetting = { inline: { '\\frac12': [typeset(1000)] }, outlines };

function show(element, { width = 300, fontScale = 1, scale = 3 } = {}) {
  Dimensions.set({ window: { width: 390, height: 844, scale, fontScale } });
  render(element);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width } } });
}
const boxOf = (name) => StyleSheet.flatten(screen.getByRole('img', { name }).props.style);
const fontOf = (text) => StyleSheet.flatten(screen.getByText(text).props.style);

test.each([1.75, 2.625, 2.75, 3.5])(
  'At density %d, Android does not round the prose up to a larger size than its lines were broken for',
  (scale) => {
    for (let size = 12; size <= 32; size++) {
      show(<RichTextView text="取" typesetting={typesetting} size={size} />, { scale });
      // As TextAttributeProps.kt does it, in 32-bit floats.
      const pixels = Math.ceil(Math.fround(Math.fround(fontOf('取').fontSize) * scale));
      expect(pixels).toBe(Math.round(size * scale));
    }
  },
);

test.each([1, 2])(
  'At font scale %d, an inline fraction takes its room on both sides of the baseline',
  (fontScale) => {
    show(<RichTextView text={'取 $\\frac12$ 份'} typesetting={typesetting} size={20} />, { fontScale });
    const { width, height, marginBottom } = StyleSheet.flatten(
      screen.UNSAFE_getByProps({ 'aria-hidden': true }).props.style,
    );
    expect(fontOf('取').fontSize).toBeCloseTo(20 * fontScale, 1);
    expect(width).toBeCloseTo(22 * fontScale);
    expect(height).toBeGreaterThan(1.3 * 22 * fontScale);
    expect(marginBottom).toBeGreaterThan(0.7 * 22 * fontScale);
    const { props } = screen.UNSAFE_getByType(Svg);
    expect([props.width % 1, props.height]).toEqual([0, height + marginBottom]);
  },
);

test('Prose is one stop for a screen reader, with its maths in place', () => {
  show(<RichTextView text={'取 $\\frac12$ 份'} typesetting={typesetting} />);
  expect(screen.getByLabelText('取 1/2 份').props.accessible).toBe(true);
  expect(screen.queryByRole('img')).toBeNull();
});

test('Prose is broken again when its width changes', () => {
  show(<RichTextView text="一二三四五六" typesetting={typesetting} size={20} />, { width: 90 });
  expect(screen.getAllByText(/./).map(({ props }) => props.children)).toEqual(['一二三四', '五六']);
});

test.each([
  ['inline maths that was not typeset', <RichTextView key="" text="$x^2$" typesetting={typesetting} />],
  [
    'a formula without a drawing',
    <MathsBlock key="" formula={{ latex: 'x^2', renderedSvg: '<svg/>' }} outlines={outlines} />,
  ],
  ['a formula whose glyph is missing', <MathsBlock key="" formula={formula('x^2', 900)} outlines={{}} />],
])('The LaTeX of %s is shown in monospace', (_, element) => {
  show(element);
  expect(fontOf('x^2').fontFamily).toMatch(/^(Menlo|monospace)$/);
});

test.each([
  ['that fits keeps its size', 10_000, false, 200, 0],
  ['that is a little too wide shrinks', 16_000, false, 292, 0],
  ['that is far too wide scrolls', 30_000, false, 600, 1],
  ['on a card always shrinks', 30_000, true, 292, 0],
])('A formula %s', (_, natural, fit, width, scrollers) => {
  show(<MathsBlock formula={formula('a', natural)} outlines={outlines} size={20} fit={fit} />);
  expect(boxOf('a').width).toBeCloseTo(width);
  expect(screen.UNSAFE_queryAllByType(ScrollView)).toHaveLength(scrollers);
});

test('A figure is described, and shrinks to a narrow page', () => {
  const shapes = [{ path: 'M0 0L280 200', style: 'line' }];
  const figure = { width: 280, height: 200, description: '线段', shapes, labels: typeset(0), labelSize: 14 };
  show(<FigureView figure={figure} outlines={outlines} />, { width: 140 });
  expect(screen.getByRole('img', { name: '线段' })).toBeTruthy();
  expect(screen.UNSAFE_getByType(Svg).props).toMatchObject({ width: 140, height: 100 });
});
