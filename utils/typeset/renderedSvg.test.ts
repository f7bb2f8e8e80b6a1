import fc from 'fast-check';

import { readSvg, writeSvg } from './renderedSvg';

test('A formula is written as SVG that places shared outlines', () => {
  const typeset = { box: [900, 700, 200], glyphs: [3, 0, 0, 100, 12, 570, -413, 71], rules: 'm0 0h9v6z' };
  expect(writeSvg(typeset)).toBe(
    '<svg viewBox="0 -700 900 900"><path d="m0 0h9v6z"/><use href="#g3" x="0" y="0"/>' +
      '<use href="#g12" transform="translate(570 -413) scale(0.71)"/></svg>',
  );
});

test('What is written is read back the same', () => {
  const offset = fc.integer({ min: -9000, max: 9000 });
  const glyph = fc.tuple(
    fc.nat(999),
    offset,
    offset,
    fc.oneof(fc.constant(100), fc.integer({ min: 1, max: 300 })),
  );
  fc.assert(
    fc.property(fc.tuple(fc.nat(9000), fc.nat(9000), fc.nat(9000)), fc.array(glyph), (box, glyphs) => {
      const typeset = { box, glyphs: glyphs.flat() };
      expect(readSvg(writeSvg(typeset))).toEqual(typeset);
    }),
  );
});

test.each([
  '',
  '<svg viewBox="0 -7 9',
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="-15 -9 80 20"><defs/></svg>',
])('There is nothing to draw in "%s"', (svg) => expect(readSvg(svg)).toBeUndefined());
