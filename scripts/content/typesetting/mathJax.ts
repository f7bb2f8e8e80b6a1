import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/configmacros/ConfigMacrosConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import '@mathjax/src/js/util/asyncLoad/node.js';

import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import { lostBackslash } from './lostBackslash';
import { SCHOOL_GLYPHS, SCHOOL_MACROS } from './schoolSigns';
import { applySchoolStyle } from './schoolStyle';
import { textGlyph } from './textFont';

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const input = new TeX({
  packages: ['base', 'ams', 'cancel', 'configmacros', 'textmacros'],
  macros: SCHOOL_MACROS,
  formatError: (_: unknown, error: { message: string }) => {
    throw new Error(error.message);
  },
});

const BEFORE_INHERITING = -10;
input.postFilters.add((parsed) => {
  (parsed as { data: { root: MmlNode } }).data.root.walkTree((node) => applySchoolStyle(node as MmlNode));
}, BEFORE_INHERITING);

const output = new SVG({ fontCache: 'none', linebreaks: { inline: false } });
output.font.defineChars('normal', SCHOOL_GLYPHS);
const page = mathjax.document('', { InputJax: input, OutputJax: output });

function convert(latex: string): LiteElement {
  return adaptor.firstChild(page.convert(latex, { display: true }) as LiteElement) as LiteElement;
}

/** MathJax's `<svg>` for some LaTeX, with every character as an outline. Throws if it cannot be typeset. */
export function drawLatex(latex: string): LiteElement {
  if (/%/.test(latex.replace(/\\./g, ''))) throw new Error('write \\% for per cent: % hides the rest');
  if (latex.includes('$')) throw new Error('this is LaTeX already, and takes no $');
  const bare = lostBackslash(latex);
  if (bare) throw new Error(`${bare} has lost its backslash: write \\${bare}, or part its letters with \\,`);
  const svg = convert(latex);
  const unknown = adaptor.tags(svg, 'text');
  if (unknown.length === 0) return svg;
  for (const node of unknown) {
    for (const character of adaptor.textContent(node)) {
      output.font.defineChars('normal', { [character.codePointAt(0)!]: textGlyph(character) });
    }
  }
  return convert(latex);
}
